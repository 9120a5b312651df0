import { folded, termOf } from '../matching/words';
import { FOOD_SPELLINGS, KIND_BY_TERM, MEAL_WORDS, SEASONINGS, WORD_PAIRS, type WordKind } from './grammar';
import { joinedNumber, numberIn } from './numberWords';

/** A word of a line, or a few that are read as one, with its place in the text. */
export interface Token {
  start: number;
  end: number;
  spelling: string;
  term: string;
  kind: WordKind;
  /** Its term is a far-fetched reading of its spelling. */
  isDoubtful?: boolean;
}

const LETTER = String.raw`a-zA-ZÀ-ÖØ-öø-\u1fff\u3040-\udfff`;
// Escaped, since one raw character past Latin-1 makes a browser hold the whole bundle at twice the size.
const WORD = new RegExp(
  String.raw`[${LETTER}][${LETTER}'\u2019]*|\d+(?:[:.]\d\d)? ?[ap]m\b|\d+:\d\d|(?:\d+(?:[.,/]\d+)?|\B\.\d+)(?: ?%)?|[¼-¾\u2150-\u215e&+×,;:.!?()/\n\u2022]| [-\u2013] `,
  'g',
);
const BREAKS = ',;:.!?()/\n• -  – ';
const LARGE_INCHES = 12;

export function kindOf(term: string): WordKind {
  return KIND_BY_TERM.get(term) ?? (term.startsWith('_') || term.endsWith('%') ? 'describer' : 'food');
}

export function tokenOf(spelling: string, start: number, end: number): Token {
  if (BREAKS.includes(spelling)) return { start, end, spelling, term: spelling, kind: 'break' };
  const value = numberIn(spelling);
  if (value !== undefined) return { start, end, spelling, term: String(value), kind: 'number' };
  // Two chocolates are not two bars.
  const term = spelling === 'chocolates' ? spelling : termOf(spelling);
  if (FOOD_SPELLINGS.has(spelling)) return { start, end, spelling, term, kind: 'food' };
  const isClockTime = spelling < 'A' && /\d[:ap]/.test(spelling);
  return { start, end, spelling, term, kind: isClockTime ? 'aside' : kindOf(term) };
}

function numberFromBoth(first: Token, second: Token): string | undefined {
  const [a, b] = [Number(first.term), Number(second.term)];
  if (first.spelling.endsWith('.')) return first.spelling + second.term;
  if (/^(third|quarter|hal)/.test(second.spelling)) return String(a * b);
  return second.spelling === '100' ? undefined : joinedNumber(a, b)?.toString();
}

/** The one word that two stand for, if they do. */
function wordFromBoth(first: Token, second: Token): string | undefined {
  const isWord = second.kind === 'food' || second.kind === 'describer';
  if (first.term === 'no' || first.term === 'without' || first.term === 'ohne') {
    if (second.term === 'added') return 'no';
    return isWord ? `_${second.term}` : undefined;
  }
  if (first.term.startsWith('_') && second.term === 'or') return 'no';
  if (second.term === 'free' && /^(sugar|fat|alcohol|gluten|dairy|lactose|meat|caffeine)$/.test(first.term))
    return `_${first.term}`;
  if (first.term === 'w' && second.term === '/') return 'with';
  if (first.term === 'for' && MEAL_WORDS.has(second.term)) return 'for';
  if (first.term === 'at' && second.kind === 'number') return 'at';
  if (first.spelling === 'half' && second.term === 'fat') return 'light';
  if (first.kind !== 'number') return WORD_PAIRS.get(`${first.term} ${second.term}`);
  if (second.term === 'point') return `${first.term}.`;
  if (second.term === 'percent') return `${first.term}%`;
  if (second.term === 'inch') return Number(first.term) >= LARGE_INCHES ? 'large' : 'whole';
  return second.kind === 'number' ? numberFromBoth(first, second) : undefined;
}

/** "Two and a half" and "a hundred and fifty" are one number; so is the end of "a pint and a half". */
function joinAcrossAnd(tokens: Token[]): void {
  const last = tokens.at(-1)!;
  const andAt = tokens.length - (tokens.at(-2)?.kind === 'article' ? 3 : 2);
  const [before, and] = [tokens[andAt - 1], tokens[andAt]];
  if (!before || (and?.term !== 'and' && and?.term !== '&')) return;
  const value = Number(last.term);
  if (before.kind === 'number') {
    const sum = joinedNumber(Number(before.term), value);
    if (sum) tokens.splice(andAt - 1, Infinity, tokenOf(String(sum), before.start, last.end));
  } else if (value < 1 && tokens.at(-2) !== and && tokens[andAt - 2]?.kind === 'article') {
    const isMeasured = before.kind === 'measure' || before.kind === 'unit' || before.term === 'hour';
    if (isMeasured) tokens.splice(andAt, Infinity, tokenOf(String(1 + value), and.start, last.end));
  }
}

export function tokensIn(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const spelling = match[0] === '×' ? 'x' : folded(match[0]).replace(' ', '');
    const token = tokenOf(spelling, match.index, WORD.lastIndex);
    const previous = tokens[tokens.length - 1];
    const both = previous && wordFromBoth(previous, token);
    if (both) tokens[tokens.length - 1] = tokenOf(both, previous.start, token.end);
    else tokens.push(token);
    if (token.kind === 'food' && previous && SEASONINGS.has(previous.spelling)) previous.kind = 'describer';
    if (token.kind === 'number') joinAcrossAnd(tokens);
  }
  return tokens;
}

export function isSeparator(token: Token | undefined): boolean {
  return !token || token.kind === 'break' || token.kind === 'link';
}

export function isAmount({ kind }: Token): boolean {
  return kind === 'article' || kind === 'number' || kind === 'unit' || kind === 'measure' || kind === 'size';
}

export function isPlural({ spelling, term }: Token): boolean {
  return spelling.endsWith('s') && !term.endsWith('s');
}
