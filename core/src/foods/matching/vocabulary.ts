import { isWithinSlips, startingWith } from './sortedWords';
import { SPELLINGS } from './wordLists';
import { termOf } from './words';

/** Terms that a typed word may mean, each with a quality of up to 1. */
export type Meanings = Map<string, number>;

export const PREFIX_QUALITY = 0.8;
const LONGER_WORD_QUALITY = 0.6;
const SWAP_QUALITY = 0.78;
const TYPO_QUALITY = 0.74;
const DOUBTFUL_TYPO_QUALITY = 0.55;
const SHORTEST_TYPO = 3;
const SHORTEST_SWAPPED_PREFIX = 5;
const SHORTEST_DOUBLE_TYPO = 7;
const LONGEST_WORD = 24;
const SHORTEST_PART = 3;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

const SPELLINGS_BY_TERM = new Map(SPELLINGS.map((group) => [termOf(group[0] ?? ''), group]));

function neighbourSwaps(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, i) => word.slice(0, i) + word.charAt(i + 1) + word.charAt(i) + word.slice(i + 2),
  );
}

function withOtherFirstLetter(word: string): string[] {
  const rest = word.slice(1);
  return [rest, ...ALPHABET.flatMap((letter) => [letter + rest, letter + word])];
}

function keepBest(meanings: Meanings, term: string | undefined, quality: number): void {
  if (term !== undefined && quality > (meanings.get(term) ?? 0)) meanings.set(term, quality);
}

/** The words of a list of names, sorted for look-up by prefix and by slips. */
export class Vocabulary {
  private readonly termBySpelling = new Map<string, string>();
  private readonly spellings: string[];
  private readonly terms = new Set<string>();

  constructor(termBySpelling: ReadonlyMap<string, string>) {
    for (const [spelling, term] of termBySpelling) {
      this.terms.add(term);
      this.termBySpelling.set(spelling, term);
      if (term !== spelling) this.termBySpelling.set(term, term);
    }
    for (const [term, group] of SPELLINGS_BY_TERM) {
      if (this.terms.has(term)) for (const spelling of group) this.termBySpelling.set(spelling, term);
    }
    this.spellings = [...this.termBySpelling.keys()].sort();
  }

  has(term: string): boolean {
    return this.terms.has(term);
  }

  /** The word itself, and the words that it begins. Those count for less once it is a word of its own. */
  completions(spelling: string, term: string): Meanings {
    const isWord = this.has(term);
    const meanings: Meanings = new Map(isWord ? [[term, 1]] : []);
    const isFinished = isWord && spelling.length >= SHORTEST_PART;
    this.add(
      meanings,
      startingWith(this.spellings, spelling),
      isFinished ? LONGER_WORD_QUALITY : PREFIX_QUALITY,
    );
    return meanings;
  }

  /** Adds the words that are one slip away. People seldom get the first letter wrong. */
  addTypos(meanings: Meanings, spelling: string): void {
    if (spelling.length < SHORTEST_TYPO || spelling.length > LONGEST_WORD) return;
    for (const swapped of neighbourSwaps(spelling)) {
      if (this.has(termOf(swapped))) keepBest(meanings, termOf(swapped), SWAP_QUALITY);
      if (swapped.length < SHORTEST_SWAPPED_PREFIX) continue;
      this.add(meanings, startingWith(this.spellings, swapped), DOUBTFUL_TYPO_QUALITY);
    }
    const alike = startingWith(this.spellings, spelling.charAt(0));
    for (const typed of new Set([spelling, termOf(spelling)])) {
      this.add(
        meanings,
        alike.filter((word) => isWithinSlips(typed, word, 1)),
        TYPO_QUALITY,
      );
      this.add(meanings, withOtherFirstLetter(typed), DOUBTFUL_TYPO_QUALITY);
    }
  }

  /** Adds long words that are two slips away, such as "broccoli" for "brocolli". */
  addDoubleTypos(meanings: Meanings, spelling: string): void {
    if (spelling.length < SHORTEST_DOUBLE_TYPO || spelling.length > LONGEST_WORD) return;
    const alike = startingWith(this.spellings, spelling.slice(0, 2));
    this.add(
      meanings,
      alike.filter((word) => isWithinSlips(spelling, word, 2)),
      DOUBTFUL_TYPO_QUALITY,
    );
  }

  /** Two words typed as one ("icecream"), of which the second may be unfinished. */
  split(spelling: string): [string, string] | undefined {
    if (spelling.length > LONGEST_WORD) return undefined;
    let unfinished: [string, string] | undefined;
    for (let at = spelling.length - SHORTEST_PART; at >= SHORTEST_PART; at--) {
      const [first, second] = [spelling.slice(0, at), spelling.slice(at)];
      if (!this.has(termOf(first))) continue;
      if (this.has(termOf(second))) return [first, second];
      if (startingWith(this.spellings, second).length > 0) unfinished ??= [first, second];
    }
    return unfinished;
  }

  private add(meanings: Meanings, spellings: readonly string[], quality: number): void {
    for (const spelling of spellings) keepBest(meanings, this.termBySpelling.get(spelling), quality);
  }
}
