import { wordSet } from '../matching/wordLists';
import { FILLED_BREADS, KINDS_BY_DISH, type DishKind } from './dishKinds';
import { namedBy, type Lexicon, type Meaning, type Name } from './lexicon';
import { isPlural, type Token } from './tokens';

/** These may also come before their filling: "a sandwich with ham". */
const LEADING_DISHES = wordSet('sandwich toasty panini pizza omelette sushi burrito quesadilla taco');
/** Before a name that is whole, these are a food of their own: "banana orange juice", "apple protein bar". */
const HAND_FRUIT = wordSet('apple banana orange pear');
const ANDS = wordSet('and & n');
const WITHS = wordSet('with w mit');
const MOST_FLAVOUR_WORDS = 4;
/** Dearer than a name that the table has, and cheaper than two. */
const COST = 0.35;
const GUESS_COST = 0.9;

interface Line {
  tokens: readonly Token[];
  /** The names in it that the lexicon has. */
  exact: readonly Name[];
  lexicon: Lexicon;
}

/** The table's dish with two of the flavours, or else with one. The first named is the main one. */
function nearestDish(dish: string, flavours: readonly string[], lexicon: Lexicon): Meaning | undefined {
  for (const [i, first] of flavours.entries()) {
    for (const others of [...flavours.slice(i + 1).map((second) => [second]), []]) {
      const meaning = namedBy([...dish.split(' '), first, ...others], lexicon);
      // "Cream salad" is not salad cream.
      if (meaning && meaning.group !== 'topping') return meaning;
    }
  }
  return undefined;
}

function isFlavour(at: number, { groups, words }: DishKind, { tokens, exact }: Line): boolean {
  if (tokens[at]?.kind !== 'food') return false;
  if (words.has(tokens[at].term)) return true;
  return exact.some(
    ({ from, to, cost, meaning }) => from <= at && at < to && cost < COST && groups?.includes(meaning.group!),
  );
}

function flavouredDish(
  dish: string,
  flavours: readonly string[],
  kind: DishKind,
  lexicon: Lexicon,
): Omit<Name, 'from' | 'to'> | undefined {
  const { plain = dish, ifUnlisted } = kind;
  const listed = nearestDish(dish, flavours, lexicon) ?? nearestDish(plain, flavours, lexicon);
  const meaning = listed ?? (ifUnlisted === 'apart' ? undefined : namedBy(plain.split(' '), lexicon));
  const isGuess = !listed && ifUnlisted === 'guess';
  return meaning && { meaning, cost: isGuess ? GUESS_COST : COST, isGuess };
}

function namesEndingIn(dish: string, at: number, kind: DishKind, line: Line): Name[] {
  const to = at + dish.split(' ').length;
  const isWholeFrom = (from: number): boolean =>
    to - from > 1 && line.exact.some((name) => name.from === from && name.to === to);
  const names: Name[] = [];
  const flavours: string[] = [];
  let hasAnd = false;
  for (let from = at - 1; from >= 0 && flavours.length < MOST_FLAVOUR_WORDS; from--) {
    const token = line.tokens[from]!;
    if (HAND_FRUIT.has(token.term) && !kind.takesAnd && isWholeFrom(from + 1)) break;
    // A flavour is singular: "strawberries yoghurt" is a list.
    if (isFlavour(from, kind, line) && (!isPlural(token) || isWholeFrom(from))) {
      flavours.unshift(token.term);
      const found = !isPlural(token) && flavouredDish(dish, flavours, kind, line.lexicon);
      if (found) names.push({ from, to, ...found });
    } else if (flavours.length === 0) {
      if (token.term !== 'fillet' && !(token.kind === 'describer' && FILLED_BREADS.has(dish))) break;
    } else if (kind.takesAnd && !hasAnd && ANDS.has(token.term)) hasAnd = true;
    else if (token.kind !== 'describer' && !(token.term === ',' && hasAnd && FILLED_BREADS.has(dish))) break;
  }
  return names;
}

function namesStartingWith({ from, to }: Name, line: Line): Name[] {
  const { tokens, lexicon } = line;
  const dish = tokens[from]!.term;
  const hasWith = WITHS.has(tokens[to]?.term ?? '');
  const names: Name[] = [];
  const flavours: string[] = [];
  for (let at = hasWith ? to + 1 : to; flavours.length < MOST_FLAVOUR_WORDS; at++) {
    if (hasWith && ANDS.has(tokens[at]?.term ?? '')) continue;
    if (!isFlavour(at, KINDS_BY_DISH.get(dish)![0]!, line)) break;
    flavours.push(tokens[at]!.term);
    const meaning = nearestDish(dish, flavours, lexicon);
    if (meaning) names.push({ from, to: at + 1, meaning, cost: GUESS_COST, isGuess: !hasWith });
  }
  return names;
}

/** Names that the table lacks, made of a dish and its fillings or flavours: "ham and tomato roll". */
export function flavouredNames(line: Line): Name[] {
  const { tokens, exact } = line;
  const names: Name[] = [];
  tokens.forEach(({ term }, at) => {
    for (const dish of [term, `${term} ${tokens[at + 1]?.term}`]) {
      KINDS_BY_DISH.get(dish)?.forEach((kind) => names.push(...namesEndingIn(dish, at, kind, line)));
    }
  });
  const leading = exact.filter(
    ({ from }) => LEADING_DISHES.has(tokens[from]!.term) && !names.some(({ to }) => to === from + 1),
  );
  return names.concat(leading.flatMap((name) => namesStartingWith(name, line)));
}
