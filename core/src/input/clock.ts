import type { Clock } from '../time/instants';
import { tidy, type Reading } from './reading';

const CLOCK = /^(\d{1,2}?)(?:\s*[:.,h ]\s*)?(\d{2})?(?:\s*([ap])\.?m?\.?)?$/;
const BARE_HOUR = /^\d{1,2}(?!\d)(?![:.,h ]+\d)/;

/** Reads `0447`, `447`, `4:47`, `4.47`, `4,47`, `16` and `4:47 pm`. `24:00` is midnight. */
export function readClock(text: string): Reading<Clock> {
  // Two digits alone are an hour, not an hour's first digit and a minute.
  const typed = tidy(text)
    .toLowerCase()
    .replace(BARE_HOUR, '$&:00')
    .replace(/:00[:.,h]$/, ':00');
  const [, hourText, minuteText, half] = CLOCK.exec(typed) ?? [];
  if (hourText === undefined || minuteText === undefined) return { error: 'Enter a time like 04:47.' };

  let hour = Number(hourText);
  if (half !== undefined) {
    if (hour < 1 || hour > 12) return { error: 'With am or pm, the hour runs from 1 to 12.' };
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  if (hour === 24 && minuteText === '00') hour = 0;
  if (hour > 23 || Number(minuteText) > 59) return { error: 'Times run from 00:00 to 23:59.' };
  return { value: `${String(hour).padStart(2, '0')}:${minuteText}` };
}
