import { checksumOf } from '../checksum';
import { groupedBy } from './grouping';
import type { RosterDuty } from './roster';

/** Duties whose titles differ only in their numbers, such as "Dienst 4711" and "Dienst 4712". */
export interface TitleGroup {
  /** A checksum, so that remembering a choice does not keep the title. */
  key: string;
  label: string;
  duties: RosterDuty[];
  /** The title says that there is no work. */
  off: boolean;
}

const OFF =
  /\b(off|rest|restday|leave|holidays?|vacation|sick|cancell?ed|free|rd|a\/l|al|(dienst)?frei|freier tag|ruhe(tag|zeit)?|\w*urlaub|krank|(rooster)?vrij|vrije dag|rust(dag)?|verlof|vakantie|ziek|repos)\b|\bcong[^\w\s]/i;
const WORK_ALL_THE_SAME =
  /\b(sign|book|drop|kick|one)\w*[- ]?off\b|\b(rest ?day|rd|day off) work|\b(bank|public) holiday|\b\w+ (relief|cover)\b/gi;

export function saysOff(title: string): boolean {
  return OFF.test(title.replace(WORK_ALL_THE_SAME, ''));
}

const stemOf = (name: string | null): string =>
  (name ?? '').replace(/\d+([/:.-]\d+)*/g, '#').replace(/#( ?#)+/g, '#');

function labelOf(duties: readonly RosterDuty[]): string {
  const { name } = duties[0]!;
  return duties.every((duty) => duty.name === name) ? (name ?? 'No title') : `${name} and similar`;
}

/** The largest group first. */
export function titleGroups(duties: readonly RosterDuty[]): TitleGroup[] {
  return [...groupedBy(duties, ({ name }) => stemOf(name).toLowerCase())]
    .map(([stem, members]) => ({
      key: String(checksumOf(stem)),
      label: labelOf(members),
      duties: members,
      off: saysOff(stem),
    }))
    .sort((a, b) => b.duties.length - a.duties.length);
}
