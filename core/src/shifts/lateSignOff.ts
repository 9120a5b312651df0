import type { TimeBlock } from '../records';
import { minutesFromTo, plusMinutes, type Instant } from '../time/instants';
import { spanProblem, spansOverlap, type Span } from './blocks';
import { isNightDuty } from './dayKinds';

const USUAL_DELAYS = [5, 10, 15, 20, 30, 45, 60, 90];
const JUST_NOW_MINUTES = 3 * 60;
/** After a night, long enough to sleep first. */
const OFFERED_FOR_HOURS = { day: 5, night: 10 };

/** Later ends to offer for a duty's last part, for some hours after it: the present, then the usual delays. */
export function laterSignOffs(part: Span, blocks: readonly TimeBlock[], now: Instant): Instant[] {
  const since = minutesFromTo(part.end, now);
  if (since < 0 || since > OFFERED_FOR_HOURS[isNightDuty(part) ? 'night' : 'day'] * 60) return [];
  const delays = new Set([...(since > 0 && since <= JUST_NOW_MINUTES ? [since] : []), ...USUAL_DELAYS]);
  const hasRoom = (end: Instant): boolean =>
    !spanProblem({ ...part, end }) && !blocks.some((block) => spansOverlap(block, { start: part.end, end }));
  return [...delays].map((minutes) => plusMinutes(part.end, minutes)).filter(hasRoom);
}
