import { tokensIn, type Token } from '../foods/line/tokens';
import { wordSet } from '../foods/matching/wordLists';
import { roundHalfUp } from '../numbers';

const HOURS = wordSet('h hr hrs hour std stunde stunden');
const MINUTES = wordSet('min minute minuten');
/** "30m" are minutes, and "400m" metres. */
const MOST_MINUTES_AS_M = 99;

/** The tokens that give a duration, and its minutes. */
interface Span {
  words: Token[];
  minutes: number;
}

function valueOf(token: Token | undefined): number | undefined {
  return token?.kind === 'number' ? Number(token.term) : undefined;
}

/** "45 min", "an hour", "three quarters of an hour" */
function spanEndingAt(tokens: readonly Token[], at: number): Span | undefined {
  const { term } = tokens[at]!;
  let from = at;
  while (tokens[from - 1]?.kind === 'article' || tokens[from - 1]?.term === 'of') from--;
  const value = valueOf(tokens[from - 1]);
  const words = tokens.slice(value === undefined ? from : from - 1, at + 1);
  if (HOURS.has(term)) return { words, minutes: 60 * (value ?? 1) };
  const isMinutes =
    value !== undefined && (MINUTES.has(term) || (term === 'm' && value <= MOST_MINUTES_AS_M));
  return isMinutes ? { words, minutes: value } : undefined;
}

/** What follows the hours: "1h30", "1 hour and 15 minutes", "an hour and a half". */
function withRest(hours: Span, after: readonly Token[]): Span {
  const at = after[0]?.kind === 'link' ? 1 : 0;
  const value = valueOf(after[at]);
  const hasUnit = after[at + 1] && !HOURS.has(after[at + 1]!.term) && spanEndingAt(after, at + 1);
  if (value === undefined || (!hasUnit && /^(k|km|m|mile|step)$/.test(after[at + 1]?.term ?? '')))
    return hours;
  return {
    words: [...hours.words, ...after.slice(0, at + (hasUnit ? 2 : 1))],
    minutes: hours.minutes + (Number.isInteger(value) ? value : 60 * (value % 1)),
  };
}

function spanIn(tokens: readonly Token[]): Span | undefined {
  for (const [at, { term }] of tokens.entries()) {
    const span = spanEndingAt(tokens, at);
    if (span) return HOURS.has(term) ? withRest(span, tokens.slice(at + 1)) : span;
  }
  const minutes = valueOf(tokens.at(-1));
  return minutes === undefined ? undefined : { words: tokens.slice(-1), minutes };
}

/** Takes "walk 45 min" apart. The minutes may be past the limits. */
export function splitDuration(typed: string): { name: string; minutes: number | undefined } {
  const text = typed.replace(/\b(\d):(\d\d) ?(?:h|hrs?|hours?)\b/i, '$1 h $2');
  const span = spanIn(tokensIn(text));
  if (!span) return { name: text.trim(), minutes: undefined };
  const before = text.slice(0, span.words[0]!.start).replace(/\bfor\s*$/i, '');
  const name = `${before.trim()} ${text.slice(span.words.at(-1)!.end).trim()}`;
  return { name: name.replace(/^[\s,]+|[\s,]+$/g, ''), minutes: roundHalfUp(span.minutes) };
}
