import { MAX_BLOCK_HOURS } from '../limits';
import type { Roster, RosterDuty, RosterSkip } from '../roster/roster';
import { saysOff } from '../roster/titles';
import { DAY_MS, dateFromDayNumber, type PlainDate } from '../time/dates';
import type { WallTime } from '../time/zones';
import { clockOf, dateOf, HOUR_MS, localInstant, MINUTE_MS } from '../time/instants';
import { eventsIn, type CalendarEvent, type EventTime } from './calendarEvents';
import { dutyName } from './dutyName';
import { Interruption, MAX_IMPORTED, refuse, TOO_MANY_DUTIES } from './outcome';
import { repeatExpander, type RepeatExpander } from './repeats';

const dateAt = (wall: WallTime): PlainDate => dateFromDayNumber(Math.floor(wall / DAY_MS));

function startsOf(event: CalendarEvent, replaced: readonly EventTime[], expand: RepeatExpander): EventTime[] {
  const { start, rule, added, excluded } = event;
  // A birthday is skipped once, but every day off frees its date.
  const series =
    rule && (start.timed || saysOff(event.title))
      ? expand(rule, start.wall, start.zone).map((wall) => ({ ...start, wall }))
      : [start];
  const dropped = new Set(
    [...excluded, ...replaced].map(({ wall, zone, timed }) => (timed ? zone(wall) : dateAt(wall))),
  );
  return [...series, ...added].filter(
    ({ wall, zone }) => !dropped.has(zone(wall)) && !dropped.has(dateAt(wall)),
  );
}

/** A repeat keeps the wall-clock end of the first, as a duty does when the clocks change. */
function endEpoch({ start, end, durationMs = 0 }: CalendarEvent, { wall, zone }: EventTime): number {
  if (!end) return zone(wall) + durationMs;
  const endWall = end.wall + wall - start.wall;
  // Some rosters give a night duty's end the date of its start.
  return end.zone(endWall + (end.zone(endWall) < zone(wall) ? DAY_MS : 0));
}

function occurrenceOf(event: CalendarEvent, at: EventTime): RosterDuty | RosterSkip {
  const { title } = event;
  const [from, to] = [at.zone(at.wall), endEpoch(event, at)];
  const [start, end] = [localInstant(from), localInstant(to)];
  const skip = (reason: string): RosterSkip => ({
    text: title,
    reason,
    date: dateOf(start),
    lastDate: dateOf(localInstant(Math.max(from, to - 1))),
    free: saysOff(title) && !event.cancelled,
  });
  if (event.cancelled) return { ...skip('Cancelled'), cancels: start };
  if (!at.timed) return skip('An all-day event');
  if (to <= from) return skip('No end time');
  if (to - from > MAX_BLOCK_HOURS * HOUR_MS) return skip('Longer than 24 hours');
  const fillsDay = clockOf(start) === '00:00' && dateOf(localInstant(to + MINUTE_MS)) > dateOf(start);
  return fillsDay && !saysOff(title)
    ? skip('An all-day event')
    : { name: dutyName(title), parts: [{ start, end }] };
}

/** A roster from an iCalendar text. */
export function rosterInCalendar(text: string, today: PlainDate): Roster {
  const roster: Roster = { duties: [], skipped: [], whole: true, hasColumns: false };
  const events: CalendarEvent[] = [];
  for (const event of eventsIn(text)) {
    if ('problem' in event) roster.skipped.push({ text: event.title, reason: event.problem });
    else events.push(event);
  }
  const standIns = events.filter(({ replaces }) => replaces);
  const expand = repeatExpander(today);

  for (const event of events) {
    const replaced = event.replaces
      ? []
      : standIns.filter(({ uid }) => uid === event.uid).map(({ replaces }) => replaces!);
    try {
      for (const start of startsOf(event, replaced, expand)) {
        const found = occurrenceOf(event, start);
        if ('reason' in found) roster.skipped.push(found);
        else if (roster.duties.push(found) > MAX_IMPORTED) refuse(TOO_MANY_DUTIES);
      }
    } catch (error) {
      if (error instanceof Interruption) throw error;
      roster.skipped.push({ text: event.title, reason: 'Its repeats cannot be read' });
    }
  }
  return roster;
}
