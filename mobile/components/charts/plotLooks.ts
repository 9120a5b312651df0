import { energyVerdict, type EnergyVerdict } from '@driver-health/core/rules/dayTotals';
import type { EnergyDay } from '@driver-health/core/rules/energyPeriod';
import type { Palette } from '@/constants/palette';

// What a plot shares with the screen around it, which must not import the chart library.

export const PLOT_PADDING = { top: 10, right: 4, bottom: 24, left: 38 };

export const VERDICT_HUES = {
  deficit: 'fieldOutline',
  balanced: 'accent',
  surplus: 'cautionFill',
} as const satisfies Record<EnergyVerdict, keyof Palette>;

/** Null for a day that does not count, which is drawn hollow. */
export function hueOfDay({
  standing,
  intake,
  expenditure,
  target,
}: EnergyDay): (typeof VERDICT_HUES)[EnergyVerdict] | null {
  return standing === 'counted' && target !== null
    ? VERDICT_HUES[energyVerdict(intake! - expenditure, target)]
    : null;
}
