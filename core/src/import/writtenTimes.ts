import { readRosterClock } from '../input/clock';
import type { Reading } from '../input/reading';
import type { Span } from '../shifts/blocks';
import { partsProblem } from '../shifts/blockTimes';
import { plusDays, type PlainDate } from '../time/dates';
import { clockAtMinute, DAY_MINUTES, instantAt, minuteOfDay, type Instant } from '../time/instants';

/** A start and an end as they were written. */
export interface WrittenRange {
  start: string;
  end: string;
  /** Named as a break. One that lies within an earlier range is a break anyway. */
  isBreak?: boolean;
}

/** Minutes since the midnight that begins the duty's date. */
type Stretch = [start: number, end: number];

const HALF = '(?: ?[ap]\\.?m\\b\\.?|[ap]\\b)';
const SUFFIX = '(?: ?(?:uhr|uur|hrs|h|u)\\b)?(?: ?\\(?\\+1\\)?)?';
const PUNCTUATED = `\\d{1,2}[:.hu]\\d\\d(?::\\d\\d)?${HALF}?|\\d{1,2}${HALF}`;
const EXACT = `${PUNCTUATED}|[0-2]?\\d[0-5]\\d${HALF}?`;
const UNTIL = ' ?(?:[-‐–—−~→>]+|to|till?|until|bis|tot|à|\ufffd) ?';

const rangeOf = (time: string): RegExp =>
  new RegExp(`(^|[^\\w/])(${time})${SUFFIX}${UNTIL}(${time})(?!\\d|[:.]\\d)${SUFFIX}`, 'gi');
/** The surest spelling first, so that in "Route 12-14 06:00-14:00" the route stays a name. */
const RANGES = [`${PUNCTUATED}|[0-2]\\d[0-5]\\d(?!${UNTIL}\\d\\d?[:.])`, EXACT, `${EXACT}|[0-2]?\\d`].map(
  rangeOf,
);
const LONE_TIMES = [`\\d{1,2}:\\d\\d(?::\\d\\d)?${HALF}?`, PUNCTUATED, '[0-2]\\d[0-5]\\d'].map(
  (time) => new RegExp(`\\b(?:${time})(?!\\d)${SUFFIX}`, 'gi'),
);
const TRAILING_SUFFIX = new RegExp(`${SUFFIX}$`, 'i');
const TRAILING_HALF = new RegExp(`${HALF}$`, 'i');
const NOON = DAY_MINUTES / 2;
/** "9:00-5:00" is sooner a day's work on a 12-hour clock than a duty this long. */
const DOUBTFUL_MINUTES = 15.5 * 60;

/** The ranges in a line, such as `0544-1530` or `3:25pm to 12:34am`, and the line without them. */
export function takeRanges(line: string): { ranges: WrittenRange[]; rest: string } {
  // A slash also stands in names, so only one between two times parts them.
  const text = line
    .replace(/(\d\d[:.]?\d\d)\/(?=\d\d?[:.]?\d\d)/g, '$1 ')
    .replace(/\b(12 ?)?noon\b/i, '12pm')
    .replace(/\b(12 ?)?midnight\b/i, '12am');
  const hasClocks = (text.match(LONE_TIMES[0]!)?.length ?? 0) >= 2;
  for (const pattern of RANGES) {
    const ranges: WrittenRange[] = [];
    const rest = text.replace(pattern, (whole, before: string, start: string, end: string) => {
      if (hasClocks && !whole.includes(':') && (start.length < 4 || end.length < 4)) return whole;
      ranges.push({ start, end });
      return `${before} `;
    });
    if (ranges.length > 0) return { ranges, rest };
  }
  return { ranges: [], rest: text };
}

/** The times in a line that has no ranges, and the line without them. */
export function takeLoneTimes(text: string): { times: string[]; rest: string } {
  const pattern = LONE_TIMES.find((lone) => (text.match(lone)?.length ?? 0) >= 2) ?? LONE_TIMES[0]!;
  return { times: text.match(pattern) ?? [], rest: text.replace(pattern, ' ') };
}

/** `24:34` gives more than a day's minutes. */
export function minutesOf(written: string): number | undefined {
  const text = written
    .replace(TRAILING_SUFFIX, '')
    .replace(/^(\d+)[:.u](\d\d)(?:[:.]\d\d(?:\.\d+)?)?/, '$1:$2');
  const time = readRosterClock(text).value;
  return time && minuteOfDay(time.clock) + (time.nextDay ? DAY_MINUTES : 0);
}

function stretchOf(range: WrittenRange): Reading<Stretch> {
  if (range.start === '' || range.end === '') return { error: `No ${range.start ? 'end' : 'start'} time` };
  const [start, end] = [minutesOf(range.start), minutesOf(range.end)];
  if (start === undefined || end === undefined) {
    return { error: `“${start === undefined ? range.start : range.end}” is not a time` };
  }
  const length = (end - start + 2 * DAY_MINUTES) % DAY_MINUTES;
  const lacksHalf = (time: string, minute: number): boolean =>
    minute >= 60 && minute < NOON + 60 && !time.startsWith('0') && !TRAILING_HALF.test(time);
  if (lacksHalf(range.start, start)) {
    // In "3-11pm", the end speaks for both.
    if (length > DOUBTFUL_MINUTES && TRAILING_HALF.test(range.end))
      return { value: [start + NOON, start + length] };
    if (length > DOUBTFUL_MINUTES && lacksHalf(range.end, end)) return { error: 'The times need am and pm' };
  }
  return { value: [start, start + length] };
}

/** The parts with a further stretch: cut out of the one that holds it, or else added after the last. */
function joinedBy(parts: Stretch[], [from, to]: Stretch, isBreak?: boolean): Stretch[] {
  const night = parts[0] && from < parts[0][0] ? DAY_MINUTES : 0;
  const [start, end] = [from + night, to + night];
  const holder = parts.find((part) => part[0] <= start && end <= part[1]);
  if (!holder) return isBreak ? parts : [...parts, [start, end]];
  const around: Stretch[] = [
    [holder[0], start],
    [end, holder[1]],
  ];
  return around.every(([a, b]) => a < b)
    ? parts.flatMap((part) => (part === holder ? around : [part]))
    : parts;
}

/** A duty's parts on its date. There are none where the times span nothing, as `00:00-00:00` on a free day. */
export function partsOn(date: PlainDate, ranges: readonly WrittenRange[]): Reading<Span[]> {
  let stretches: Stretch[] = [];
  for (const range of ranges) {
    const { value, error } = stretchOf(range);
    if (!value && range.isBreak) continue;
    if (!value) return { error };
    if (value[0] < value[1]) stretches = joinedBy(stretches, value, range.isBreak);
  }
  const at = (minute: number): Instant =>
    instantAt(plusDays(date, Math.floor(minute / DAY_MINUTES)), clockAtMinute(minute));
  const parts = stretches.map(([start, end]) => ({ start: at(start), end: at(end) }));
  const problem = partsProblem(parts);
  return problem ? { error: problem.message.replace(/\.$/, '') } : { value: parts };
}
