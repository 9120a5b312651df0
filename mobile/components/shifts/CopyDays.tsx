import { datesIn, plusDays, weekOf, type DateRange, type PlainDate } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Labelled } from '@/components/ui/Labelled';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE, TARGET } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { dateText } from '@/utils/format';

/** The days that an entry can be copied to: its own week and the next. */
export function copyRange(day: PlainDate): DateRange {
  const { from, to } = weekOf(day);
  return { from, to: plusDays(to, 7) };
}

interface CopyDaysProps {
  day: PlainDate;
  chosen: readonly PlainDate[];
  isFree(date: PlainDate): boolean;
  onChange(chosen: PlainDate[]): void;
}

export function CopyDays({ day, chosen, isFree, onChange }: CopyDaysProps): ReactNode {
  const styles = useStyles();
  const dates = datesIn(copyRange(day));
  const hasTaken = dates.some((date) => date !== day && !isFree(date));

  function cellFor(date: PlainDate): ReactNode {
    const isOwn = date === day;
    const isTaken = !isOwn && !isFree(date);
    const checked = isOwn || (chosen.includes(date) && !isTaken);
    const tone = checked && !isOwn ? 'onAccent' : 'ink';
    return (
      <Touch
        key={date}
        role="checkbox"
        aria-checked={checked}
        aria-label={dateText(date) + (isTaken ? ', taken' : '')}
        disabled={isOwn || isTaken}
        style={styles.cell}
        onPress={() => onChange(checked ? chosen.filter((other) => other !== date) : [...chosen, date])}
      >
        <View
          style={[styles.face, checked && (isOwn ? styles.own : styles.checked), isTaken && styles.taken]}
        >
          <Txt variant="tab" tone={tone} centered>
            {dateText(date, 'EEE')}
          </Txt>
          <Txt variant="strong" tone={tone} centered maxScale={1.4} style={isTaken && styles.struck}>
            {dateText(date, 'd')}
          </Txt>
        </View>
      </Touch>
    );
  }

  return (
    <Labelled
      label="Copy to other days"
      hint={hasTaken ? 'Days that are struck out already have an entry at these times.' : undefined}
    >
      {[dates.slice(0, 7), dates.slice(7)].map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(cellFor)}
        </View>
      ))}
    </Labelled>
  );
}

const useStyles = themedSheet((palette) => ({
  // Seven full targets need a little of the page's margin on the narrowest phones.
  week: { flexDirection: 'row', marginHorizontal: -SPACE.xs },
  cell: { flex: 1, paddingHorizontal: 3 },
  face: {
    minHeight: TARGET + SPACE.xs,
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
  own: { borderColor: palette.accent, backgroundColor: palette.wash },
  taken: { borderColor: palette.page, backgroundColor: palette.page },
  struck: { textDecorationLine: 'line-through' },
}));
