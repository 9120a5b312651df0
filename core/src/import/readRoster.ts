import { timesKey, type Roster } from '../roster/roster';
import type { PlainDate } from '../time/dates';
import { dateOf } from '../time/instants';
import { rosterInCalendar } from './calendar';
import { outcomeOf, refuseAsEmpty, type Answers, type Outcome } from './outcome';
import { rosterInRows } from './rosterRows';
import { plainText, type ImportSource } from './text';

function withoutDoubles(roster: Roster): Roster {
  const seen = new Set<string>();
  const skipped = [...roster.skipped];
  const duties = roster.duties.filter(({ name, parts }) => {
    const key = `${timesKey(parts)} ${name}`;
    if (!seen.has(key)) return seen.add(key);
    skipped.push({ text: name ?? '', date: dateOf(parts[0]!.start), reason: 'Listed twice' });
    return false;
  });
  return { ...roster, duties, skipped };
}

/** Reads a calendar, a table or free lines. Its content tells which it is, not a file's name. */
export function readRoster(source: ImportSource, today: PlainDate, answers: Answers = {}): Outcome<Roster> {
  return outcomeOf(() => {
    const text = plainText(source);
    const isCalendar = /^BEGIN:VCALENDAR/m.test(text.trimStart());
    const roster = isCalendar
      ? rosterInCalendar(text.trimStart(), today)
      : rosterInRows(text, today, answers);
    const freesADay = roster.skipped.some(({ free, cancels }) => free || cancels);
    if (roster.duties.length === 0 && !freesADay) refuseAsEmpty('duties', roster.skipped);
    return withoutDoubles(roster);
  });
}
