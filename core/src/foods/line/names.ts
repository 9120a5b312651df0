import { termOf } from '../matching/words';
import { flavouredNames } from './flavours';
import { namedBy, type Lexicon, type Meaning, type Name } from './lexicon';
import { fitOf, isNamePart, phraseOf } from './phrases';
import { isHeap, portionNamed } from './portions';
import { isAmount, isSeparator, tokensIn, type Token } from './tokens';

const MOST_WORDS = 8;
const NAME_COST = 1;
/** "Chicken and rice pudding" divides at the "and", not between two food words. */
const UNMARKED_END_COST = 0.3;
/** A loose fit costs more than two names, so it wins only where a word would be left over. */
const FIT_COSTS = { same: 0, close: 0.1, loose: 1.4, apart: Infinity };
/** "Fish and chips with gravy" is not fish, and chips with gravy. */
const COMMON_DISH_BONUS = 0.02;
const MINE_BONUS = 0.05;
const LEFT_OVER_COSTS: Partial<Record<Token['kind'], number>> = {
  food: 3,
  changer: 0.5,
  break: 0,
  link: 0,
  glue: 0,
};
const LEFT_OVER_COST = 0.2;
const LONE_WORD_COST = 0.15;

function bestFit(
  words: readonly Token[],
  meanings: readonly Meaning[],
): Pick<Name, 'meaning' | 'cost'> | undefined {
  const said = words.length === 1 ? '0' : phraseOf(words).shape;
  // "Egg, fried" and "pizza (pepperoni)" are one food however they are ordered.
  const nouns = words.filter((word) => word.kind === 'food' || (isAmount(word) && word.term !== 'whole'));
  const canBeList = nouns.length > 1 && !words.some(({ term }) => term === '(');
  let best: Pick<Name, 'meaning' | 'cost'> | undefined;
  for (const meaning of meanings) {
    if (meaning.shape === '') continue;
    const fit = fitOf(said, meaning.shape, meaning.isCommon ?? false);
    const cost = FIT_COSTS[fit === 'loose' && !canBeList ? 'close' : fit] - (meaning.isMine ? MINE_BONUS : 0);
    if (cost < (best?.cost ?? Infinity)) best = { meaning, cost };
  }
  return best;
}

/** The names in the lexicon that begin at a token. */
function namesAt(tokens: readonly Token[], from: number, lexicon: Lexicon): Name[] {
  const names: Name[] = [];
  const terms: string[] = [];
  let breaks = 0;
  for (let to = from + 1; to <= tokens.length && terms.length < MOST_WORDS && breaks <= 2; to++) {
    const last = tokens[to - 1]!;
    if (last.kind === 'break') breaks++;
    if (!isNamePart(last)) continue;
    terms.push(last.term);
    const meanings = lexicon.meaningsOf(terms.sort().join(' '));
    const fit = meanings.length > 0 && bestFit(tokens.slice(from, to), meanings);
    if (fit) names.push({ from, to, ...fit });
  }
  const next = tokens[from + 1];
  const joined =
    next && !isSeparator(next) && namedBy([termOf(tokens[from]!.spelling + next.spelling)], lexicon);
  if (joined) names.push({ from, to: from + 2, meaning: joined, cost: FIT_COSTS.close });
  return names;
}

/** In "2 sausages and chips" and "200 g chicken and rice" the amount is that of the first food, not of the dish. */
function hasAmountOfItsOwn({ from, meaning }: Name, tokens: readonly Token[]): boolean {
  const { food, shape, isCommon, isMine } = meaning;
  if (!food || !shape.includes('+') || isCommon || isMine || !food.portions.every(isHeap)) return false;
  let at = from - 1;
  while (['glue', 'size', 'describer'].includes(tokens[at]?.kind ?? '')) at--;
  const before = tokens[at];
  if (before?.kind === 'article') return tokens[at - 1]?.kind === 'number';
  if (before?.kind === 'measure')
    return !isHeap({ name: before.term }) && !portionNamed(food.portions, [before.term]);
  return before?.kind === 'unit' || (before?.kind === 'number' && Number(before.term) > 1);
}

/** "A pint" and "a McDonald's" name a food only where no other word does. */
function standsAlone({ from, to }: Name, tokens: readonly Token[]): boolean {
  const next = tokens[to];
  if (next?.kind === 'number' && tokens[to + 1]?.term === 'of') return false;
  if (!isSeparator(next) && !['aside', 'article', 'number'].includes(next!.kind)) return false;
  let at = from - 1;
  while (tokens[at] && (isAmount(tokens[at]!) || tokens[at]!.term === 'of')) at--;
  return tokens[from]!.kind === 'measure' || at < from - 1 || isSeparator(tokens[at]);
}

function costOf(name: Name, tokens: readonly Token[]): number {
  const [last, next] = [tokens[name.to - 1]!, tokens[name.to]];
  if (name.to - name.from === 1 && last.kind !== 'food')
    return standsAlone(name, tokens) ? name.cost + LONE_WORD_COST : Infinity;
  // None of the words of "full English" would be missed, so the name must be cheap. "Sunday lunch:" is a heading.
  if (!tokens.slice(name.from, name.to).some(({ kind }) => kind === 'food')) {
    return next?.term === ':' ? Infinity : name.cost + LEFT_OVER_COST;
  }
  // The slice in "cheese slice of toast" is the toast's.
  if (next?.term === 'of' && last.kind === 'measure') return Infinity;
  if (hasAmountOfItsOwn(name, tokens)) return Infinity;
  const isFamiliar = name.meaning.isCommon && name.meaning.shape.includes('+');
  return (
    NAME_COST +
    name.cost -
    (isFamiliar ? COMMON_DISH_BONUS : 0) +
    (next?.kind === 'food' ? UNMARKED_END_COST : 0)
  );
}

/** "Muffin, blueberry" would be a list, were it not a food's name letter for letter. */
function quotedName(tokens: readonly Token[], lexicon: Lexicon): Meaning | undefined {
  if (!tokens.some(({ kind }) => kind === 'break')) return undefined;
  const spelt = (words: readonly Token[]): string => words.map(({ spelling }) => spelling).join(' ');
  const meanings = lexicon.meaningsOf(phraseOf(tokens).key);
  return meanings.find(({ food }) => food && spelt(tokensIn(food.name)) === spelt(tokens));
}

/** The names in a line, in order: as few as account for as many of its words as can be. */
export function namesIn(tokens: readonly Token[], lexicon: Lexicon): Name[] {
  const exact = tokens.flatMap((token, from) => (isNamePart(token) ? namesAt(tokens, from, lexicon) : []));
  const quoted = quotedName(tokens, lexicon);
  if (quoted) return [{ from: 0, to: tokens.length, meaning: quoted, cost: 0 }];

  const endingAt: Name[][] = [];
  for (const name of [...exact, ...flavouredNames({ tokens, exact, lexicon })])
    (endingAt[name.to] ??= []).push(name);

  const readings = [{ cost: 0, names: [] as Name[] }];
  tokens.forEach(({ kind }, at) => {
    // Any word before "of" may be a measure: "a wedge of cheese".
    const leftOver =
      tokens[at + 1]?.term === 'of' ? LEFT_OVER_COST : (LEFT_OVER_COSTS[kind] ?? LEFT_OVER_COST);
    let best = { cost: readings[at]!.cost + leftOver, names: readings[at]!.names };
    for (const name of endingAt[at + 1] ?? []) {
      const before = readings[name.from]!;
      const cost = before.cost + costOf(name, tokens);
      if (cost < best.cost) best = { cost, names: [...before.names, name] };
    }
    readings.push(best);
  });
  return readings.at(-1)!.names;
}
