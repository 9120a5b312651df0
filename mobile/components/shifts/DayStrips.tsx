import type { BlockKind } from '@driver-health/core/choices';
import type { Span } from '@driver-health/core/shifts/blocks';
import { segmentOn, shareOfDay } from '@driver-health/core/shifts/blockWeek';
import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf, type Instant } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { CORNER } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { dateText } from '@/utils/format';

export interface DrawnBlock extends Span {
  kind: BlockKind;
  /** Only context for the block in hand. */
  faint?: boolean;
}

interface DayStripsProps {
  dates: readonly PlainDate[];
  blocks: readonly DrawnBlock[];
  meals?: readonly Instant[];
  now: Instant;
  /** The picture in words. */
  spoken: string;
}

const HOURS = [0, 6, 12, 18, 24];
const LABEL_SCALE = 1.15;
const MEAL_SIZE = 10;
const HOUR_LABEL_WIDTH = 24;

const percent = (share: number): DimensionValue => `${share * 100}%`;

/** Each date as a strip from midnight to midnight. Sleep is slimmer than work, so colour is not the only cue. */
export function DayStrips({ dates, blocks, meals = [], now, spoken }: DayStripsProps): ReactNode {
  const styles = useStyles();
  // A nap in a shift is drawn over it.
  const layered = [...blocks].sort((a, b) => Number(a.kind === 'sleep') - Number(b.kind === 'sleep'));
  return (
    <View accessible role="img" aria-label={spoken} style={styles.strips}>
      {dates.map((date) => {
        const isToday = date === dateOf(now);
        return (
          <Inline key={date} gap="xs">
            <Txt variant={isToday ? 'label' : 'caption'} maxScale={LABEL_SCALE} style={styles.day}>
              {dateText(date, 'EEE d')}
            </Txt>
            <View style={styles.track}>
              {HOURS.slice(1, -1).map((hour) => (
                <View key={hour} style={[styles.rule, { left: percent(hour / 24) }]} />
              ))}
              {layered.map((block, index) => {
                const segment = segmentOn(date, block);
                if (!segment) return null;
                const place = { left: percent(segment.from), width: percent(segment.to - segment.from) };
                return <View key={index} style={[styles[block.kind], place, block.faint && styles.faint]} />;
              })}
              {meals
                .filter((meal) => dateOf(meal) === date)
                .map((meal) => (
                  <View key={meal} style={[styles.meal, { left: percent(shareOfDay(meal)) }]} />
                ))}
              {isToday && <View style={[styles.now, { left: percent(shareOfDay(now)) }]} />}
            </View>
          </Inline>
        );
      })}
      <Inline gap="xs">
        <View style={styles.day} />
        <View style={styles.hours}>
          {HOURS.map((hour) => (
            <Txt key={hour} variant="caption" centered maxScale={LABEL_SCALE} style={styles.hour}>
              {String(hour).padStart(2, '0')}
            </Txt>
          ))}
        </View>
      </Inline>
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  strips: { gap: 6, paddingRight: 6 },
  day: { width: 60 },
  track: { flex: 1, height: 24, justifyContent: 'center', borderRadius: 4, backgroundColor: palette.track },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.surface },
  work: { position: 'absolute', height: 24, minWidth: 3, borderRadius: 4, backgroundColor: palette.work },
  sleep: { position: 'absolute', height: 12, minWidth: 3, borderRadius: 6, backgroundColor: palette.sleep },
  faint: { opacity: 0.35 },
  meal: {
    position: 'absolute',
    width: MEAL_SIZE,
    height: MEAL_SIZE,
    marginLeft: -MEAL_SIZE / 2,
    borderRadius: CORNER.round,
    borderWidth: 1.5,
    borderColor: palette.page,
    backgroundColor: palette.ink,
  },
  now: { position: 'absolute', top: -3, bottom: -3, width: 2, borderRadius: 1, backgroundColor: palette.ink },
  hours: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -HOUR_LABEL_WIDTH / 2,
  },
  hour: { width: HOUR_LABEL_WIDTH },
}));
