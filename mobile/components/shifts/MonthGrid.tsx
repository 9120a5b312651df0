import type { TimeBlock } from '@driver-health/core/records';
import { minutesListedIn } from '@driver-health/core/shifts/blockWeek';
import { DAY_KIND_NAMES, DAY_KINDS, dutiesByDate, kindOfDuty } from '@driver-health/core/shifts/dayKinds';
import { dutiesOf, type Duty } from '@driver-health/core/shifts/duties';
import {
  datesIn,
  isInRange,
  weeksHolding,
  type DateRange,
  type PlainDate,
} from '@driver-health/core/time/dates';
import { clockOf, dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Column, Fill } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { dateText, durationText } from '@/utils/format';
import { dotted, editorOf, newEntryOn, partsText, strainTexts } from './blockLooks';

interface DayCellProps {
  date: PlainDate;
  isToday: boolean;
  /** The one that gives the day its kind. */
  duty?: Duty;
  /** All that start on the day: one just after midnight and one in the evening make two. */
  duties: readonly Duty[];
  strain: string;
}

function DayCell({ date, isToday, duty, duties, strain }: DayCellProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const kind = kindOfDuty(duty);
  const times = partsText(duties.flatMap(({ parts }) => parts));
  const facts = [dateText(date), DAY_KIND_NAMES[kind], times, duty?.parts[0]!.name, strain];
  return (
    <Touch
      aria-label={facts.filter(Boolean).join(', ')}
      onPress={() => router.push(duty ? editorOf(duty.parts[0]!) : newEntryOn(date, 'work'))}
      style={styles.cell}
    >
      <View style={[styles.face, styles[kind], isToday && styles.today]}>
        <View style={styles.date}>
          <Txt variant="label" tone={isToday || duty ? 'ink' : 'quiet'} maxScale={1.3}>
            {dateText(date, 'd')}
          </Txt>
          {Boolean(strain) && <Icon name="warning" size={13} tone="caution" />}
        </View>
        {duty && <Txt variant="tab">{DAY_KIND_NAMES[kind]}</Txt>}
        {duties.map(({ start }) => (
          <Txt key={start} variant="caption" tone="ink" maxScale={1}>
            {clockOf(start)}
          </Txt>
        ))}
      </View>
    </Touch>
  );
}

interface MonthGridProps {
  month: DateRange;
  timeBlocks: readonly TimeBlock[];
  today: PlainDate;
}

/** A month's duties by kind. A day opens its duty, or adds one. */
export function MonthGrid({ month, timeBlocks, today }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const duties = dutiesByDate(timeBlocks);
  const strains = strainTexts(timeBlocks);
  const all = dutiesOf(timeBlocks);
  const startingOn = (date: PlainDate): Duty[] => all.filter(({ start }) => dateOf(start) === date);
  const strainOn = (date: PlainDate): string =>
    dotted(...startingOn(date).map(({ parts }) => strains.get(parts[0])));
  const dates = datesIn(month);
  const weeks = weeksHolding(dates).map(datesIn);
  const kinds = dates.map((date) => kindOfDuty(duties.get(date)));
  const worked = minutesListedIn(month, 'work', timeBlocks);

  return (
    <Column>
      <View style={styles.grid}>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weeks[0]!.map((date) => (
            <Fill key={date}>
              <Txt variant="tab" tone="quiet" centered>
                {dateText(date, 'EEE')}
              </Txt>
            </Fill>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date) =>
              isInRange(date, month) ? (
                <DayCell
                  key={date}
                  date={date}
                  isToday={date === today}
                  duty={duties.get(date)}
                  duties={startingOn(date)}
                  strain={strainOn(date)}
                />
              ) : (
                <Fill key={date} />
              ),
            )}
          </View>
        ))}
      </View>
      {worked === 0 ? (
        <Txt variant="caption" centered>
          No duties in this month. Tap a day, or enter your whole roster.
        </Txt>
      ) : (
        <Card style={styles.totals}>
          <Figures
            figures={DAY_KINDS.map((kind) => ({
              label: DAY_KIND_NAMES[kind],
              value: String(kinds.filter((other) => other === kind).length),
            }))}
          />
          <Txt variant="caption" centered>
            {`${durationText(worked)} of work`}
            {dates.some(strainOn) && (
              <>
                {' · '}
                <Icon name="warning" size={13} tone="caution" /> short rest or long duty
              </>
            )}
          </Txt>
        </Card>
      )}
    </Column>
  );
}

const useStyles = themedSheet((palette) => ({
  // Seven full targets need a little of the page's margin on the narrowest phones.
  grid: { marginHorizontal: -SPACE.xs },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACE.xs },
  cell: { flex: 1 },
  face: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    margin: 2,
    paddingVertical: 2,
    borderRadius: CORNER.chip,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  date: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  today: { borderColor: palette.accent },
  early: { backgroundColor: palette.earlyWash },
  day: { backgroundColor: palette.dayWash },
  late: { backgroundColor: palette.lateWash },
  night: { backgroundColor: palette.nightWash },
  off: { backgroundColor: palette.surface },
  totals: { paddingVertical: 12 },
}));
