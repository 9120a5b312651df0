import { SIDE_OPENERS, wordSet } from '../matching/wordLists';
import { termsIn } from '../matching/words';
import { FILLED_BREADS } from './dishKinds';
import { SOURCES } from './grammar';
import type { Meaning, Name } from './lexicon';
import { portionNamed } from './portions';
import { isAmount, isPlural, isSeparator, type Token } from './tokens';

/** The words of a line that are about one food. */
export interface Item {
  tokens: Token[];
  /** Those of them that name it. */
  name: Token[];
  meaning?: Meaning;
  isGuess?: boolean;
  /** The link or break before it. */
  opener?: Token;
}

/** These describe a food beside them, and alone they are a meal. */
const MEALS = wordSet('chinese indian thai italian takeaway barbecue roast meal');

const isFood = ({ kind }: Token): boolean => kind === 'food';
const isFigure = ({ kind }: Token): boolean => kind === 'number' || kind === 'unit';
const holdsFood = ({ meaning, tokens }: Item): boolean => meaning !== undefined || tokens.some(isFood);

function opensMeal([first, ...rest]: readonly Token[]): boolean {
  return first?.kind === 'article' && rest.some(({ term }) => MEALS.has(term) || SOURCES.has(term));
}

/** Each name and each word outside one as an item, in runs that end at a link or a break. */
function runsOf(tokens: readonly Token[], names: readonly Name[]): Item[][] {
  const nameAt = new Map(names.map((name) => [name.from, name]));
  const runs: Item[][] = [];
  for (let at = 0; at < tokens.length;) {
    const name = nameAt.get(at);
    const words = tokens.slice(at, name?.to ?? at + 1);
    if (!isSeparator(words[0])) {
      const opens = isSeparator(tokens[at - 1]);
      if (opens) runs.push([]);
      const opener = opens ? tokens[at - 1] : undefined;
      runs.at(-1)!.push({
        tokens: words,
        name: name ? [...words] : [],
        meaning: name?.meaning,
        isGuess: name?.isGuess,
        opener,
      });
    }
    at += words.length;
  }
  return runs;
}

function append(item: Item, more: Item): void {
  item.tokens.push(...(more.opener ? [more.opener] : []), ...more.tokens);
  item.name.push(...more.name);
  item.meaning ??= more.meaning;
  item.isGuess ||= more.isGuess;
}

/** Divides a run without punctuation, as dictation gives it. A word between two foods goes with the second. */
function itemsInRun(run: readonly Item[]): Item[] {
  const words = run.map(({ tokens }) => tokens[0]!);
  const foods = run.map(holdsFood);
  const lastFood = foods.lastIndexOf(true);
  // "Chicken 200 g rice 150 g"
  const figuresFollow =
    words.slice(lastFood + 1).some(isFigure) && !words.slice(0, foods.indexOf(true)).some(isAmount);

  function belongsTo(item: Item, at: number): boolean {
    const [before, word, next] = [words[at - 1]!, words[at]!, words[at + 1]];
    // "Two beers a chinese"
    if (at > lastFood && holdsFood(item) && before.kind !== 'aside' && opensMeal(words.slice(at)))
      return false;
    if (at > lastFood || !holdsFood(item)) return true;
    if (run[at]!.meaning) return !item.meaning;
    if (word.kind === 'aside' || (figuresFollow && isFigure(word))) return true;
    if (word.kind === 'number') return before.term === 'x';
    if (!item.meaning) return word.kind !== 'article';
    if (word.term.startsWith('_') || word.term === 'zero' || word.term === 'free') return true;
    // "Beef carpaccio" is one dish that the table lacks, not beef and something else.
    const isIngredient = item.meaning.group === 'protein' && !isPlural(before);
    if (isIngredient && isFood(word) && !run.slice(at).some(({ meaning }) => meaning)) return true;
    const isPortion = word.kind !== 'size' && portionNamed(item.meaning.food?.portions ?? [], [word.term]);
    return Boolean(isPortion) && next?.term !== 'of';
  }

  const items: Item[] = [];
  run.forEach((part, at) => {
    const current = items.at(-1);
    if (current && belongsTo(current, at)) append(current, part);
    else items.push(part);
  });
  return items;
}

/** A second name for the food before it: "penne pasta", "Magnum ice cream", "ham sandwich on rye". */
function saysAgain(item: Item, previous: Item): boolean {
  const food = previous.meaning?.food;
  if (!food || !item.meaning) return false;
  if (item.opener) {
    const isItsBread = ['on', 'in'].includes(item.opener.term) && item.meaning.group === 'bread';
    return (
      isItsBread && termsIn(food.name).some((term) => FILLED_BREADS.has(term) || term.endsWith('burger'))
    );
  }
  if (item.tokens[0] !== item.name[0]) return false;
  const head = termsIn(food.name.split(',')[0]!).at(-1);
  const said = item.name.map(({ term }) => term);
  if (said.some((term) => previous.name.some((word) => word.term === term))) return false;
  if (item.meaning.food?.id === food.id) return true;
  return said.length === 1
    ? said[0] === head || portionNamed(food.portions.slice(0, 1), said) !== undefined
    : food.name.toLowerCase().startsWith(said.join(' '));
}

/** Words between separators that name no food of their own: "for lunch", "(330 ml)", "with no sugar". */
function isRemark(item: Item, next: Item | undefined): boolean {
  if (holdsFood(item) || (opensMeal(item.tokens) && item.opener?.term !== 'in')) return false;
  if (item.opener && item.opener.term !== '(' && item.tokens.some(({ term }) => MEALS.has(term)))
    return false;
  const link = item.opener ?? next?.opener;
  if (link?.kind !== 'link' || link.term === 'on' || link.term === 'in') return true;
  return item.tokens.every(({ kind, term }) => kind === 'aside' || kind === 'glue' || term.startsWith('_'));
}

/** The potatoes of "potatoes, butter on the potatoes" are eaten once. */
function refersBack({ opener, tokens, meaning }: Item, earlier: readonly Item[]): boolean {
  if (!meaning || !SIDE_OPENERS.has(opener?.term ?? '') || tokens.some(isAmount)) return false;
  const isAddedAgain = meaning.group === 'topping' || portionNamed(meaning.food?.portions ?? [], ['splash']);
  const previous = earlier.at(-1)?.meaning;
  return (
    !isAddedAgain &&
    previous?.group === 'topping' &&
    earlier.some((item) => item.meaning?.food === meaning.food)
  );
}

/** "Cider, 2 pints" names no beer. */
function isMeasureOf(previous: Item, item: Item): boolean {
  const isBareMeasure =
    item.name.length === 1 && item.name[0]!.kind === 'measure' && item.opener?.kind !== 'link';
  return isBareMeasure && previous.meaning?.group === 'drink' && !previous.tokens.some(isAmount);
}

/** Gives every word of a line to one of its foods. Words that are about none make an item without a meaning. */
export function itemsIn(tokens: readonly Token[], names: readonly Name[]): Item[] {
  const parts = runsOf(tokens, names).flatMap(itemsInRun);
  const items: Item[] = [];
  parts.forEach((item, at) => {
    const [previous, next] = [items.at(-1), parts[at + 1]];
    const isAside = isRemark(item, next);
    const isSecondAmount =
      item.tokens.some(isAmount) &&
      previous?.tokens.some(isAmount) &&
      !item.tokens.some(({ kind }) => kind === 'unit');
    if (previous && (saysAgain(item, previous) || refersBack(item, items))) append(previous, item);
    else if (previous && ((isAside && !isSecondAmount) || isMeasureOf(previous, item)))
      append(previous, { ...item, name: [] });
    else if (isAside && next && !previous) next.tokens.unshift(...item.tokens);
    else items.push(item);
  });
  return items;
}
