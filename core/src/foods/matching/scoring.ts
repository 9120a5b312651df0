import { sumOf } from '../../numbers';
import type { Label } from './labels';
import type { QueryWord } from './query';

export interface Fit {
  /** About 1 where query and label say the same. */
  score: number;
  /** The essential words of the query that no label holds. */
  missing: QueryWord[];
  /** It lacks a word of the query, has one only by a far-fetched typo, or is found by a word in passing. */
  isGuess: boolean;
  /** `incidental` where the query only brushes a synonym, as "banana" does "banana muffin". */
  foundBy: 'name' | 'synonym' | 'incidental';
}

/** How much of the score depends on the label holding nothing but the query. */
const CLOSENESS_SHARE = 0.4;
const OTHER_LABEL_FACTOR = 0.7;
const SYNONYM_FACTOR = 0.94;
/** Synonyms are not shown, so "cor" should offer corn before the beer that "corona" finds. */
const UNSURE_SYNONYM_FACTOR = 0.75;
const SAME_HEAD_BONUS = 0.04;
const INCIDENTAL_CLOSENESS = 0.5;

interface LabelHit {
  label: Label;
  /** The share of the label that the query means. */
  closeness: number;
  /** How well the label holds each word of the query. */
  qualities: number[];
}

/** For each term that the query may mean, its quality for each word of the query. */
function qualitiesByTermOf(query: readonly QueryWord[]): Map<string, number[]> {
  const byTerm = new Map<string, number[]>();
  for (const { meanings } of query) {
    for (const term of meanings.keys())
      byTerm.set(
        term,
        query.map((word) => word.meanings.get(term) ?? 0),
      );
  }
  return byTerm;
}

function higherOf(a: readonly number[], b: readonly number[]): number[] {
  return a.map((value, i) => Math.max(value, b[i] ?? 0));
}

/**
 * Makes the function that scores an item's labels, name first, against a query. A label scores by how much of
 * the query it covers and by how little else it says, which puts the plain food before things made from it.
 */
export function createScorer(query: readonly QueryWord[]): (labels: readonly Label[]) => Fit {
  const totalWeight = sumOf(query, ({ weight }) => weight);
  const qualitiesByTerm = qualitiesByTermOf(query);
  const isFarFetched = query.some(({ isEssential, isDoubtful }) => isEssential && isDoubtful);
  const headMeanings = query.find(({ isHead }) => isHead)?.meanings;

  function hitOn(label: Label): LabelHit | undefined {
    let hit: LabelHit | undefined;
    for (let i = 0; i < label.terms.length; i++) {
      const qualities = qualitiesByTerm.get(label.terms[i] ?? '');
      if (!qualities) continue;
      const closeness = (hit?.closeness ?? 0) + (label.weights[i] ?? 0) / label.totalWeight;
      hit = { label, closeness, qualities: hit ? higherOf(hit.qualities, qualities) : qualities };
    }
    return hit;
  }

  function scoreOf({ label, closeness, qualities }: LabelHit, anywhere: readonly number[]): number {
    let covered = 0;
    for (let i = 0; i < query.length; i++) {
      covered += query[i]!.weight * Math.max(qualities[i]!, OTHER_LABEL_FACTOR * anywhere[i]!);
    }
    const headBonus = label.head !== undefined && headMeanings?.has(label.head) ? SAME_HEAD_BONUS : 0;
    return (covered / totalWeight) * (1 - CLOSENESS_SHARE * (1 - closeness) + headBonus);
  }

  return (labels) => {
    const hits: LabelHit[] = [];
    let anywhere: number[] = [];
    for (const label of labels) {
      const hit = hitOn(label);
      if (!hit) continue;
      anywhere = hits.length === 0 ? hit.qualities : higherOf(hit.qualities, anywhere);
      hits.push(hit);
    }
    const isNamed = hits[0]?.label === labels[0];
    const synonymFactor = isNamed || anywhere.includes(1) ? SYNONYM_FACTOR : UNSURE_SYNONYM_FACTOR;
    let score = 0;
    let isClose = false;
    for (const hit of hits) {
      score = Math.max(score, scoreOf(hit, anywhere) * (hit.label === labels[0] ? 1 : synonymFactor));
      isClose ||= hit.closeness >= INCIDENTAL_CLOSENESS;
    }
    const missing = query.filter((word, i) => word.isEssential && !anywhere[i]);
    return {
      score,
      missing,
      isGuess: missing.length > 0 || isFarFetched || !(isNamed || isClose),
      foundBy: isNamed ? 'name' : isClose ? 'synonym' : 'incidental',
    };
  };
}
