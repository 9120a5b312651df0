import {
  DESCRIBING_WORDS,
  FILLER,
  JOINERS,
  MEASURE_WORDS,
  NUMBER_WORDS,
  SIDE_OPENERS,
  SIZE_WORDS,
  SPELLINGS,
  UNIT_GRAMS,
} from './wordLists';

const USUAL_TERMS = new Map(
  SPELLINGS.flatMap(([usual = '', ...rest]) => rest.map((word) => [singular(word), singular(usual)])),
);

const NEGATIONS = ['free', 'no ', 'no-', 'without', 'ohne'];

const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ł: 'l', ø: 'o', ı: 'i' };

const MINOR_TERMS = new Set(
  [...SIZE_WORDS, ...MEASURE_WORDS, ...NUMBER_WORDS.keys(), ...UNIT_GRAMS.keys(), ...DESCRIBING_WORDS].map(
    termOf,
  ),
);

/** Lower case, without accents and apostrophes. */
export function folded(text: string): string {
  const lower = text.toLowerCase();
  if (/^[a-z \d,-]*$/.test(lower)) return lower;
  return lower.normalize('NFD').replace(/[\u0300-\u036f'’`ßłøı]/g, (letter) => PLAIN_LETTERS[letter] ?? '');
}

/** "No sugar", "without sugar" and "sugar-free" become the one word `_sugar`, which never finds sugar. */
export function wordsIn(text: string): string[] {
  const plain = folded(text);
  // Patterns are slow without a JIT, and most names are only letters.
  const mayNegate = NEGATIONS.some((word) => plain.includes(word));
  if (!mayNegate && /^[a-z ]*$/.test(plain)) return plain.split(' ').filter(Boolean);
  const negated = plain
    .replace(/\b([a-z]{3,})[ -]?free\b(?![ -]range)/g, '_$1')
    .replace(/\b(?:no|without|ohne)[ -]+(?:added )?(?=[a-z])/g, '_');
  return negated.match(/\d+|_?[a-z\u0370-\u1fff\u3040-\ud7ff]+/g) ?? [];
}

/** Singular and plural give the same result, which need not be a word: "cookies" and "cookie" give "cooky". */
function singular(word: string): string {
  const ending = word.slice(-2);
  if (ending === 'ie' && word.length > 4) return `${word.slice(0, -2)}y`;
  if (word.length < 4 || ending[1] !== 's' || ending === 'ss' || ending === 'us') return word;
  if (ending !== 'es') return word.slice(0, -1);
  if (word.length > 4 && word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(o|ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}

/** The form under which a word is indexed and looked up. */
export function termOf(word: string): string {
  const one = singular(word);
  return USUAL_TERMS.get(one) ?? one;
}

export function termsIn(text: string): string[] {
  return wordsIn(text).map(termOf);
}

/** Amounts, negations and describing words. */
export function isMinor(term: string): boolean {
  return MINOR_TERMS.has(term) || /^[\d_]/.test(term);
}

export interface PhraseWord {
  spelling: string;
  term: string;
  /** `head` is the thing itself ("pie" in "apple pie with cream"), `side` what comes with it. */
  role: 'head' | 'modifier' | 'side' | 'minor';
}

/** Gives each word its role, and drops the filler. */
export function readPhrase(words: readonly string[]): PhraseWord[] {
  const phrase: PhraseWord[] = [];
  const mainWords: PhraseWord[] = [];
  let joinedAt = 0;
  let isSide = false;
  for (const spelling of words) {
    if (SIDE_OPENERS.has(spelling)) isSide = mainWords.length > 0;
    else if (JOINERS.has(spelling)) joinedAt ||= mainWords.length;
    else if (!FILLER.has(spelling)) {
      const term = termOf(spelling);
      const role = isMinor(term) ? 'minor' : isSide ? 'side' : 'modifier';
      const word: PhraseWord = { spelling, term, role };
      if (role === 'modifier') mainWords.push(word);
      phrase.push(word);
    }
  }
  // "Cheese and onion pie" is a pie, but "mash and gravy" is mash.
  const isPair = joinedAt > 0 && joinedAt === mainWords.length - 1;
  const head = mainWords[(isPair ? joinedAt : mainWords.length) - 1];
  if (head) head.role = 'head';
  return phrase;
}
