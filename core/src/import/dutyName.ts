import { readName } from '../input/text';
import { LIMITS } from '../limits';

const OWN_TIMES = /\(?\b\d{1,2}[:.]\d\d ?[-–] ?\d{1,2}[:.]\d\d\b( Uhr)?\)?/g;

/** A title as a duty's name: without the times that it repeats, and short enough to store. */
export function dutyName(title: string): string | null {
  const name = title
    .replace(OWN_TIMES, ' ')
    .slice(0, LIMITS.name.max)
    .replace(/^[\s,:|–-]+|[\s,:|–\ud800-\udbff-]+$/g, '');
  return readName(name).value ?? null;
}
