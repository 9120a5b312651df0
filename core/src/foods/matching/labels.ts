import { readPhrase, wordsIn, type PhraseWord } from './words';

/** A name or a synonym as terms. A term's weight is its share of the label, so the weights add up to 1. */
export interface Label {
  terms: string[];
  weights: number[];
  head: string | undefined;
}

const WEIGHTS: Record<PhraseWord['role'], number> = { head: 1.5, modifier: 1, side: 0.8, minor: 0.5 };
const QUALIFIER_WEIGHT = 0.15;

/** What follows a comma or a bracket only qualifies: "Apple, raw" is nearly all apple. */
export function labelOf(text: string, spellings: Set<string>): Label {
  const qualifierAt = text.search(/[,(]|$/);
  const main = readPhrase(wordsIn(text.slice(0, qualifierAt)));
  const qualifiers = readPhrase(wordsIn(text.slice(qualifierAt)));
  const weightByTerm = new Map<string, number>();
  for (const { term } of qualifiers) weightByTerm.set(term, QUALIFIER_WEIGHT);
  for (const { term, role } of main) weightByTerm.set(term, WEIGHTS[role]);
  for (const { spelling } of [...main, ...qualifiers]) spellings.add(spelling);
  const weights = [...weightByTerm.values()];
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return {
    terms: [...weightByTerm.keys()],
    weights: weights.map((weight) => weight / total),
    head: main.find(({ role }) => role === 'head')?.term,
  };
}
