import { readPhrase, wordsIn, type PhraseWord } from './words';

/** A name or a synonym as terms, each with its weight. */
export interface Label {
  terms: string[];
  weights: number[];
  totalWeight: number;
  head: string | undefined;
}

const WEIGHTS: Record<PhraseWord['role'], number> = { head: 1.5, modifier: 1, side: 0.8, minor: 0.5 };
const ALL_QUALIFIERS_WEIGHT = 0.15;

/**
 * What follows a comma or a bracket only qualifies: "Apple, raw" is nearly all apple.
 * The label's words are added to `termBySpelling`.
 */
export function labelOf(text: string, termBySpelling: Map<string, string>): Label {
  const qualifierAt = Math.min(`${text},`.indexOf(','), `${text}(`.indexOf('('));
  const main = readPhrase(wordsIn(text.slice(0, qualifierAt)));
  const qualifiers = qualifierAt < text.length ? readPhrase(wordsIn(text.slice(qualifierAt))) : [];
  const label: Label = { terms: [], weights: [], totalWeight: 0, head: undefined };
  main.concat(qualifiers).forEach(({ spelling, term, role }, i) => {
    const weight = i < main.length ? WEIGHTS[role] : ALL_QUALIFIERS_WEIGHT / qualifiers.length;
    label.terms.push(term);
    label.weights.push(weight);
    label.totalWeight += weight;
    if (role === 'head' && i < main.length) label.head = term;
    termBySpelling.set(spelling, term);
  });
  return label;
}
