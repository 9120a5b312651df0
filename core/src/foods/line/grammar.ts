import {
  DESCRIBING_WORDS,
  FILLER,
  JOINERS,
  MEASURE_WORDS,
  SIDE_OPENERS,
  UNIT_GRAMS,
  wordSet,
} from '../matching/wordLists';
import { termOf } from '../matching/words';

/**
 * `glue` may stand inside a name ("leg of lamb") and an `aside` is about anything but the food. A `describer`
 * leaves a food's energy about as it is and a `changer` does not. Any other word is taken for `food`.
 */
export type WordKind =
  | 'break'
  | 'link'
  | 'glue'
  | 'aside'
  | 'article'
  | 'number'
  | 'unit'
  | 'measure'
  | 'size'
  | 'describer'
  | 'changer'
  | 'food';

export const MEAL_WORDS = wordSet('breakfast brunch lunch dinner tea supper snack dessert pudding starter');

/** Ways to ask for the lighter kind of a food. */
export const LIGHTER = wordSet('diet light zero _sugar _fat skinny slimline free 0% _alcohol');

const ASIDES = `
  we me it was is were am pm ive im id having got grabbed eat eaten eating drank drinking drunk today tonight yesterday
  this that earlier later late early before after afterwards during while break shift depot cab way afternoon evening
  last maybe roughly around approximately like um er erm uh ok so please add log each again too well as all out
  top go working playing by washed down served topped followed along quick nice lovely usual normal standard really very
  bus train tram car van bed gym road office station terminus
  monday tuesday wednesday thursday friday saturday sunday zum ich habe gegessen
`;

const DESCRIBERS = `
  white brown red green yellow black dark wholemeal granary seeded crusty smoked unsmoked poached stewed braised
  microwaved microwave reheated melted shredded crushed mashed peeled pan air oven chilled iced strong weak milky
  decaf mild mature soft hard crispy crunchy smooth chunky creamy sweet salty baby wild skinless boneless seedless
  pickled pulled wilted craft cube chunk strip mix ground marinated seasoned chargrilled charred seared glazed
  tiger squeezed freshly cool stirred sprinkle
  crunch savoury summer peppered root conference braising stewing
  readymeal multiseed mediterranean mexican grown base based
  saute creamed barbecue dish heaped level full instant ready pure still sparkling fizzy draught filled deep hand assorted various buttered
  english irish scottish british german french italian indian chinese thai greek brunch starter
`;

/** Who made or sold a food. */
export const SOURCES = wordSet(`
  my our homemade canteen cafe pub chippy bakery
  deli garage vending machine mum mam dad gran wife tesco asda aldi lidl sainsbury morrison waitrose coop spar
  centra supervalu dunne gregg costa starbuck nero pret mcdonald kfc subway nando domino wetherspoon supermac heinz
  cadbury nestle kellogg mcvity walker tayto warburton hovis brennan muller quaker birdseye kipling tunnock jacob
  pukka ginster rustler terry maryland denny galtee avonmore mccain dolmio hellmann
`);

/** A later kind takes a word from an earlier one. */
const WORDS_BY_KIND: [WordKind, Iterable<string>][] = [
  ['aside', [...FILLER, ...wordSet(ASIDES)]],
  ['describer', [...DESCRIBING_WORDS, ...wordSet(DESCRIBERS), ...SOURCES]],
  ['aside', wordSet('my our side work morning night home')],
  ['changer', [...LIGHTER, ...wordSet('raw dry dried vegan vegetarian battered breaded')]],
  ['measure', [...MEASURE_WORDS, ...wordSet('sip bite tube')]],
  ['size', wordSet('small medium large double mini thick thin whole few sharing')],
  ['unit', [...UNIT_GRAMS.keys(), 'kcal']],
  ['article', wordSet('a an another ein eine einen einem einer')],
  ['glue', wordSet('of the made le les la al de di au aux')],
  ['link', [...JOINERS, ...SIDE_OPENERS, ...wordSet('& + im auf')]],
  ['break', wordSet('then dann')],
  // Measures only before "of".
  ['food', wordSet('rasher wedge')],
];

export const KIND_BY_TERM = new Map<string, WordKind>();
for (const [kind, words] of WORDS_BY_KIND) for (const word of words) KIND_BY_TERM.set(termOf(word), kind);

/** Foods that share their term with a describing word. */
export const FOOD_SPELLINGS = wordSet('sweets sweeties greens mash crunchie crunchies taytos');

/** Before another food, these only season it: "garlic potatoes". */
export const SEASONINGS = wordSet('garlic herb lemon ginger cinnamon rosemary thyme cajun vanilla sesame');

/** Two words that are read as one. */
export const WORD_PAIRS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    light: 'low fat,reduced fat,low cal,low kcal,low sugar',
    whole: 'full fat',
    wholemeal: 'whole meal,whole wheat,whole grain',
    takeaway: 'take out,take away',
    readymeal: 'ready meal,microwave meal',
    organic: 'free range',
    teaspoon: 'tea spoon',
    tablespoon: 'table spoon,dessert spoon,desert spoon',
    handful: 'hand full',
    large: 'extra large,king size,lot of,load of,grab bag',
    small: 'bit of',
    mini: 'fun size,bite size,snack size',
    splash: 'drop of',
    slice: 'round of',
    lb: 'pound of',
    oz: 'fl oz',
    _alcohol: 'non alcoholic',
    then: 'followed by,down with',
  }).flatMap(([word, pairs]) => pairs.split(',').map((pair) => [pair, word] as const)),
);
