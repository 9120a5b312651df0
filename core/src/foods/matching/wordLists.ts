export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that say nothing about the food. */
export const FILLER = wordSet(`
  a an the of or some my our i had have ate drank for from at to x few bit lots lot approx
  about just only also then another more les le la al de di au
`);

export const JOINERS = wordSet('and n und');

/** What follows these is a side or a topping: "toast with butter" is toast first. */
export const SIDE_OPENERS = wordSet('with w in on plus mit');

export const SIZE_WORDS = wordSet('small medium large half double');

export const MEASURE_WORDS = wordSet(`
  slice piece cup mug glass pint bottle can bowl plate serving handful bag pot tub carton box bar scoop
  tablespoon teaspoon shot square rasher fillet stick baton bunch punnet wedge knob splash dash pinch drizzle
  dollop spoon sachet jar flask
`);

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ...[...wordSet('one two three four five six seven eight nine ten')].map(
    (word, i) => [word, i + 1] as const,
  ),
  ['couple', 2],
  ['twelve', 12],
  ['dozen', 12],
]);

/** Grams in a unit. A millilitre counts as a gram. */
export const UNIT_GRAMS: ReadonlyMap<string, number> = new Map([
  ['g', 1],
  ['ml', 1],
  ['cl', 10],
  ['kg', 1000],
  ['l', 1000],
  ['oz', 28.35],
  ['lb', 453.6],
]);

/** Words that narrow a choice between foods, but should not find a food by themselves. */
export const DESCRIBING_WORDS = wordSet(`
  homemade home made fresh organic plain raw cooked leftover frozen canned chopped sliced diced grated
  steamed grilled baked roast boiled fried sauteed toasted warm cold hot mini regular extra whole side
  mixed natural light lean thin thick ripe spicy breakfast lunch dinner supper snack meal canteen work
  takeaway shop bought style flavour flavoured free range quarter classic original healthy low reduced fat
  unsweetened salted unsalted dry morning night
`);

/** Other ways to write a word. The first of each group stands for the rest, in names and queries alike. */
export const SPELLINGS: readonly (readonly string[])[] = `
  large big lg xl huge massive giant jumbo grande venti grosse grosser grossen,
  small little wee sm tiny kleine kleiner kleinen, slice scheibe scheiben, cup tasse tassen, bottle flasche flaschen,
  glass glas, plate teller, pot becher, medium med, serving portion helping,
  bag packet pack pkt, can tin dose, canned tinned, tablespoon tbsp tbs, teaspoon tsp, spoon spoonful,
  g gr gm gram gramm gramme, kg kilo kilogram, l litre liter ltr, ml mls millilitre milliliter mil, oz ounce, lb lbs, kcal cal calorie,
  piece pc stuck, roast roasted, flavour flavor,
  sandwich sarnie sambo butty sanga sammich, vegetable veg veggie vege, chocolate choc choccy, barbecue bbq barbeque,
  yoghurt yogurt joghurt yogourt yog, doughnut donut, omelette omelet, chilli chili chile, lasagne lasagna,
  pitta pita, hummus houmous humous hommus, whisky whiskey, mayonnaise mayo, fillet filet, savoury savory,
  wholemeal wholewheat wholegrain, skimmed skim nonfat, decaf decaffeinated decaff, prawn shrimp,
  aubergine eggplant, courgette zucchini, ketchup catsup, liquorice licorice, doner donner doener,
  kebab kebap kabob, bolognese bolognaise bol bolo, spaghetti spag, macaroni mac, mashed mash,
  potato spud tattie, muesli musli, mince minced, bread loaf loaves, half halves, caesar ceaser, leaf leaves, light lite, chapati chapatti,
  poppadom papadum poppadum papad, dal dahl dhal daal, naan nan, avocado avo, burger hamburger,
  soya soy, tomato tom, roll brotchen semmel, cheese kase, ham schinken, chicken chkn hahnchen huhn, sharing share, katsu catsu, worcestershire worcester,
  milk milch, coffee kaffee, tea tee, sugar zucker, bread brot brote, rice reis, biscuit biccy bikkie
`
  .split(',')
  .map((group) => group.trim().split(/\s+/));
