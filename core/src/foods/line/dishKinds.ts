import { wordSet } from '../matching/wordLists';
import { termsIn } from '../matching/words';
import type { FoodGroup } from '../rows';

/** Dishes that are named after what is in them, in more ways than a table can list. */
export interface DishKind {
  /** A hyphen joins the words of one dish. */
  dishes: string;
  /** The foods, and the further words, that can be its flavour. */
  groups?: readonly FoodGroup[];
  words: ReadonlySet<string>;
  /** "Ham and tomato sandwich" is one thing, but "banana and orange juice" are two. */
  takesAnd?: boolean;
  /** The name under which the table has the dish, where that is another. */
  plain?: string;
  /** For a flavour that the table lacks, the plain dish is taken: as a guess, not at all, or by default as sure. */
  ifUnlisted?: 'guess' | 'apart';
}

const BREADS = 'baguette wrap roll bap barm cob bagel';
const HOT_SANDWICHES = 'toasty panini sub melt';
export const FILLED_BREADS = wordSet(`sandwich ${BREADS} ${HOT_SANDWICHES}`);

const GRAINS = 'oat buckwheat spelt rye bran protein';
const SAVOURY = {
  groups: ['protein', 'vegetable', 'topping'],
  words: wordSet(
    'salad stuffing tikka balti club chilli coleslaw avocado cranberry pineapple caesar ale swiss teriyaki shawarma ploughman',
  ),
  takesAnd: true,
} as const;
const SWEET = {
  groups: ['fruit'],
  words: wordSet(`${GRAINS} chocolate caramel toffee fudge mint rhubarb pumpkin honey matcha spice chip`),
} as const;

const DISH_KINDS: readonly DishKind[] = [
  { ...SAVOURY, dishes: BREADS, plain: 'sandwich', ifUnlisted: 'apart' },
  { ...SAVOURY, dishes: HOT_SANDWICHES, plain: 'sandwich' },
  { ...SAVOURY, dishes: 'pie pasty bake', ifUnlisted: 'guess' },
  { ...SAVOURY, dishes: 'salad pasta jacket-potato', ifUnlisted: 'apart' },
  { ...SAVOURY, groups: ['vegetable'], dishes: 'salad' },
  {
    ...SAVOURY,
    dishes: `sandwich pizza omelette quiche soup broth risotto sushi stir-fry pasta-bake biryani stew casserole hotpot bolognese lasagne
      taco burrito fajita enchilada quesadilla ravioli tortellini chow-mein pad-thai ramen paella ceviche gyoza pot-noodle`,
  },
  {
    ...SAVOURY,
    dishes: 'curry korma masala madras balti bhuna jalfrezi vindaloo dhansak dopiaza rogan-josh',
    plain: 'curry',
  },
  {
    ...SAVOURY,
    takesAnd: false,
    dishes:
      'kebab burger red-curry green-curry pho kofta nigiri sashimi brisket dip pate skewer shish escalope',
  },
  { ...SWEET, dishes: 'smoothie crumble muffin cookie cheesecake squash', takesAnd: true },
  {
    ...SWEET,
    dishes: `yoghurt cake sponge tart juice milkshake jam doughnut flapjack scone sorbet mousse cordial ice-cream pancake
      crepe waffle porridge oatmeal overnight-oats brownie protein-shake protein-bar greek-yoghurt frappuccino pastry
      banana-bread zucchini-bread`,
  },
  { ...SWEET, dishes: 'bar', plain: 'cereal bar' },
  { ...SWEET, dishes: 'sauce compote', plain: 'fruit compote' },
  { ...SWEET, dishes: 'drink', plain: 'fruit drink' },
  { ...SWEET, dishes: 'pie', plain: 'fruit pie', takesAnd: true },
  { words: wordSet(`${GRAINS} olive walnut`), dishes: 'bread toast', plain: 'seeded bread' },
  { words: wordSet('chicken beef onion vinegar paprika chilli'), dishes: 'crisps', takesAnd: true },
  { words: wordSet('chilli satay teriyaki tandoori'), dishes: 'beef chicken prawns salmon pork lamb tofu' },
  {
    words: wordSet('beef pork lamb chicken turkey duck venison'),
    dishes: 'ribs meatballs sausage steak liver',
  },
  { words: wordSet('cherry lime'), dishes: 'coke cola pepsi fanta tango lucozade' },
  { words: wordSet('caramel mint hazelnut toffee'), dishes: 'chocolate biscuit latte aero magnum' },
];

export const KINDS_BY_DISH = new Map<string, DishKind[]>();
for (const kind of DISH_KINDS) {
  for (const words of wordSet(kind.dishes)) {
    const dish = termsIn(words).join(' ');
    KINDS_BY_DISH.set(dish, [...(KINDS_BY_DISH.get(dish) ?? []), kind]);
  }
}
