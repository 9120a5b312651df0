import type { BlockKind } from '@driver-health/core/choices';
import { entriesOfKind } from '@driver-health/core/shifts/blockPatterns';
import { HABIT_DAYS } from '@driver-health/core/shifts/nights';
import { daysAround, type PlainDate } from '@driver-health/core/time/dates';
import { useState, type ReactNode } from 'react';
import { MissingEntry } from '@/components/entries/MissingEntry';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { useFirstSeen } from '@/components/entries/useFirstSeen';
import { useDiaryRange, useRefusedRecord } from '@/context/DiaryContext';
import { BlockForm } from './BlockForm';

interface BlockSheetProps {
  kind: BlockKind;
  /** The block to edit. */
  id?: string;
  /** The day on view. */
  date?: PlainDate;
  /** Keeps a new entry on `date` even if that is today, where the times would otherwise decide. */
  exact: boolean;
}

/** Finds the entry to edit, and opens the form. */
export function BlockSheet({ kind, id, date, exact }: BlockSheetProps): ReactNode {
  const present = useDiaryToday();
  // The form keeps the moment at which it opened, so that its date never moves by itself.
  const [{ now, today }] = useState(present);
  const viewed = date ?? today;
  const { status, timeBlocks, foodLogs } = useDiaryRange(
    daysAround(viewed, id === undefined ? 1 : HABIT_DAYS),
  );
  const refused = useRefusedRecord('time-blocks', id);

  const entries = [...entriesOfKind(timeBlocks, 'work'), ...entriesOfKind(timeBlocks, 'sleep')];
  const found = refused ? [refused] : entries.find((parts) => parts.some((part) => part.id === id));
  const stored = useFirstSeen(id === undefined ? [] : found);

  if (!stored) return <MissingEntry title="Shift & Sleep" status={status} />;
  const day = viewed === today && !exact ? null : viewed;
  return (
    <BlockForm
      kind={stored[0]?.kind ?? kind}
      opening={{ now, day, meals: foodLogs }}
      today={today}
      stored={stored}
    />
  );
}
