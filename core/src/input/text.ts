import { isWithin, LIMITS, limitMessage } from '../limits';
import type { Reading } from './reading';

/** Control characters and halves of surrogate pairs, which a database cannot store as typed. */
export const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

export function readName(text: string): Reading<string> {
  const name = text.replace(/\s+/g, ' ').trim();
  if (name === '') return { error: 'Enter a name.' };
  if (UNSTORABLE.test(name)) return { error: 'The name holds a character that cannot be stored.' };
  return isWithin(name.length, LIMITS.name) ? { value: name } : { error: limitMessage(LIMITS.name) };
}
