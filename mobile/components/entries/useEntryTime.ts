import { readClock } from '@driver-health/core/input/clock';
import type { Reading } from '@driver-health/core/input/reading';
import { dateForClock, diaryDayOf } from '@driver-health/core/rules/diaryDay';
import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { clockOf, dateOf, editedInstant, type Clock, type Instant } from '@driver-health/core/time/instants';
import { useState } from 'react';
import { useTimeBlocks } from '@/context/DiaryContext';
import { dayText } from '@/utils/format';
import { useDiaryToday } from './useDiaryToday';

export interface EntryTime {
  date: PlainDate;
  calendarToday: PlainDate;
  clockText: string;
  instant: Reading<Instant>;
  changed: boolean;
  /** Words for a toast when the entry lands on another day than the one on view, such as ` (Yesterday)`. */
  elsewhere: string;
  setDate(date: PlainDate): void;
  setClockText(text: string): void;
}

interface EntryTimeOptions {
  /** The day on view; today if left out. */
  day?: PlainDate;
  /** The time of the entry being edited. */
  original?: Instant;
  /** The time to offer on a past day, where the present one says little. */
  pastClock?: Clock;
}

/** When a meal or an activity happened. It follows the present until the driver says otherwise. */
export function useEntryTime({ day, original, pastClock }: EntryTimeOptions): EntryTime {
  const { now, today, rules: todaysRules } = useDiaryToday();
  const viewedDay = day ?? today;
  const timeBlocks = useTimeBlocks({ from: viewedDay, to: plusDays(viewedDay, 1) });
  const rules = { ...todaysRules, timeBlocks: [...timeBlocks, ...todaysRules.timeBlocks] };
  const [pickedDate, setDate] = useState<PlainDate | null>(null);
  const [typedClock, setClockText] = useState<string | null>(null);

  const offered = original
    ? clockOf(original)
    : viewedDay === today
      ? clockOf(now)
      : (pastClock ?? clockOf(now));
  const clockText = typedClock ?? offered;
  const clock = readClock(clockText);
  const meant = clock.value ?? offered;
  const untouchedDate = original && meant === offered ? dateOf(original) : undefined;
  const date = pickedDate ?? untouchedDate ?? dateForClock(meant, viewedDay, now, rules);
  const instant = editedInstant(original, date, meant);
  const diaryDay = diaryDayOf(instant, rules);

  return {
    date,
    calendarToday: dateOf(now),
    clockText,
    instant: clock.error === undefined ? { value: instant } : clock,
    changed: pickedDate !== null || clockText !== offered,
    elsewhere: diaryDay === viewedDay ? '' : ` (${dayText(diaryDay, today)})`,
    setDate,
    setClockText,
  };
}
