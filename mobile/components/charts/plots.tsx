import type { EnergyDay } from '@driver-health/core/rules/energyPeriod';
import type { TrendPoint } from '@driver-health/core/rules/weightTrend';
import { dateFromDayNumber, dayNumber, daysFromTo, type DateRange } from '@driver-health/core/time/dates';
import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { VictoryAxis, VictoryBar, VictoryChart, VictoryLine } from 'victory-native';
import { FACE } from '@/constants/type';
import { usePalette } from '@/context/AppearanceContext';
import { dateText } from '@/utils/format';

export interface PlotSize {
  width: number;
  height: number;
}

interface DateChartProps extends PlotSize {
  period: DateRange;
  values: [number, number];
  children: ReactNode;
}

const PADDING = { top: 14, right: 14, bottom: 28, left: 42 };

/** Days between two labels, and how a label reads. */
function dateLabels(days: number): { every: number; pattern: string } {
  if (days <= 7) return { every: 1, pattern: 'EEE' };
  return { every: days <= 30 ? 7 : days <= 90 ? 21 : 91, pattern: days <= 90 ? 'd MMM' : 'MMM ’yy' };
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
      padding={PADDING}
      domain={{ x: [dayNumber(period.from) - 0.5, dayNumber(period.to) + 0.5], y: values }}
    >
      <VictoryAxis
        tickValues={labelled.reverse()}
        tickFormat={(day: number) => dateText(dateFromDayNumber(day), pattern)}
        style={{ axis: { stroke: palette.track }, tickLabels }}
      />
      <VictoryAxis
        dependentAxis
        tickCount={4}
        tickFormat={String}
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
  const { quiet } = usePalette();
  const stubs = points.map(({ x, kg }) => `M${scale?.x(x)} ${scale?.y(kg)}h0.01`).join('');
  return (
    <Path
      testID="weighings"
      d={stubs}
      stroke={quiet}
      strokeWidth={points.length > 60 ? 3 : 6}
      strokeLinecap="round"
    />
  );
}

export function WeightPlot({
  points,
  ...chart
}: PlotSize & { period: DateRange; points: readonly TrendPoint[] }): ReactNode {
  const palette = usePalette();
  const data = points.map((point) => ({ ...point, x: dayNumber(point.date) }));
  const kgs = points.flatMap(({ kg, trendKg }) => [kg, trendKg]);
  const lowest = Math.floor(Math.min(...kgs) - 0.3);
  const highest = Math.ceil(Math.max(...kgs) + 0.3);
  return (
    <DateChart {...chart} values={[lowest, highest]}>
      <Dots points={data} />
      <VictoryLine
        data={data}
        y="trendKg"
        interpolation="monotoneX"
        style={{ data: { stroke: palette.accent, strokeWidth: 2.5, strokeLinecap: 'round' } }}
      />
    </DateChart>
  );
}

export function EnergyPlot({
  days,
  ...chart
}: PlotSize & { period: DateRange; days: readonly EnergyDay[] }): ReactNode {
  const palette = usePalette();
  const barWidth = ((chart.width - PADDING.left - PADDING.right) / days.length) * 0.36;
  const highest = Math.max(
    ...days.flatMap(({ intake, expenditure, target }) => [intake ?? 0, expenditure, target ?? 0]),
  );
  const bars = (key: 'intake' | 'expenditure', shift: number, fill: string): ReactElement => (
    <VictoryBar
      data={days.filter((day) => day[key]).map((day) => ({ x: dayNumber(day.date) + shift, y: day[key] }))}
      barWidth={barWidth}
      cornerRadius={{ top: Math.min(3, barWidth / 2) }}
      style={{ data: { fill } }}
    />
  );
  // Each day's target spans that day, so a change shows as a step.
  const targets = days.flatMap(({ date, target }) =>
    target === null ? [] : [-0.5, 0.499].map((edge) => ({ x: dayNumber(date) + edge, y: target })),
  );
  return (
    <DateChart {...chart} values={[0, Math.max(highest, 100) * 1.08]}>
      {bars('intake', -0.19, palette.accent)}
      {bars('expenditure', 0.19, palette.quiet)}
      <VictoryLine
        data={targets}
        style={{ data: { stroke: palette.ink, strokeWidth: 1.5, strokeDasharray: '6,4' } }}
      />
    </DateChart>
  );
}
