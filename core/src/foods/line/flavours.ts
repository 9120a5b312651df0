import { wordSet } from '../matching/wordLists';
import { termsIn } from '../matching/words';
import type { FoodGroup } from '../rows';
import { namedBy, type Lexicon, type Meaning } from './lexicon';
import type { Name } from './names';
import { isPlural, type Token } from './tokens';

/** Dishes that are named after what is in them, in more ways than a table can list. */
interface DishKind {
  dishes: ReadonlySet<string>;
  groups: readonly FoodGroup[];
  /** Further words that can be its flavour. */
  words: ReadonlySet<string>;
  /** "Ham and tomato sandwich" is one thing, but "banana and orange juice" are two. */
  takesAnd?: boolean;
  /** The flavour hardly changes its energy, so the plain dish is no guess. */
  isAlike?: boolean;
  /** The name of the plain dish, where it is not the word itself. */
  plain?: string;
}

const CURRIES = 'curry korma masala madras balti bhuna jalfrezi vindaloo dhansak dopiaza rogan-josh';
const GRAINS = 'oat buckwheat spelt rye bran protein';
const SAVOURY = {
  groups: ['protein', 'vegetable', 'topping'],
  words: wordSet(
    'salad stuffing tikka barbecue chilli coleslaw avocado cranberry pineapple caesar fajita ale swiss crunch teriyaki shawarma',
  ),
} as const;
const SWEET = {
  groups: ['fruit'],
  words: wordSet(`${GRAINS} chocolate caramel toffee fudge mint rhubarb pumpkin honey matcha spice chip`),
} as const;

export const FILLED_BREADS = wordSet('sandwich toasty panini baguette sub wrap roll bap barm cob bagel melt');

const DISH_KINDS: readonly DishKind[] = [
  { ...SAVOURY, dishes: new Set([...FILLED_BREADS, ...wordSet('pie pasty bake salad')]), takesAnd: true },
  {
    ...SAVOURY,
    dishes: wordSet('pizza omelette quiche soup broth risotto sushi stir-fry'),
    takesAnd: true,
    isAlike: true,
  },
  { ...SAVOURY, dishes: wordSet('pasta pasta-bake'), takesAnd: true },
  { ...SAVOURY, groups: ['protein'], dishes: wordSet('spaghetti skewer') },
  { ...SAVOURY, dishes: wordSet('pho kofta nigiri sashimi brisket dip pate'), isAlike: true },
  {
    ...SAVOURY,
    dishes: wordSet(`
      biryani stew casserole lasagne taco burrito fajita
      enchilada quesadilla kebab burger ravioli tortellini chow-mein pad-thai ramen paella ceviche gyoza pot-noodle
    `),
    takesAnd: true,
    isAlike: true,
  },
  {
    ...SWEET,
    dishes: wordSet('smoothie crumble muffin cookie cheesecake squash'),
    takesAnd: true,
    isAlike: true,
  },
  {
    ...SWEET,
    dishes: wordSet(`
      yoghurt cake sponge tart juice milkshake jam doughnut flapjack scone sorbet mousse cordial ice-cream pancake
      crepe waffle porridge oatmeal overnight-oats brownie protein-shake protein-bar greek-yoghurt frappuccino pastry
    `),
    isAlike: true,
  },
  { ...SAVOURY, dishes: wordSet(CURRIES), plain: 'curry', takesAnd: true, isAlike: true },
  { ...SWEET, dishes: wordSet('bar'), plain: 'cereal bar', isAlike: true },
  {
    groups: [],
    words: wordSet(`${GRAINS} olive walnut`),
    dishes: wordSet('bread toast'),
    plain: 'seeded bread',
    isAlike: true,
  },
  {
    groups: [],
    words: wordSet('chicken beef onion vinegar paprika chilli'),
    dishes: wordSet('crisps'),
    takesAnd: true,
    isAlike: true,
  },
];
const KIND_BY_DISH = new Map(
  DISH_KINDS.flatMap((kind) => [...kind.dishes].map((dish) => [termsIn(dish).join(' '), kind] as const)),
);

/** These may also come before their filling: "a sandwich with ham". */
const LEADING_DISHES = wordSet('sandwich toasty panini pizza omelette sushi');
const MOST_FLAVOUR_WORDS = 4;
const COST = 0.35;
const GUESS_COST = 0.9;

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

/** Names that the table lacks, made of a dish and its fillings or flavours: "ham and tomato roll". */
export function flavouredNames(tokens: readonly Token[], exact: readonly Name[], lexicon: Lexicon): Name[] {
  function isFlavour(at: number, { groups, words }: DishKind): boolean {
    if (tokens[at]?.kind !== 'food') return false;
    if (words.has(tokens[at].term)) return true;
    return exact.some(
      ({ from, to, cost, meaning }) =>
        from <= at && at < to && cost < COST && groups.includes(meaning.group!),
    );
  }

  function namesEndingIn(dish: string, at: number, kind: DishKind): Name[] {
    const to = at + dish.split(' ').length;
    const plain = kind.plain ?? (FILLED_BREADS.has(dish) ? 'sandwich' : dish);
    const names: Name[] = [];
    const flavours: string[] = [];
    let hasAnd = false;
    for (let from = at - 1; from >= 0 && flavours.length < MOST_FLAVOUR_WORDS; from--) {
      const token = tokens[from]!;
      // A flavour is singular: "strawberries yoghurt" is a list.
      if (isFlavour(from, kind) && !isPlural(token)) {
        flavours.unshift(token.term);
        const meaning = nearestDish(dish, flavours, lexicon) ?? nearestDish(plain, flavours, lexicon);
        const isGuess = !meaning && !kind.isAlike;
        const found = meaning ?? namedBy(plain.split(' '), lexicon);
        if (found) names.push({ from, to, meaning: found, cost: isGuess ? GUESS_COST : COST, isGuess });
      } else if (flavours.length === 0) {
        if (token.term !== 'fillet') break;
      } else if (kind.takesAnd && !hasAnd && ['and', '&', 'n'].includes(token.term)) hasAnd = true;
      else if (token.kind !== 'describer' && !(token.term === ',' && hasAnd && FILLED_BREADS.has(dish)))
        break;
    }
    return names;
  }

  function namesStartingWith({ from, to }: Name): Name[] {
    const kind = KIND_BY_DISH.get(tokens[from]!.term)!;
    const hasWith = ['with', 'w', 'mit'].includes(tokens[to]?.term ?? '');
    const names: Name[] = [];
    const flavours: string[] = [];
    for (let at = hasWith ? to + 1 : to; flavours.length < MOST_FLAVOUR_WORDS; at++) {
      if (hasWith && tokens[at]?.term === 'and') continue;
      if (!isFlavour(at, kind)) break;
      flavours.push(tokens[at]!.term);
      const meaning = nearestDish(tokens[from]!.term, flavours, lexicon);
      if (meaning) names.push({ from, to: at + 1, meaning, cost: GUESS_COST, isGuess: !hasWith });
    }
    return names;
  }

  const flavoured = tokens.flatMap(({ term }, at) =>
    [term, `${term} ${tokens[at + 1]?.term}`].flatMap((dish) => {
      const kind = KIND_BY_DISH.get(dish);
      return kind ? namesEndingIn(dish, at, kind) : [];
    }),
  );
  const leading = exact.filter(
    ({ from }) => LEADING_DISHES.has(tokens[from]!.term) && !flavoured.some(({ to }) => to === from + 1),
  );
  return [...flavoured, ...leading.flatMap(namesStartingWith)];
}
