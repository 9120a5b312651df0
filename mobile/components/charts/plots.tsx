import type { EnergyDay } from '@driver-health/core/rules/energyPeriod';
import type { TrendPoint } from '@driver-health/core/rules/weightTrend';
import { dateFromDayNumber, dayNumber, daysFromTo, type DateRange } from '@driver-health/core/time/dates';
import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { VictoryAxis, VictoryBar, VictoryChart, VictoryLine } from 'victory-native';
import { FACE } from '@/constants/type';
import { usePalette } from '@/context/AppearanceContext';
import { dateText } from '@/utils/format';
import { hueOfDay, PLOT_PADDING } from './plotLooks';

export interface PlotSize {
  width: number;
  height: number;
}

interface DateChartProps extends PlotSize {
  period: DateRange;
  values: [number, number];
  children: ReactNode;
}

/** A smooth line needs no more, however many years it spans. */
const MOST_LINE_POINTS = 150;
const DASHED = { strokeWidth: 1.5, strokeDasharray: '6,4' };

/** Days between two labels, and how a label reads. */
function dateLabels(days: number): { every: number; pattern: string } {
  if (days <= 7) return { every: 1, pattern: 'EEE' };
  return { every: days <= 30 ? 7 : Math.ceil(days / 4), pattern: days <= 180 ? 'd MMM' : 'MMM ’yy' };
}

/** Axes on which x is a day number, so that a gap in the diary is a gap in the chart. */
function DateChart({ period, values, children, ...size }: DateChartProps): ReactElement {
  const palette = usePalette();
  const days = daysFromTo(period.from, period.to) + 1;
  const { every, pattern } = dateLabels(days);
  // Labels keep half a step from the right edge, where they would be cut.
  const lastLabel = dayNumber(period.to) - Math.floor(every / 2);
  const labelled = Array.from(
    { length: Math.ceil((days - Math.floor(every / 2)) / every) },
    (_, index) => lastLabel - index * every,
  );
  const tickLabels = { fill: palette.quiet, fontFamily: FACE.regular, fontSize: 11, padding: 6 };
  return (
    <VictoryChart
      {...size}
      padding={PLOT_PADDING}
      domain={{ x: [dayNumber(period.from) - 0.5, dayNumber(period.to) + 0.5], y: values }}
    >
      <VictoryAxis
        offsetY={PLOT_PADDING.bottom}
        tickValues={labelled.reverse()}
        tickFormat={(day: number) => dateText(dateFromDayNumber(day), pattern)}
        style={{ axis: { stroke: 'none' }, tickLabels }}
      />
      <VictoryAxis
        dependentAxis
        tickCount={4}
        crossAxis={false}
        tickFormat={(value: number) => String(Math.abs(value))}
        style={{
          axis: { stroke: 'none' },
          grid: { stroke: palette.track, strokeDasharray: '4,4' },
          tickLabels,
        }}
      />
      {children}
    </VictoryChart>
  );
}

interface DotsProps {
  points: readonly { x: number; kg: number }[];
  /** The chart gives it to its children. */
  scale?: Record<'x' | 'y', (value: number) => number>;
}

/** The weighings as one path of round stubs. A scatter plot would draw a component for each day of a year. */
function Dots({ points, scale }: DotsProps): ReactNode {
  const { fieldOutline } = usePalette();
  const stubs = points.map(({ x, kg }) => `M${scale?.x(x)} ${scale?.y(kg)}h0.01`).join('');
  return (
    <Path
      testID="weighings"
      d={stubs}
      stroke={fieldOutline}
      strokeWidth={points.length > 60 ? 3 : 6}
      strokeLinecap="round"
    />
  );
}

interface WeightPlotProps extends PlotSize {
  period: DateRange;
  points: readonly TrendPoint[];
  goalKg: number | undefined;
}

export function WeightPlot({ points, goalKg, ...chart }: WeightPlotProps): ReactNode {
  const palette = usePalette();
  const data = points.map((point) => ({ ...point, x: dayNumber(point.date) }));
  const kgs = [...points.flatMap(({ kg, trendKg }) => [kg, trendKg]), ...(goalKg ? [goalKg] : [])];
  const lowest = Math.floor(Math.min(...kgs) - 0.3);
  const highest = Math.ceil(Math.max(...kgs) + 0.3);
  const daysPerPoint = Math.ceil(daysFromTo(chart.period.from, chart.period.to) / MOST_LINE_POINTS);
  const stretchOf = (index: number): number => Math.floor((data[index]?.x ?? Infinity) / daysPerPoint);
  return (
    <DateChart {...chart} values={[lowest, highest]}>
      <Dots points={data} />
      <VictoryLine
        data={data.filter((_, index) => index === 0 || stretchOf(index) < stretchOf(index + 1))}
        y="trendKg"
        interpolation="monotoneX"
        style={{ data: { stroke: palette.ink, strokeWidth: 2, strokeLinecap: 'round' } }}
      />
      {goalKg !== undefined && (
        <VictoryLine samples={2} y={() => goalKg} style={{ data: { ...DASHED, stroke: palette.accent } }} />
      )}
    </DateChart>
  );
}

/** Intake rises from the axis and expenditure hangs below it, so that each day's bar has the day's whole width. */
export function EnergyPlot({
  days,
  ...chart
}: PlotSize & { period: DateRange; days: readonly EnergyDay[] }): ReactNode {
  const palette = usePalette();
  const barWidth =
    ((chart.width - PLOT_PADDING.left - PLOT_PADDING.right) / days.length) * (days.length > 7 ? 0.72 : 0.56);
  const highest = Math.max(100, ...days.flatMap(({ intake, target }) => [intake ?? 0, target ?? 0]));
  const lowest = -Math.max(...days.map(({ expenditure }) => expenditure));
  const bars = days.flatMap((day) => {
    const [x, hue] = [dayNumber(day.date), hueOfDay(day)];
    return [
      { x, y: day.intake ?? 0, hue: hue && palette[hue] },
      { x, y: -day.expenditure, hue: palette.work },
    ].filter(({ y }) => y !== 0);
  });
  // Each day's target spans that day, so a change shows as a step.
  const targets = days.flatMap(({ date, target }) =>
    target === null ? [] : [-0.5, 0.499].map((edge) => ({ x: dayNumber(date) + edge, y: target })),
  );
  return (
    <DateChart {...chart} values={[lowest, highest * 1.05]}>
      <VictoryBar
        data={bars}
        barWidth={barWidth}
        cornerRadius={{ top: Math.min(4, barWidth / 3) }}
        style={{
          data: {
            fill: ({ datum }) => datum.hue ?? 'none',
            stroke: ({ datum }) => (datum.hue ? 'none' : palette.fieldOutline),
            strokeWidth: 1.2,
          },
        }}
      />
      <VictoryLine data={targets} style={{ data: { ...DASHED, stroke: palette.ink } }} />
    </DateChart>
  );
}
