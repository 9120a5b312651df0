import type { BlockKind } from '@driver-health/core/choices';
import type { FoodLog } from '@driver-health/core/records';
import type { Span } from '@driver-health/core/shifts/blocks';
import { placeOn, segmentOn } from '@driver-health/core/shifts/blockWeek';
import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf, type Instant } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Fill, Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { dateText } from '@/utils/format';

interface DrawnBlock extends Span {
  kind: BlockKind;
  /** Only context for the block in hand. */
  faint?: boolean;
}

interface Drawn {
  blocks: readonly DrawnBlock[];
  meals?: readonly FoodLog[];
  now: Instant;
}

interface StripProps extends Drawn {
  date: PlainDate;
  /** The hour of `date` at which the strip's 24 begin. */
  fromHour?: number;
}

const HOURS = [0, 6, 12, 18, 24];
const LABEL_SCALE = 1.15;
const MEAL_SIZE = 10;
const HOUR_LABEL_WIDTH = 24;

const percent = (share: number): DimensionValue => `${share * 100}%`;

/** Sleep is slimmer than work, so colour is not the only cue. */
function Track({
  date,
  fromHour,
  blocks,
  meals = [],
  now,
  height,
}: StripProps & { height: number }): ReactNode {
  const styles = useStyles();
  // A nap in a shift is drawn over it.
  const layered = [...blocks].sort((a, b) => Number(a.kind === 'sleep') - Number(b.kind === 'sleep'));
  const marks = (look: 'meal' | 'now', instants: readonly Instant[]): ReactNode =>
    [...new Set(instants.map((instant) => placeOn(date, instant, fromHour)))]
      .filter((place) => place >= 0 && place < 1)
      .map((place) => <View key={place} style={[styles[look], { left: percent(place) }]} />);
  return (
    <View style={[styles.track, { height }]}>
      {HOURS.slice(1, -1).map((hour) => (
        <View key={hour} style={[styles.rule, { left: percent(hour / 24) }]} />
      ))}
      {layered.map((block, index) => {
        const segment = segmentOn(date, block, fromHour);
        if (!segment) return null;
        const place = { left: percent(segment.from), width: percent(segment.to - segment.from) };
        return <View key={index} style={[styles[block.kind], place, block.faint && styles.faint]} />;
      })}
      {marks(
        'meal',
        meals.map(({ eatenAt }) => eatenAt),
      )}
      {marks('now', [now])}
    </View>
  );
}

function Hours({ from = 0 }: { from?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.hours}>
      {HOURS.map((step) => from + step).map((hour) => (
        <Txt key={hour} variant="tab" tone="quiet" centered style={styles.hour}>
          {String(hour > 24 ? hour - 24 : hour).padStart(2, '0')}
        </Txt>
      ))}
    </View>
  );
}

interface DayStripsProps extends Drawn {
  dates: readonly PlainDate[];
  /** The picture in words. */
  spoken: string;
}

/** Each date as a strip from midnight to midnight. */
export function DayStrips({ dates, spoken, ...drawn }: DayStripsProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={spoken} style={styles.strips}>
      {dates.map((date) => (
        <Inline key={date} gap="xs">
          <Txt
            variant={date === dateOf(drawn.now) ? 'label' : 'caption'}
            maxScale={LABEL_SCALE}
            style={styles.day}
          >
            {dateText(date, 'EEE d')}
          </Txt>
          <Fill>
            <Track date={date} height={24} {...drawn} />
          </Fill>
        </Inline>
      ))}
      <Inline gap="xs">
        <View style={styles.day} />
        <Fill>
          <Hours />
        </Fill>
      </Inline>
    </View>
  );
}

/** One day, across the foot of a card. */
export function SlimStrip(strip: StripProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="The day's work, sleep and meals, hour by hour"
      style={styles.slim}
    >
      <Track height={12} {...strip} />
      <Hours from={strip.fromHour} />
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  strips: { gap: 6, paddingRight: 6 },
  slim: { gap: 1, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  day: { width: 60 },
  track: { justifyContent: 'center', borderRadius: 4, backgroundColor: palette.track },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.surface },
  work: { position: 'absolute', height: '100%', minWidth: 3, borderRadius: 4, backgroundColor: palette.work },
  sleep: {
    position: 'absolute',
    height: '50%',
    minWidth: 3,
    borderRadius: 6,
    backgroundColor: palette.sleep,
  },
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
