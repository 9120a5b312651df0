import type { Match, NameIndex } from './nameIndex';
import { readQuery, splitIntoParts } from './query';
import { MEASURE_WORDS } from './wordLists';

/** Items that lack a word of the query are a fallback, so only the better ones are shown. */
const MAX_PARTIAL_MATCHES = 6;
const WEAKEST_PARTIAL_SHARE = 0.5;
/** From this score on, one name accounts for the whole query. */
const CONVINCING_SCORE = 0.9;
const MAX_PARTS = 2;

export type Found<T> = Pick<Match<T>, 'item' | 'isGuess'>;

function asGuess<T>({ item }: Found<T>): Found<T> {
  return { item, isGuess: true };
}

function worthShowing<T>(matches: readonly Match<T>[]): Match<T>[] {
  const weakest = (matches[0]?.score ?? 0) * WEAKEST_PARTIAL_SHARE;
  const isNamed = matches.some(({ missing, foundBy }) => missing.length === 0 && foundBy === 'name');
  let partials = 0;
  return matches.filter(({ missing, score, foundBy }) => {
    if (foundBy === 'incidental' && isNamed) return false;
    return missing.length === 0 || (score >= weakest && ++partials <= MAX_PARTIAL_MATCHES);
  });
}

/** The separate things that a query seems to name: its parts, or else the words that its best match lacks. */
function otherReadings<T>(text: string, { missing }: Match<T>): string[] {
  const parts = splitIntoParts(text);
  if (parts.length > 1) return parts.slice(0, MAX_PARTS);
  return missing.length > 0 ? [missing.map(({ spelling }) => spelling).join(' ')] : [];
}

/**
 * The items to offer for a query, best first. Where no one name fits ("quiche and salad"), each thing named
 * gets a place at the top, before the variants of any one of them.
 */
export function bestMatches<T>(index: NameIndex<T>, text: string): Found<T>[] {
  const phrase = readQuery(text);
  const [best, ...rest] = worthShowing(index.findAny(phrase));
  if (!best) {
    // In "RX bar", the measure is all there is to go by.
    const minorWords = phrase.filter(({ term }) => MEASURE_WORDS.has(term));
    return minorWords.length < phrase.length ? worthShowing(index.findAny(minorWords)).map(asGuess) : [];
  }
  const readings = best.score < CONVINCING_SCORE ? otherReadings(text, best) : [];
  const named = readings.flatMap((reading) => index.findAny(readQuery(reading)).slice(0, 1));
  const first = [best, ...named.map(asGuess)];
  return [...first, ...rest].filter(
    ({ item }, i) => !first.some((other, at) => at < i && other.item === item),
  );
}
