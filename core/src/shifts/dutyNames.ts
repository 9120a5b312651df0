import type { TimeBlock } from '../records';
import { daysFromTo, weekOf, type PlainDate } from '../time/dates';
import { dateOf } from '../time/instants';
import { entriesOfKind, patternKey, patternOf, type Pattern } from './blockPatterns';

const FRIDAY = 4;
const SAMPLE_DUTIES = 5;

/** `pz1 21` and `PZ1/21` are one name. */
export function nameKey(name: string): string {
  return name.toLowerCase().replace(/[\s./_-]/g, '');
}

/** Monday to Friday share a timetable; Saturday and Sunday each have their own. */
function timetableOf(date: PlainDate): number {
  return Math.max(FRIDAY, daysFromTo(weekOf(date).from, date));
}

/** The times that a duty of this name has on such a day. One late sign-off does not change them. */
export function namedDuty(name: string, day: PlainDate, blocks: readonly TimeBlock[]): Pattern | undefined {
  const key = nameKey(name);
  const named = blocks.filter((block) => block.name && nameKey(block.name) === key);
  const duties = entriesOfKind(named, 'work').map((parts) => ({ date: dateOf(parts[0]!.start), parts }));
  const alike = duties.filter(({ date }) => timetableOf(date) === timetableOf(day));
  const nearest = (alike.length > 0 ? alike : duties)
    .sort((a, b) => Math.abs(daysFromTo(day, a.date)) - Math.abs(daysFromTo(day, b.date)))
    .slice(0, SAMPLE_DUTIES)
    .map(({ parts }) => patternOf(parts));
  const countOf = ({ parts }: Pattern): number =>
    nearest.filter((other) => patternKey(other.parts) === patternKey(parts)).length;
  return [...nearest].sort((a, b) => countOf(b) - countOf(a))[0];
}
