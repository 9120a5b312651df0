import type { Copy } from '@driver-health/core/shifts/blockCopies';
import {
  datesIn,
  plusDays,
  weeksHolding,
  type DateRange,
  type PlainDate,
} from '@driver-health/core/time/dates';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Labelled';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE, TARGET } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { dateText } from '@/utils/format';
import { dotted } from './blockLooks';

/** The weeks that an entry can be copied to: its own, the next, and any that holds a tick. */
export function copyWeeks(day: PlainDate, chosen: readonly PlainDate[]): DateRange[] {
  return weeksHolding([day, plusDays(day, 7), ...chosen]);
}

interface CopyDaysProps {
  day: PlainDate;
  chosen: readonly PlainDate[];
  /** Left out while the times cannot be read. */
  copyTo?(date: PlainDate): Copy | null;
  onChange(chosen: PlainDate[]): void;
}

const TITLE = 'Copy to other days';

export function CopyDays({ day, chosen, copyTo, onChange }: CopyDaysProps): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  if (!open) return <Button kind="partner" icon="copy-outline" label={TITLE} onPress={() => setOpen(true)} />;

  const weeks = copyWeeks(day, chosen).map(datesIn);
  const copies = new Map(weeks.flat().map((date) => [date, date === day ? undefined : copyTo?.(date)]));
  const hint = dotted(
    [...copies.values()].some((copy) => copy?.rivals.length) && 'Dot: has a shift',
    [...copies.values()].includes(null) && 'Struck out: would overlap',
  );

  function cellFor(date: PlainDate): ReactNode {
    const isOwn = date === day;
    const isTaken = copies.get(date) === null;
    const hasShift = Boolean(copies.get(date)?.rivals.length);
    const checked = isOwn || (chosen.includes(date) && !isTaken);
    const tone = checked && !isOwn ? 'onAccent' : 'ink';
    return (
      <Touch
        key={date}
        role="checkbox"
        aria-checked={checked}
        aria-label={dateText(date) + (isTaken ? ', taken' : hasShift ? ', has a shift' : '')}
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
          {hasShift && <View style={styles.dot} />}
        </View>
      </Touch>
    );
  }

  return (
    <Labelled label={TITLE} hint={hint || undefined}>
      {weeks.map((week) => (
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
  dot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 10,
    height: 10,
    borderRadius: CORNER.round,
    backgroundColor: palette.work,
  },
  struck: { textDecorationLine: 'line-through' },
}));
