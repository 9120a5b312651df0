import { meanOf, roundHalfUp, sumOf } from '../numbers';
import type { TimeBlock } from '../records';
import { DAY_KINDS, kindOfDuty, type DayKind } from '../shifts/dayKinds';
import { dutiesOf } from '../shifts/duties';
import { dateOf, epochOf, type Instant } from '../time/instants';
import { MIN_ANALYSIS_DAYS, type EnergyDay } from './energyPeriod';
import { isOver, sleepsUntil, type RhythmDay } from './rhythmDays';
import { meanSleep, minutesSlept, type MeanSleep } from './rhythmSleep';

/** The least difference worth a sentence, in minutes or kcal. Unlike measures are ranked in these units. */
const NOTABLE = { sleep: 30, kcal: 200, active: 20 };
export type Measure = keyof typeof NOTABLE;

/** Null where the day does not tell. */
type Sample = { kind: DayKind } & Record<Measure, number | null>;

export interface KindRow {
  kind: DayKind;
  days: number;
  /** Before such a duty; after it for nights. */
  sleep: MeanSleep | null;
  kcal: number | null;
  active: number | null;
}

export interface KindContrast {
  kind: DayKind;
  measure: Measure;
  /** Means as shown: hours of sleep, kcal or active minutes. */
  own: number;
  otherwise: number;
}

export interface KindComparison {
  rows: KindRow[];
  contrast: KindContrast | null;
  shortOfSleep: DayKind[];
}

function samplesOf(
  days: readonly RhythmDay[],
  blocks: readonly TimeBlock[],
  energy: readonly EnergyDay[],
  now: Instant,
): Sample[] {
  const allSleeps = sleepsUntil(blocks, now);
  const mornings = dutiesOf(blocks)
    .filter((duty) => kindOfDuty(duty) === 'night')
    .map(({ end }) => dateOf(end));

  function sleepsFor({ date, duty, sleeps }: RhythmDay): TimeBlock[] {
    // The sleep after the last night belongs to that night, not to the day off.
    if (!duty) return mornings.includes(date) ? [] : sleeps;
    if (kindOfDuty(duty) !== 'night')
      return sleeps.filter(({ start }) => epochOf(start) < epochOf(duty.start));
    return allSleeps.filter(
      ({ end }) => dateOf(end) === dateOf(duty.end) && epochOf(end) > epochOf(duty.end),
    );
  }

  // Today's kind is open until its duty is over, as many log a duty only afterwards.
  return days
    .filter(({ date, duty }) => (duty ? isOver(duty, now) : date < dateOf(now)))
    .map((day) => ({
      kind: kindOfDuty(day.duty),
      sleep: minutesSlept(sleepsFor(day), now),
      kcal: energy.find(({ date, standing }) => date === day.date && standing === 'counted')?.intake ?? null,
      active: sumOf(day.activities, ({ minutes }) => minutes),
    }));
}

function valuesOf(samples: readonly Sample[], measure: Measure): number[] {
  return samples.map((sample) => sample[measure]).filter((value) => value !== null);
}

/** Sets each kind against all other days. Of two that mirror each other, the duty with the worse figure is named. */
function largestContrast(samples: readonly Sample[]): KindContrast | null {
  const contrasts = (Object.keys(NOTABLE) as Measure[]).flatMap((measure) =>
    DAY_KINDS.flatMap((kind) => {
      const own = valuesOf(
        samples.filter((sample) => sample.kind === kind),
        measure,
      );
      const others = valuesOf(
        samples.filter((sample) => sample.kind !== kind),
        measure,
      );
      if (Math.min(own.length, others.length) < MIN_ANALYSIS_DAYS) return [];
      const size = (meanOf(own, Number)! - meanOf(others, Number)!) / NOTABLE[measure];
      const shown = (values: number[]): number =>
        measure === 'sleep' ? meanSleep(values)!.hours : roundHalfUp(meanOf(values, Number)!);
      const contrast = { kind, measure, own: shown(own), otherwise: shown(others) };
      return Math.abs(size) < 1 ? [] : [{ contrast, harm: measure === 'kcal' ? size : -size }];
    }),
  );
  return (
    contrasts.sort((a, b) => Math.abs(b.harm) - Math.abs(a.harm) || b.harm - a.harm)[0]?.contrast ?? null
  );
}

/** Kinds of day side by side; null until a duty has been worked. */
export function compareKinds(
  days: readonly RhythmDay[],
  blocks: readonly TimeBlock[],
  energy: readonly EnergyDay[],
  now: Instant,
): KindComparison | null {
  const samples = samplesOf(days, blocks, energy, now);
  if (samples.every(({ kind }) => kind === 'off')) return null;
  const rows = DAY_KINDS.map((kind) => {
    const own = samples.filter((sample) => sample.kind === kind);
    return {
      kind,
      days: own.length,
      sleep: meanSleep(valuesOf(own, 'sleep')),
      kcal: meanOf(valuesOf(own, 'kcal'), Number),
      active: meanOf(valuesOf(own, 'active'), Number),
    };
  }).filter((row) => row.days > 0);
  const short = rows.filter(({ sleep }) => sleep?.low && sleep.days >= MIN_ANALYSIS_DAYS);
  return { rows, contrast: largestContrast(samples), shortOfSleep: short.map(({ kind }) => kind) };
}
