import { sumOf } from '../../numbers';
import type { Label } from './labels';
import type { QueryWord } from './query';

export interface Fit {
  /** About 1 where query and label say the same. */
  score: number;
  /** The essential words of the query that no label holds. */
  missing: QueryWord[];
  /** True where the query only brushes a synonym, as "banana" does "banana muffin". */
  isIncidental: boolean;
}

/** How much of the score depends on the label holding nothing but the query. */
const CLOSENESS_SHARE = 0.4;
const OTHER_LABEL_FACTOR = 0.7;
const SYNONYM_FACTOR = 0.94;
const SAME_HEAD_BONUS = 0.04;
const INCIDENTAL_CLOSENESS = 0.5;

function qualityIn({ terms }: Label, { meanings }: QueryWord): number {
  let best = 0;
  for (const term of terms) best = Math.max(best, meanings.get(term) ?? 0);
  return best;
}

/**
 * Makes the function that scores an item's labels, name first, against a query. A label scores by how much of
 * the query it covers and by how little else it says, which puts the plain food before things made from it.
 */
export function createScorer(query: readonly QueryWord[]): (labels: readonly Label[]) => Fit {
  const totalWeight = sumOf(query, ({ weight }) => weight);
  const meantTerms = new Set<string>();
  for (const { meanings } of query) for (const term of meanings.keys()) meantTerms.add(term);
  const headMeanings = query.find(({ isHead }) => isHead)?.meanings;

  function closenessOf({ terms, weights }: Label): number {
    return terms.reduce((sum, term, i) => (meantTerms.has(term) ? sum + (weights[i] ?? 0) : sum), 0);
  }

  return (labels) => {
    const anywhere = query.map((word) => labels.reduce((best, l) => Math.max(best, qualityIn(l, word)), 0));
    let score = 0;
    let isIncidental = true;
    labels.forEach((label, position) => {
      const closeness = closenessOf(label);
      if (closeness === 0) return;
      const covered = query.reduce(
        (sum, word, i) =>
          sum + word.weight * Math.max(qualityIn(label, word), OTHER_LABEL_FACTOR * (anywhere[i] ?? 0)),
        0,
      );
      const headBonus = label.head !== undefined && headMeanings?.has(label.head) ? SAME_HEAD_BONUS : 0;
      const shape = 1 - CLOSENESS_SHARE * (1 - closeness) + headBonus;
      score = Math.max(score, (covered / totalWeight) * shape * (position === 0 ? 1 : SYNONYM_FACTOR));
      if (position === 0 || closeness >= INCIDENTAL_CLOSENESS) isIncidental = false;
    });
    return { score, isIncidental, missing: query.filter((word, i) => word.isEssential && anywhere[i] === 0) };
  };
}
