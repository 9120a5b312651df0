import type { Label } from './labels';
import type { QueryWord } from './query';

export interface Fit {
  score: number;
  /** True when every essential word of the query was found. */
  isFull: boolean;
}

/** How much of the score depends on the label holding nothing but the query. */
const CLOSENESS_SHARE = 0.4;
const OTHER_LABEL_FACTOR = 0.7;
const SYNONYM_FACTOR = 0.94;
const SAME_HEAD_BONUS = 0.04;

/**
 * Makes the function that scores an item's labels against a query. A label scores by how much of the query
 * it covers, and by how little else it says, which puts the plain food before things made from it.
 */
export function createScorer(query: readonly QueryWord[]): (labels: readonly Label[]) => Fit {
  const totalWeight = query.reduce((sum, { weight }) => sum + weight, 0);
  const meantTerms = new Set(query.flatMap(({ meanings }) => [...meanings.keys()]));
  const headMeanings = query.find(({ isHead }) => isHead)?.meanings;

  function qualityIn({ terms }: Label, { meanings }: QueryWord): number {
    let best = 0;
    for (const term of terms) best = Math.max(best, meanings.get(term) ?? 0);
    return best;
  }

  function closenessOf({ terms, weights }: Label): number {
    let closeness = 0;
    for (let i = 0; i < terms.length; i++) if (meantTerms.has(terms[i] ?? '')) closeness += weights[i] ?? 0;
    return closeness;
  }

  return (labels) => {
    const anywhere = query.map((word) => labels.reduce((best, l) => Math.max(best, qualityIn(l, word)), 0));
    let score = 0;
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
    });
    return { score, isFull: query.every((word, i) => !word.isEssential || anywhere[i] !== 0) };
  };
}
