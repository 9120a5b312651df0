import type { EnergyDay } from '@driver-health/core/rules/energyPeriod';
import type { DateRange } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartKey } from '@/components/charts/ChartKey';
import { hueOfDay, VERDICT_HUES } from '@/components/charts/plotLooks';
import { usePalette } from '@/context/AppearanceContext';

const INTAKE_BARS = [
  { label: 'Balanced', hue: VERDICT_HUES.balanced },
  { label: 'Over', hue: VERDICT_HUES.surplus },
  { label: 'Under', hue: VERDICT_HUES.deficit },
  { label: 'Not counted', hue: null },
];

interface EnergyChartProps {
  period: DateRange;
  days: readonly EnergyDay[];
  onOpen(day: EnergyDay): void;
}

export function EnergyChart({ period, days, onOpen }: EnergyChartProps): ReactNode {
  const palette = usePalette();
  const hues = days.filter(({ intake }) => intake).map(hueOfDay);
  const entries = [
    ...INTAKE_BARS.map(
      ({ label, hue }) =>
        ({
          label,
          color: palette[hue ?? 'fieldOutline'],
          mark: hue ? 'bar' : 'hollow',
          drawn: hues.includes(hue),
        }) as const,
    ),
    {
      label: 'Expenditure',
      color: palette.work,
      mark: 'bar',
      drawn: days.some(({ expenditure }) => expenditure),
    },
    { label: 'Target, kcal', color: palette.ink, mark: 'dashes', drawn: days.some(({ target }) => target) },
  ] as const;
  return (
    <>
      <ChartFrame
        spoken={`Intake, expenditure and target over ${days.length} days. The list below gives the figures.`}
        draw={({ EnergyPlot }, size) => <EnergyPlot {...size} period={period} days={days} />}
        columnTaps={days.map((day) => () => onOpen(day))}
      />
      <ChartKey entries={entries.filter(({ drawn }) => drawn)} />
    </>
  );
}
