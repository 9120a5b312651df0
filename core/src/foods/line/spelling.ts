import { isWithinSlips, startingWith } from '../matching/sortedWords';
import { SPELLINGS, wordSet } from '../matching/wordLists';
import { termOf } from '../matching/words';
import { KIND_BY_TERM } from './grammar';
import { namedBy, type Lexicon } from './lexicon';
import { kindOf, tokenOf, type Token } from './tokens';

const SHORTEST_PART = 3;
const SHORTEST_TYPO = 4;
const LONGEST_WORD = 40;
/** A shorter word with a wrong letter may well be another word: "tapas" are not "tacos". */
const SURE_OF_ONE_SLIP = 6;
const SURE_OF_TWO_SLIPS = 8;
/** Past this many unknown words a line is no list of foods, and mending the rest would only hold up typing. */
const MOST_MENDED = 8;

const CIRCUMSTANCE_OPENERS = wordSet('after before at during while playing watching from');
const GRAMMAR_WORDS = [...KIND_BY_TERM.keys(), ...SPELLINGS.flat()]
  .filter((word) => word.length >= SHORTEST_TYPO && kindOf(word) !== 'aside')
  .sort();

function wordsFrom(prefix: string, lexicon: Lexicon): string[] {
  return startingWith(GRAMMAR_WORDS, prefix).concat(
    ...lexicon.wordLists.map((list) => startingWith(list, prefix)),
  );
}

/** A food's name before a mere word, and a common food before the rest. */
function likeliest(words: readonly string[], lexicon: Lexicon): string | undefined {
  const worths = words.map((word) => {
    const [meaning] = lexicon.meaningsOf(termOf(word));
    return meaning?.shape ? (meaning.isMine || meaning.isCommon ? 2 : 1) : 0;
  });
  return words[worths.findIndex((worth) => worth === Math.max(...worths))];
}

function lettersOf(word: string): string {
  return [...new Set(word)].sort().join('');
}

/** The known words that were typed without spaces: "chickenlettucehummus". */
function partsOf(spelling: string, lexicon: Lexicon): string[] | undefined {
  const partsFrom: (string[] | undefined)[] = [];
  partsFrom[spelling.length] = [];
  for (let end = spelling.length; end >= SHORTEST_PART; end--) {
    const rest = partsFrom[end];
    for (let start = 0; rest && start <= end - SHORTEST_PART; start++) {
      const part = spelling.slice(start, end);
      const isShorter = rest.length + 1 <= (partsFrom[start]?.length ?? Infinity);
      const term = termOf(part);
      if (isShorter && (lexicon.has(term) || ['link', 'describer'].includes(kindOf(term))))
        partsFrom[start] = [part, ...rest];
    }
  }
  return partsFrom[0];
}

function mended(token: Token, lexicon: Lexicon): Token[] {
  const { spelling, term } = token;
  const readAs = (word: string, isSure: boolean): Token[] => [
    { ...token, term: termOf(word), kind: kindOf(termOf(word)), isDoubtful: !isSure },
  ];
  const near = (sameLetters: number, slips: number): string[] =>
    wordsFrom(spelling.slice(0, sameLetters), lexicon).filter(
      (word) =>
        isWithinSlips(term, word, slips) || (term !== spelling && isWithinSlips(spelling, word, slips)),
    );

  const slips = spelling.length >= SHORTEST_TYPO ? near(1, 1) : [];
  const reordered = slips.find((word) =>
    [term, spelling].some((typed) => lettersOf(word) === lettersOf(typed)),
  );
  const slip = reordered ?? likeliest(slips, lexicon);
  if (slip && (reordered || Math.max(term.length, slip.length) >= SURE_OF_ONE_SLIP))
    return readAs(slip, true);

  let at = token.start;
  const parts = partsOf(spelling, lexicon)?.map((part) => tokenOf(part, at, (at += part.length)));
  // Short words turn up inside others by chance: "carpet", "hamper".
  const isChance =
    parts?.every((part) => part.spelling.length <= SHORTEST_TYPO) &&
    !namedBy(
      parts.map((part) => part.term),
      lexicon,
    );
  if (parts && !isChance) return [...parts.slice(0, -1), { ...parts.at(-1)!, end: token.end }];

  const guess = likeliest(wordsFrom(spelling, lexicon), lexicon) ?? slip;
  if (guess) return readAs(guess, false);
  const isLong = spelling.length >= SURE_OF_TWO_SLIPS;
  const far =
    spelling.length > SHORTEST_TYPO &&
    likeliest(near(spelling.length > SURE_OF_ONE_SLIP ? 2 : 3, 2), lexicon);
  return far && (isLong || namedBy([termOf(far)], lexicon))
    ? readAs(far, isLong && far.length >= SURE_OF_TWO_SLIPS)
    : [token];
}

/** "After the match" and "from Luigi's" say when and where. */
function isCircumstance(tokens: readonly Token[], at: number): boolean {
  const hasDeterminer = ['the', 'my'].includes(tokens[at - 1]?.term ?? '');
  return CIRCUMSTANCE_OPENERS.has(tokens[at - (hasDeterminer ? 2 : 1)]?.term ?? '');
}

/** Reads each unknown word as a typo, as words run together, or as the start of a word. */
export function withSpellingMended(tokens: readonly Token[], lexicon: Lexicon): Token[] {
  let tried = 0;
  return tokens.flatMap((token, i) => {
    const { kind, term, spelling } = token;
    if (kind !== 'food' || spelling.length < SHORTEST_PART || spelling.length > LONGEST_WORD) return token;
    const isKnown =
      lexicon.has(term) ||
      lexicon.has(termOf(spelling + (tokens[i + 1]?.spelling ?? ''))) ||
      lexicon.has(termOf((tokens[i - 1]?.spelling ?? '') + spelling));
    if (!isKnown && isCircumstance(tokens, i)) return { ...token, kind: 'aside' };
    return isKnown || ++tried > MOST_MENDED ? token : mended(token, lexicon);
  });
}
