import { readLine, type LineRow } from '../../src/foods/finder';

/** A line, a tab, and its foods. Readings that are as right as each other are separated by ` or `. */
const ALTERNATIVES = ' or ';

/** `toast 64`, `tea.* 200-300` or `fries|chips`: a pattern for the key, and the grams unless they are a usual portion. */
function isAsLabelled({ status, choice }: LineRow, label: string): boolean {
  const [keys, grams] = label.split(' ');
  if (status !== 'sure' || !choice?.food || !new RegExp(`^f_(?:${keys})$`).test(choice.food.id)) return false;
  const usual = choice.food.portions[0]!.grams;
  const [least = 0, most = least] = grams?.split('-').map(Number) ?? [usual, 2 * usual];
  return choice.helping.grams! >= least && choice.helping.grams! <= most;
}

/** The lines that do not come out wholly right, each with what was read. A guess counts as wrong. */
export function misreadLines(labelled: readonly string[]): string[] {
  return labelled.flatMap((entry) => {
    const [line = '', readings = ''] = entry.split('\t');
    const rows = readLine(line, { own: [], recent: [] });
    const isRight = readings
      .split(ALTERNATIVES)
      .map((reading) => reading.split('; '))
      .some(
        (labels) => labels.length === rows.length && rows.every((row, i) => isAsLabelled(row, labels[i]!)),
      );
    const read = rows.map(({ status, choice }) => `${choice?.food?.id} ${choice?.helping.grams} ${status}`);
    return isRight ? [] : `${line}: ${read.join('; ')}`;
  });
}
