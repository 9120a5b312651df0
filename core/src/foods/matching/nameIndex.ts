import { labelOf, type Label } from './labels';
import { resolveQuery, type IsKnownWord, type QueryWord } from './query';
import { createScorer, type Fit } from './scoring';
import { Vocabulary } from './vocabulary';
import type { PhraseWord } from './words';

export interface Naming {
  name: string;
  synonyms: readonly string[];
  /** A common item wins where the names fit about equally well. */
  isCommon?: boolean;
}

export interface Match<T> extends Fit {
  item: T;
  position: number;
}

interface Entry<T> {
  item: T;
  position: number;
  labels: Label[];
  boost: number;
}

const COMMON_BOOST = 1.07;
/** Scores nearer than this differ only by rounding. */
const SAME_SCORE = 1e-9;
/** "Beef" is in over a thousand reference foods, and only the first of them can be shown. */
const MAX_FULL_MATCHES = 200;
/** The "s" of "ham s" orders the foods with ham, and does not bring in all that begin with it. */
const SHORTEST_TELLING_WORD = 3;

function bestFirst<T>(a: Match<T>, b: Match<T>): number {
  return Math.abs(b.score - a.score) > SAME_SCORE ? b.score - a.score : a.position - b.position;
}

function joined<T>(lists: readonly T[][]): T[] {
  return ([] as T[]).concat(...lists);
}

/** Finds items by their names and synonyms, best first. Equal scores keep the order of the list. */
export class NameIndex<T> {
  private readonly entriesByTerm = new Map<string, Entry<T>[]>();
  private readonly termBySpelling = new Map<string, string>();
  private indexed = 0;
  private words: Vocabulary | undefined;

  constructor(
    private readonly items: readonly T[],
    private readonly namingOf: (item: T) => Naming,
  ) {}

  /** Indexes so many more items ahead of the first search, which does the rest. False once all are done. */
  indexMore(count: number): boolean {
    for (const item of this.items.slice(this.indexed, this.indexed + count)) {
      const { name, synonyms, isCommon } = this.namingOf(item);
      const labels = [name, ...synonyms].map((text) => labelOf(text, this.termBySpelling));
      this.add({ item, position: this.indexed++, labels, boost: isCommon ? COMMON_BOOST : 1 });
    }
    if (this.indexed === this.items.length) this.words ??= new Vocabulary(this.termBySpelling);
    return !this.words;
  }

  get vocabulary(): Vocabulary {
    if (!this.words) this.indexMore(Infinity);
    return this.words!;
  }

  /** Items that hold any essential word of the phrase. */
  findAny(phrase: readonly PhraseWord[]): Match<T>[] {
    const query = resolveQuery(phrase, this.vocabulary, () => false);
    const telling = query.filter(
      ({ spelling, meanings }) => spelling.length >= SHORTEST_TELLING_WORD && meanings.size > 0,
    );
    const entries = this.entriesPerWord(telling.some(({ isEssential }) => isEssential) ? telling : query);
    return this.ranked(query, [...new Set(joined(entries))]);
  }

  /** Items that hold every essential word of the phrase. */
  findFull(phrase: readonly PhraseWord[], isKnown: IsKnownWord): Match<T>[] {
    const query = resolveQuery(phrase, this.vocabulary, isKnown);
    if (query.some(({ isEssential, meanings }) => isEssential && meanings.size === 0)) return [];
    const [rarest, ...others] = this.entriesPerWord(query).sort((a, b) => a.length - b.length);
    const shared = others.reduce((kept, list) => new Set(list.filter((e) => kept.has(e))), new Set(rarest));
    return this.ranked(query, [...shared].slice(0, MAX_FULL_MATCHES));
  }

  private add(entry: Entry<T>): void {
    for (const { terms } of entry.labels) {
      for (const term of terms) {
        const entries = this.entriesByTerm.get(term);
        if (!entries) this.entriesByTerm.set(term, [entry]);
        else if (entries[entries.length - 1] !== entry) entries.push(entry);
      }
    }
  }

  private entriesPerWord(query: readonly QueryWord[]): Entry<T>[][] {
    return query
      .filter(({ isEssential }) => isEssential)
      .map(({ meanings }) => joined([...meanings.keys()].map((term) => this.entriesByTerm.get(term) ?? [])));
  }

  private ranked(query: readonly QueryWord[], entries: readonly Entry<T>[]): Match<T>[] {
    const fitOf = createScorer(query);
    return entries
      .map(({ item, position, labels, boost }) => {
        const { score, missing, foundBy, isGuess } = fitOf(labels);
        return { item, position, missing, foundBy, isGuess, score: score * boost };
      })
      .sort(bestFirst);
  }
}
