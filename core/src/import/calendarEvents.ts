import ICAL from 'ical.js';
import { refuse } from './outcome';
import type { WallTime } from '../time/zones';
import { DEVICE_ZONE, UTC, wallTimeOf, zoneFinder, type Zone } from './zones';

export interface EventTime {
  wall: WallTime;
  /** False for a date alone. */
  timed: boolean;
  zone: Zone;
}

export interface CalendarEvent {
  title: string;
  uid: unknown;
  cancelled: boolean;
  start: EventTime;
  end?: EventTime;
  durationMs?: number;
  rule?: string;
  added: EventTime[];
  excluded: EventTime[];
  /** The repeat of its series that this event stands in for. */
  replaces?: EventTime;
}

export interface BrokenEvent {
  title: string;
  problem: string;
}

/** Any other line is dropped unread, so that a badly wrapped description cannot spoil the file. */
const NEEDED_LINE =
  /^(?:(?:BEGIN|END):(?:V[A-Z]+|STANDARD|DAYLIGHT)|(?:UID|SUMMARY|STATUS|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZID|TZOFFSETFROM|TZOFFSETTO)[;:].*)/gm;

class UnknownZone extends Error {}

/** Adds missing seconds, and keeps an event's rule as text, since ical.js gives up the whole file over a bad one. */
function mended(lines: readonly string[]): string[] {
  let inEvent = false;
  return lines.map((line) => {
    if (line.endsWith(':VEVENT')) inEvent = line.startsWith('BEGIN');
    const whole = line.trimEnd().replace(/^(DT.*T\d{4})(Z?)$/, (_, time, zone) => `${time}00${zone}`);
    return inEvent ? whole.replace(/^RRULE/, 'X-RULE') : whole;
  });
}

function calendarsIn(text: string): ICAL.Component[] {
  const lines = text.replace(/\n[ \t]/g, '').match(NEEDED_LINE) ?? [];
  if (lines.at(-1) !== 'END:VCALENDAR') refuse('This calendar is cut off before its end. Export it again.');
  // Real rosters leave out the VALUE=DATE of their all-day events.
  ICAL.design.strict = false;
  try {
    const parsed = ICAL.parse(mended(lines).join('\n'));
    return (typeof parsed[0] === 'string' ? [parsed] : parsed).map(
      (data: unknown[]) => new ICAL.Component(data),
    );
  } catch (error) {
    return refuse(`This calendar is damaged: ${(error as Error).message.slice(0, 120)}.`);
  }
}

/** The events of an iCalendar text, as plain values. */
export function eventsIn(text: string): (CalendarEvent | BrokenEvent)[] {
  const calendars = calendarsIn(text);
  const all = (name: string): ICAL.Component[] => calendars.flatMap((one) => one.getAllSubcomponents(name));
  const zoneNamed = zoneFinder(all('vtimezone'));

  function timesOf(event: ICAL.Component, name: string, floating = DEVICE_ZONE): EventTime[] {
    return event.getAllProperties(name).flatMap((property) => {
      // The raw values, since ical.js would search the whole file for the zone of each.
      const [, { tzid }, , ...values] = property.toJSON() as [string, { tzid?: string }, string, ...string[]];
      return values.map((value) => {
        const time = ICAL.Time.fromString(value, undefined);
        if (!time.toString().startsWith(value.slice(0, 10)) && !value.includes('T24'))
          throw new RangeError('No such date');
        if (time.year < 1970 || time.year >= 2100) throw new RangeError('No such year');
        const zone = value.endsWith('Z') ? UTC : tzid && !time.isDate ? zoneNamed(tzid) : floating;
        if (!zone) throw new UnknownZone(`The file does not define its time zone “${tzid}”`);
        return { wall: wallTimeOf(time), timed: !time.isDate, zone };
      });
    });
  }

  return all('vevent').map((event) => {
    const valueOf = <T>(name: string): T | undefined => (event.getFirstPropertyValue(name) as T) ?? undefined;
    const title = String(valueOf('summary') ?? '').slice(0, 400);
    try {
      const [start] = timesOf(event, 'dtstart');
      if (!start) return { title, problem: 'No start time' };
      const duration = valueOf<ICAL.Duration>('duration');
      return {
        title,
        uid: valueOf('uid'),
        cancelled: /^cancel/i.test(valueOf('status') ?? ''),
        start,
        end: timesOf(event, 'dtend', start.zone)[0],
        durationMs: duration && duration.toSeconds() * 1000,
        rule: valueOf<string>('x-rule'),
        added: timesOf(event, 'rdate', start.zone),
        excluded: timesOf(event, 'exdate', start.zone),
        replaces: timesOf(event, 'recurrence-id', start.zone)[0],
      };
    } catch (error) {
      return { title, problem: error instanceof UnknownZone ? error.message : 'Its times cannot be read' };
    }
  });
}
