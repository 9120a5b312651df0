import { sumOf } from '../../numbers';
import { readPhrase, wordsIn, type PhraseWord } from './words';

/** A name or a synonym as terms. A term's weight is its share of the label, so the weights add up to 1. */
export interface Label {
  terms: string[];
  weights: number[];
  head: string | undefined;
}

const WEIGHTS: Record<PhraseWord['role'], number> = { head: 1.5, modifier: 1, side: 0.8, minor: 0.5 };
const ALL_QUALIFIERS_WEIGHT = 0.15;

/**
 * What follows a comma or a bracket only qualifies: "Apple, raw" is nearly all apple.
 * The label's words are added to `termBySpelling`.
 */
export function labelOf(text: string, termBySpelling: Map<string, string>): Label {
  const qualifierAt = text.search(/[,(]|$/);
  const main = readPhrase(wordsIn(text.slice(0, qualifierAt)));
  const qualifiers = qualifierAt < text.length ? readPhrase(wordsIn(text.slice(qualifierAt))) : [];
  const qualifierWeight = ALL_QUALIFIERS_WEIGHT / qualifiers.length;
  const words = main.concat(qualifiers);
  const weights = words.map(({ role }, i) => (i < main.length ? WEIGHTS[role] : qualifierWeight));
  const total = sumOf(weights, (weight) => weight);
  for (const { spelling, term } of words) termBySpelling.set(spelling, term);
  return {
    terms: words.map(({ term }) => term),
    weights: weights.map((weight) => weight / total),
    head: main.find(({ role }) => role === 'head')?.term,
  };
}
