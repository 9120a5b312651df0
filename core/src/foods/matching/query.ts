import { PREFIX_QUALITY, type Meanings, type Vocabulary } from './vocabulary';
import { JOINERS, SIDE_OPENERS } from './wordLists';
import { readPhrase, termOf, wordsIn, type PhraseWord } from './words';

export interface QueryWord {
  spelling: string;
  weight: number;
  /** A name must hold every essential word to count as a full match. */
  isEssential: boolean;
  isHead: boolean;
  /** It is short and unknown, so that its meanings are a matter of chance. */
  isDoubtful: boolean;
  meanings: Meanings;
}

/** Tells whether a word is spelt right although the names searched lack it. */
export type IsKnownWord = (term: string) => boolean;

const WEIGHTS: Record<PhraseWord['role'], number> = { head: 1.4, modifier: 1, side: 0.7, minor: 0.3 };
const GUESS_FACTOR = 0.6;
const LONGEST_GUESS = 6;
const MAX_WORDS = 8;
const SHORTEST_INNER_PREFIX = 3;
const PART_BREAK = new RegExp(`[,+&]|\\s(?:${[...JOINERS, ...SIDE_OPENERS].join('|')})\\s`, 'i');

/** One word with its meanings, or two where it was typed without a space. */
function lookUp(
  word: PhraseWord,
  isLast: boolean,
  vocabulary: Vocabulary,
  isKnown: IsKnownWord,
): { word: PhraseWord; meanings: Meanings }[] {
  const { spelling, term } = word;
  const isWord = vocabulary.has(term);
  if (!isLast && (isWord || word.role === 'minor' || spelling.length < SHORTEST_INNER_PREFIX)) {
    return [{ word, meanings: new Map(isWord ? [[term, 1]] : []) }];
  }
  const meanings = vocabulary.completions(spelling, term);
  const isPlainPrefix = meanings.size > 0 && spelling.length < 4;
  if (isWord || isPlainPrefix || word.role === 'minor' || isKnown(term)) return [{ word, meanings }];

  vocabulary.addTypos(meanings, spelling);
  const parts = meanings.size === 0 ? vocabulary.split(spelling) : undefined;
  if (meanings.size === 0 && !(parts && vocabulary.has(termOf(parts[1])))) {
    vocabulary.addDoubleTypos(meanings, spelling);
  }
  if (!parts || meanings.size > 0) return [{ word, meanings }];
  return readPhrase(parts).map((part) => ({
    word: part.role === 'head' ? { ...part, role: word.role } : part,
    meanings: vocabulary.completions(part.spelling, part.term),
  }));
}

/** The words of a query with their roles. A lone filler word may be the start of a name: "an" of "anchovy". */
export function readQuery(text: string): PhraseWord[] {
  const words = wordsIn(text);
  const phrase = readPhrase(words).slice(0, MAX_WORDS);
  if (phrase.length > 0) return phrase;
  return words.slice(-1).map((spelling) => ({ spelling, term: spelling, role: 'head' }));
}

/** Splits "steak, chips and peas" into the things that it lists. */
export function splitIntoParts(text: string): string[] {
  return text
    .split(PART_BREAK)
    .filter((part) => readPhrase(wordsIn(part)).some(({ role }) => role !== 'minor'));
}

/** A short unknown word is one slip from many others, so it must not outweigh a word that is spelt right. */
function isGuess(spelling: string, meanings: Meanings): boolean {
  return (
    spelling.length <= LONGEST_GUESS && [...meanings.values()].every((quality) => quality < PREFIX_QUALITY)
  );
}

/** Finds what each word of a query may mean among one list's words. */
export function resolveQuery(
  phrase: readonly PhraseWord[],
  vocabulary: Vocabulary,
  isKnown: IsKnownWord,
): QueryWord[] {
  const found = phrase.flatMap((word, i) => lookUp(word, i === phrase.length - 1, vocabulary, isKnown));
  found.forEach((second, i) => {
    const first = found[i - 1];
    const joined = first && termOf(first.word.spelling + second.word.spelling);
    if (!joined || !vocabulary.has(joined)) return;
    first.meanings.set(joined, 1);
    second.meanings.set(joined, 1);
  });
  const isAllMinor = phrase.every(({ role }) => role === 'minor');
  return found.map(({ word: { role, spelling }, meanings }, i) => {
    const standsInAsHead = isAllMinor && i === found.length - 1;
    const isDoubtful = isGuess(spelling, meanings);
    return {
      spelling,
      isDoubtful,
      weight: WEIGHTS[standsInAsHead ? 'head' : role] * (isDoubtful ? GUESS_FACTOR : 1),
      isEssential: standsInAsHead || role !== 'minor',
      isHead: standsInAsHead || role === 'head',
      meanings,
    };
  });
}
