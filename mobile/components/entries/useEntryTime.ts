import { readClock } from '@driver-health/core/input/clock';
import type { Reading } from '@driver-health/core/input/reading';
import { blockRangeFor, diaryDayOf } from '@driver-health/core/rules/diaryDay';
import { entryInstant } from '@driver-health/core/rules/entryTime';
import { periodEnding, type PlainDate } from '@driver-health/core/time/dates';
import { clockOf, dateOf, type Clock, type Instant } from '@driver-health/core/time/instants';
import { useState } from 'react';
import { useTimeBlocks } from '@/context/DiaryContext';
import { dayText } from '@/utils/format';
import { useDiaryToday } from './useDiaryToday';

/** What the driver has set, if anything. */
export interface TimeChoice {
  day?: PlainDate;
  clockText?: string;
  /** The day on view when the time was typed, which it goes on meaning after midnight. */
  typedOn?: PlainDate;
}

export interface EntryTime {
  /** The calendar date of the entry. */
  date: PlainDate;
  /** The diary day that it counts to. */
  day: PlainDate;
  today: PlainDate;
  calendarToday: PlainDate;
  clockText: string;
  instant: Reading<Instant>;
  changed: boolean;
  /** Words for a toast where the day is not plainly today, such as ` (Yesterday)`. */
  elsewhere: string;
  /** A form that is left without saving gives this back to `restore`. */
  choice: TimeChoice;
  restore(choice: TimeChoice): void;
  setDay(day: PlainDate): void;
  setClockText(text: string): void;
}

interface EntryTimeOptions {
  /** The day on view; today if left out. */
  day?: PlainDate;
  /** The time of the entry being edited. */
  original?: Instant;
  /** The time to offer on a day, or null for the present one. */
  usualClock?(day: PlainDate): Clock | null;
}

/** When a meal or an activity happened. It follows the present until there is a reason not to. */
export function useEntryTime({ day, original, usualClock }: EntryTimeOptions): EntryTime {
  const { now, today, rules: todaysRules } = useDiaryToday();
  const [openedOn] = useState(today);
  const [choice, setChoice] = useState<TimeChoice>({});

  const usual = original ? clockOf(original) : usualClock?.(choice.day ?? day ?? openedOn);
  const viewedDay = day ?? choice.typedOn ?? (usual ? openedOn : today);
  const timeBlocks = useTimeBlocks(blockRangeFor(periodEnding(choice.day ?? viewedDay, 2)));
  const rules = { ...todaysRules, timeBlocks };

  const offered = usual ?? clockOf(now);
  const clockText = choice.clockText ?? offered;
  const clock = readClock(clockText);
  const typed = { clock: clock.value ?? offered, viewedDay, pickedDay: choice.day, original };
  const instant = entryInstant(typed, now, rules);
  const diaryDay = diaryDayOf(instant, rules);

  return {
    date: dateOf(instant),
    day: diaryDay,
    today,
    calendarToday: dateOf(now),
    clockText,
    instant: clock.error === undefined ? { value: instant } : clock,
    changed: choice.day !== undefined || clockText !== offered,
    elsewhere: diaryDay === today && viewedDay === today ? '' : ` (${dayText(diaryDay, today)})`,
    choice,
    restore: setChoice,
    setDay: (picked) => setChoice({ ...choice, day: picked }),
    setClockText: (text) => setChoice({ ...choice, clockText: text, typedOn: today }),
  };
}
