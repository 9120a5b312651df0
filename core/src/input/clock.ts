import { clockAtMinute, DAY_MINUTES, type Clock } from '../time/instants';
import { tidy, type Reading } from './reading';

const CLOCK = /^(\d{1,2}?)(?:\s*[:.,h ]\s*)?(\d{2})?(?:\s*([ap])\.?m?\.?)?$/;
const BARE_HOUR = /^\d{1,2}(?!\d)(?![:.,h ]+\d)/;
const WITH_SECONDS = /^(\d{1,2}:\d{2}):[0-5]\d(?!\d)/;
const TWO_TIMES = /^(\d.*?)\s*(?:[-‐–—−]|\bto\b)\s*(\d.*)$/i;
/** Duty cards count on past midnight, but not past the next noon. */
const ROSTER_HOURS = 36;
const OUT_OF_RANGE = { error: 'Times run from 00:00 to 23:59.' };

/** Minutes from midnight, however many hours that is. */
function readMinute(text: string): Reading<number> {
  // Two digits alone are an hour, not an hour's first digit and a minute.
  const typed = tidy(text)
    .toLowerCase()
    .replace(WITH_SECONDS, '$1')
    .replace(BARE_HOUR, '$&:00')
    .replace(/:00[:.,h]$/, ':00');
  const [, hourText, minuteText, half] = CLOCK.exec(typed) ?? [];
  if (hourText === undefined || minuteText === undefined) return { error: 'Enter a time like 04:47.' };

  let hour = Number(hourText);
  if (half !== undefined) {
    if (hour < 1 || hour > 12) return { error: 'With am or pm, the hour runs from 1 to 12.' };
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  return Number(minuteText) > 59 ? OUT_OF_RANGE : { value: hour * 60 + Number(minuteText) };
}

/** Reads `0447`, `447`, `4:47`, `4.47`, `4,47`, `04:47:00`, `16` and `4:47 pm`. `24:00` is midnight. */
export function readClock(text: string): Reading<Clock> {
  const { value, error } = readMinute(text);
  if (error !== undefined) return { error };
  return value > DAY_MINUTES ? OUT_OF_RANGE : { value: clockAtMinute(value) };
}

/** Like `readClock`, and also `24:34` or `25:10`, as duty cards write a time on the next day. */
export function readRosterClock(text: string): Reading<{ clock: Clock; nextDay: boolean }> {
  const { value, error } = readMinute(text);
  if (error !== undefined) return { error };
  if (value >= ROSTER_HOURS * 60) return OUT_OF_RANGE;
  return { value: { clock: clockAtMinute(value), nextDay: value >= DAY_MINUTES } };
}

/** The two halves of `0529-1417` or `5:29 to 14:17`, still unread. Null for anything else. */
export function splitTimes(text: string): { start: string; end: string } | null {
  const [, start, end] = TWO_TIMES.exec(tidy(text)) ?? [];
  return start && end ? { start, end } : null;
}
