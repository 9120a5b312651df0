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
}

export interface FindOptions {
  /** Leaves out items that lack an essential word. */
  onlyFull?: boolean;
  isKnown?: IsKnownWord;
}

interface Entry<T> {
  item: T;
  position: number;
  labels: Label[];
  boost: number;
}

const COMMON_BOOST = 1.07;

/** Finds items by their names and synonyms, best first. Equal scores keep the order of the list. */
export class NameIndex<T> {
  private readonly entriesByTerm = new Map<string, Entry<T>[]>();
  readonly vocabulary: Vocabulary;

  constructor(items: readonly T[], namingOf: (item: T) => Naming) {
    const spellings = new Set<string>();
    items.forEach((item, position) => {
      const { name, synonyms, isCommon } = namingOf(item);
      const labels = [name, ...synonyms].map((text) => labelOf(text, spellings));
      this.add({ item, position, labels, boost: isCommon ? COMMON_BOOST : 1 });
    });
    this.vocabulary = new Vocabulary(spellings);
  }

  find(
    phrase: readonly PhraseWord[],
    { onlyFull = false, isKnown = () => false }: FindOptions = {},
  ): Match<T>[] {
    const query = resolveQuery(phrase, this.vocabulary, isKnown);
    const fitOf = createScorer(query);
    const matches: (Match<T> & { position: number })[] = [];
    for (const { item, position, labels, boost } of this.candidates(query, onlyFull)) {
      const { score, isFull } = fitOf(labels);
      matches.push({ item, position, isFull, score: score * boost });
    }
    return matches.sort((a, b) => b.score - a.score || a.position - b.position);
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

  private entriesWith({ meanings }: QueryWord): Entry<T>[] {
    return ([] as Entry<T>[]).concat(
      ...[...meanings.keys()].map((term) => this.entriesByTerm.get(term) ?? []),
    );
  }

  private candidates(query: readonly QueryWord[], onlyFull: boolean): Iterable<Entry<T>> {
    const lists = query.filter(({ isEssential }) => isEssential).map((word) => this.entriesWith(word));
    if (!onlyFull) return new Set(([] as Entry<T>[]).concat(...lists));
    const [rarest, ...others] = lists.sort((a, b) => a.length - b.length);
    return others.reduce((kept, list) => new Set(list.filter((entry) => kept.has(entry))), new Set(rarest));
  }
}
