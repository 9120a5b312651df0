import { isPlural, isSeparator, type Token } from './tokens';

/** A name in the form under which it is looked up. */
export interface Phrase {
  /** Its terms in alphabetical order: "butter toast". */
  key: string;
  /** Their order as said, by their places in the key, with `+` for a link and `,` for a break: "1+0". */
  shape: string;
}

/** Begins the shape of two words such as "crisps sandwich", which is no crisp sandwich. */
const PLURAL_FIRST = '*';

export function isNamePart(token: Token): boolean {
  return token.kind !== 'glue' && !isSeparator(token);
}

export function keyOf(terms: readonly string[]): string {
  return [...terms].sort().join(' ');
}

export function phraseOf(tokens: readonly Token[]): Phrase {
  const terms = tokens
    .filter(isNamePart)
    .map(({ term }) => term)
    .sort();
  let shape = tokens.length === 2 && isPlural(tokens[0]!) ? PLURAL_FIRST : '';
  for (const { kind, term } of tokens) {
    if (kind === 'link' || kind === 'break') shape += kind === 'link' ? '+' : ',';
    else if (kind !== 'glue') shape += terms.indexOf(term).toString(36);
  }
  return { key: terms.join(' '), shape };
}

/** The other ways to say a name such as "Rice, brown, cooked": "rice", "brown rice" and "cooked rice". */
export function shorterNames(tokens: readonly Token[]): Token[][] {
  const parts: Token[][] = [[]];
  for (const token of tokens) {
    if (token.kind === 'break') parts.push([]);
    else parts.at(-1)!.push(token);
  }
  const [main = [], ...qualifiers] = parts.filter((part) => part.length > 0);
  if (qualifiers.length === 0) return [];
  return [
    main,
    ...qualifiers.map((part) => (isNamePart(part[0]!) ? [...part, ...main] : [...main, ...part])),
  ];
}

function orderIn(shape: string): string {
  return shape.replace(/[*+,]/g, '');
}

/**
 * How well words fit a name that has the same ones. They are `loose` where they may as well be a list, as
 * "crisps apple" is, and `apart` where they surely are one: "banana and bread".
 */
export function fitOf(said: string, name: string, isCommon: boolean): 'same' | 'close' | 'loose' | 'apart' {
  const hasBreak = said.includes(',');
  if (said === name && !hasBreak) return 'same';
  const isInOrder = orderIn(said) === orderIn(name);
  if (!name.includes('+')) {
    if (said.includes('+')) return 'apart';
    return isInOrder && !hasBreak && !said.startsWith(PLURAL_FIRST) ? 'close' : 'loose';
  }
  // "Fish, chips" is the dish, but "chicken, rice" are two foods.
  if (hasBreak) return isInOrder && (isCommon || said.includes('+')) ? 'close' : 'loose';
  const hasSameHead = said.at(-1) === name.at(-1);
  const hasSameParts = keyOf(said.split('+')) === keyOf(name.split('+'));
  return isInOrder || hasSameHead || hasSameParts ? 'close' : 'loose';
}
