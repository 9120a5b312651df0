import { BLOCK_KINDS } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import { entriesOfKind } from '@driver-health/core/shifts/blockPatterns';
import { BLOCK_NOUNS, type Span } from '@driver-health/core/shifts/blocks';
import { segmentOn } from '@driver-health/core/shifts/blockWeek';
import { dayOfSpan, extentOf, inTimeOrder } from '@driver-health/core/shifts/duties';
import { datesIn, type DateRange, type PlainDate } from '@driver-health/core/time/dates';
import { clockOf, dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { SHADOW, SPACE } from '@/constants/metrics';
import { dateText } from '@/utils/format';
import { BLOCK_LOOKS, newEntryOn, strainTexts } from './blockLooks';
import { EntryRow } from './EntryRow';

interface WeekListProps {
  week: DateRange;
  timeBlocks: readonly TimeBlock[];
  today: PlainDate;
  /** False while the week is not on the device, when a day without entries is not known to be empty. */
  complete: boolean;
}

/** A card per day, with the duties that start on it and the sleeps that end on it. */
export function WeekList({ week, timeBlocks, today, complete }: WeekListProps): ReactNode {
  const router = useRouter();
  const strains = strainTexts(timeBlocks);
  const entries = inTimeOrder(
    BLOCK_KINDS.flatMap((kind) =>
      entriesOfKind(timeBlocks, kind).map((parts) => ({ ...extentOf(parts), kind, parts })),
    ),
  );
  const isFromSunday = (entry: Span): boolean =>
    dateOf(entry.start) < week.from && segmentOn(week.from, entry) !== null;
  const sundayDuty = entries.find((entry) => entry.kind === 'work' && isFromSunday(entry));
  return (
    <Column>
      {datesIn(week).map((date) => {
        const ofDay = entries.filter((entry) => dayOfSpan(entry.kind, entry) === date);
        if (!complete && ofDay.length === 0) return null;
        return (
          <Card key={date} flush role="group" aria-label={dateText(date, 'EEEE')} style={styles.day}>
            <DayHeader date={date} isToday={date === today} />
            {date === week.from && sundayDuty && (
              <Txt variant="caption" style={styles.note}>
                {`The shift from Sunday ends at ${clockOf(sundayDuty.end)}.`}
              </Txt>
            )}
            {ofDay.map(({ parts }) => {
              const strain = strains.get(parts[0]);
              return (
                <View key={parts[0]!.id}>
                  <EntryRow parts={parts} onOpen={router.push} />
                  {strain ? (
                    <View style={styles.note}>
                      <Banner tone="caution" text={strain} />
                    </View>
                  ) : null}
                </View>
              );
            })}
          </Card>
        );
      })}
      {complete && (
        <Txt variant="caption" centered>
          A shift counts to the day it starts, and a sleep to the day you woke.
        </Txt>
      )}
    </Column>
  );
}

function DayHeader({ date, isToday }: { date: PlainDate; isToday: boolean }): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.header}>
      <Txt variant="strong" role="heading" aria-level={2} style={styles.date}>
        {isToday ? `Today, ${dateText(date, 'EEE d')}` : dateText(date)}
      </Txt>
      <Inline gap="xs">
        {BLOCK_KINDS.map((kind) => (
          <Button
            key={kind}
            kind="link"
            icon="add"
            label={BLOCK_LOOKS[kind].title}
            spoken={`Add a ${BLOCK_NOUNS[kind]} on ${dateText(date)}`}
            style={styles.add}
            onPress={() => router.push(newEntryOn(date, kind))}
          />
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { boxShadow: SHADOW.soft },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  date: { flexGrow: 1 },
  add: { gap: 2, paddingHorizontal: SPACE.sm },
  note: { paddingHorizontal: SPACE.md, paddingBottom: 12 },
});
