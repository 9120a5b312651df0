import type { RotaDay } from '@driver-health/core/roster/records';
import type { Cycle } from '@driver-health/core/roster/rota';
import { spansOn } from '@driver-health/core/shifts/blockTimes';
import { kindOfDuty } from '@driver-health/core/shifts/dayKinds';
import { extentOf } from '@driver-health/core/shifts/duties';
import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { clockOf } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedSheet, usePalette } from '@/context/AppearanceContext';
import { dateText } from '@/utils/format';

export function rotaTimesText({ parts }: RotaDay): string {
  return parts.map(({ start, end }) => `${start}–${end}`).join(', ') || 'Off';
}

interface DayCellProps {
  day: RotaDay;
  index: number;
  date: PlainDate;
  onPress(index: number): void;
}

function DayCell({ day, index, date, onPress }: DayCellProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const duty = day.parts.length > 0 ? extentOf(spansOn('work', date, day.parts)) : undefined;
  const kind = kindOfDuty(duty);
  const tone = duty ? 'ink' : 'quiet';
  return (
    <Touch
      aria-label={`Day ${index + 1}, ${dateText(date)}: ${rotaTimesText(day)}`}
      style={styles.cell}
      onPress={() => onPress(index)}
    >
      <View style={[styles.face, kind !== 'off' && { backgroundColor: palette[`${kind}Wash`] }]}>
        <Txt variant="tab" tone={tone} centered>
          {dateText(date, 'EEEEEE d')}
        </Txt>
        <Txt variant="tab" tone={tone} centered>
          {duty ? `${clockOf(duty.start)}\n${clockOf(duty.end)}` : 'Off'}
        </Txt>
      </View>
    </Touch>
  );
}

/** The days of a cycle, seven to a row. */
export function CycleGrid({ cycle, onPress }: { cycle: Cycle; onPress(index: number): void }): ReactNode {
  return (
    <View style={useStyles().grid}>
      {cycle.days.map((day, index) => (
        <DayCell key={index} day={day} index={index} date={plusDays(cycle.from, index)} onPress={onPress} />
      ))}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  // Seven full targets need a little of the page's margin on the narrowest phones.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  cell: { width: '14.28%', padding: 2 },
  face: {
    minHeight: 62,
    gap: 2,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.chip,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
