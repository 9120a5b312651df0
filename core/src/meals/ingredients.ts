import { readLine, type LineRow, type Pantry } from '../foods/finder';

const WEIGHED = /\d\s*(g|kg|gram|kilo|oz|ounce|lb|pound)s?\b/i;
const PREPARED = /\b(cooked|boiled|fried|roast|grilled|baked|steamed|mashed|leftover|tinned|canned)/i;

/** A recipe weighs its ingredients before cooking: its 300 g of pasta have over twice the kcal of 300 g on a plate. */
export function readIngredients(line: string, pantry: Pantry): LineRow[] {
  return readLine(line, pantry).map((row) => {
    if (!WEIGHED.test(row.text) || PREPARED.test(row.text) || row.choice?.food?.source === 'custom')
      return row;
    const [raw, another] = readLine(`raw ${row.text}`, pantry);
    return raw?.status === 'sure' && !another ? { ...raw, text: row.text } : row;
  });
}
