import { LIMITS } from '../../limits';
import { roundHalfUp } from '../../numbers';
import type { Food } from '../../records';
import { amountOf, saidAmountOf, weight, type Amount, type SaidAmount } from './amounts';
import { foodChoice, kcalChoice } from './choices';
import { MEAL_WORDS } from './grammar';
import { itemsIn, type Item } from './items';
import { withLeftOversRead } from './leftOvers';
import { namesIn } from './names';
import { lexiconOf } from './pantry';
import { isPiece, portionNamed } from './portions';
import { withSpellingMended } from './spelling';
import { isAmount, isSeparator, tokenOf, tokensIn, type Token } from './tokens';
import type { FoodChoice, LineRow, Pantry } from './types';

const MILK_ON_CEREAL_GRAMS = 150;
const GARNISHES = ['f_lemon', 'f_lime'];
const MOST_ROWS_OF_A_DRINK = 4;

export function readItems(line: string, pantry: Pantry): Item[] {
  const lexicon = lexiconOf(pantry);
  const tokens = withSpellingMended(tokensIn(line), lexicon);
  return itemsIn(tokens, namesIn(tokens, lexicon)).map((item) => withLeftOversRead(item, lexicon));
}

function textOf(tokens: readonly Token[], line: string): string {
  return line.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
}

/** The words that say what it is and in what measure, but not how many or when. */
function tellingWords({ tokens, name }: Item): Token[] {
  return tokens.filter(
    (token) =>
      name.includes(token) ||
      !(
        isSeparator(token) ||
        MEAL_WORDS.has(token.term) ||
        ['aside', 'glue', 'article', 'number', 'unit'].includes(token.kind)
      ),
  );
}

function keyOf(item: Item): string {
  const words = tellingWords(item).filter(({ kind }) => kind !== 'glue');
  if (!item.meaning && words.every(isAmount)) return '';
  return words.map(({ spelling }) => tokenOf(spelling, 0, 0).term.replace('_', 'no ')).join(' ');
}

/** What comes with another food takes its amount from it: milk in a tea, butter on two crumpets. */
function besideHost(item: Item, food: Food, host: Item | undefined): SaidAmount {
  const said = saidAmountOf(item);
  const group = host?.meaning?.group;
  if (!host || !group) return said;
  const hosts = Math.ceil(saidAmountOf(host).count ?? 1);
  const isLinked = item.opener?.kind === 'link';
  if (group === 'drink' && food.portions[0]?.name === 'teaspoon')
    return { ...said, count: (said.count ?? 1) * hosts };
  if (item.tokens.some((token) => isAmount(token) && !item.name.includes(token))) return said;
  if (portionNamed(food.portions, ['splash'])) {
    if (group === 'cereal') return { ...said, grams: MILK_ON_CEREAL_GRAMS };
    if (group === 'drink' && item.opener?.kind !== 'break')
      return { ...said, measure: 'splash', count: hosts };
  }
  if (group === 'drink' && isLinked && GARNISHES.includes(food.id)) return { ...said, measure: 'wedge' };
  const isSpread = group === 'bread' && isLinked && item.meaning?.group === 'topping';
  return isSpread && hosts > 1 ? { ...said, grams: food.portions[0]?.grams, count: hosts } : said;
}

function amountIn(item: Item, food: Food, host: Item | undefined, pantry: Pantry): Amount {
  const said = besideHost(item, food, host);
  const remembered = item.meaning?.helping?.grams;
  const isCountOnly = said.grams === undefined && !said.measure && !said.size;
  const amount = amountOf(said, food, pantry.usualGrams?.get(food.id));
  if (!remembered || !isCountOnly || amount.grams === said.count) return amount;
  // "Egg" may have been corrected to three, and "1 egg" is still one.
  const isCounted = said.count !== undefined || said.hasArticle;
  const isSeveral =
    amount.portion &&
    isPiece(amount.portion) &&
    remembered % amount.portion.grams === 0 &&
    !weight(remembered, food.portions).portion;
  return isCounted && isSeveral ? amount : weight(remembered * (said.count ?? 1), food.portions);
}

function rowOf(text: string, item: Item, choice: FoodChoice | null): LineRow {
  const status = !choice ? 'unmatched' : choice.amountProblem ? 'amount' : choice.isGuess ? 'guess' : 'sure';
  return { text, key: keyOf(item), status, choice };
}

/** Five pints are more than one entry holds, so they are read as "3 pints" and "2 pints". */
function inRounds(item: Item, line: string): string[] {
  const [number, ...others] = item.tokens.filter(
    (token) => token.kind === 'number' && !item.name.includes(token),
  );
  const { food, group } = item.meaning ?? {};
  if (!number || others.length > 0 || !food || group !== 'drink') return [];
  const { grams } = amountOf(saidAmountOf(item), food);
  const total = Number(number.term);
  const most = Math.floor((total * LIMITS.grams.max) / grams);
  const length = Math.ceil(total / most);
  if (!(length > 1 && length <= MOST_ROWS_OF_A_DRINK)) return [];
  const [before, after] = [
    line.slice(item.tokens[0]!.start, number.start),
    line.slice(number.end, item.tokens.at(-1)!.end),
  ];
  return Array.from({ length }, (_, i) => before + roundHalfUp(Math.min(most, total - i * most), 2) + after);
}

/** An item's food at its amount. The `host` is the food that it comes with. */
export function choiceOf(item: Item, line: string, pantry: Pantry, host?: Item): FoodChoice | null {
  const { food, helping } = item.meaning ?? {};
  const { kcal, count = 1 } = saidAmountOf(item);
  if (kcal !== undefined)
    return kcalChoice(textOf(tellingWords(item), line) || textOf(item.tokens, line), kcal);
  if (food) return foodChoice(food, amountIn(item, food, host, pantry), item.isGuess ?? false);
  return helping ? kcalChoice(helping.foodName, helping.kcal * count) : null;
}

export function rowsOf(items: readonly Item[], line: string, pantry: Pantry): LineRow[] {
  let host: Item | undefined;
  return items.flatMap((item) => {
    const choice = choiceOf(item, line, pantry, host);
    if (item.meaning?.group !== 'topping' && choice?.portion?.name !== 'splash') host = item;
    const rounds = choice?.amountProblem ? inRounds(item, line) : [];
    return rounds.length > 0
      ? rounds.flatMap((round) => rowsOf(readItems(round, pantry), round, pantry))
      : rowOf(textOf(item.tokens, line), item, choice);
  });
}
