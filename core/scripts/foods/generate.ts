import { foodToRow, type SearchableFood } from '../../src/foods/rows';
import { everydayFoodsFrom } from './everydayFoods';
import { nameRowsOf } from './names';
import { referenceFoodsFrom } from './referenceFoods';
import { readSourceTable } from './sourceTable';
import { readSr28 } from './sr28';

export interface GeneratedModule {
  file: URL;
  text: string;
}

function moduleOf(fileName: string, constant: string, rows: string): GeneratedModule {
  return {
    file: new URL(`../../src/foods/generated/${fileName}`, import.meta.url),
    text: [
      '// Made by core/scripts/build-foods.ts from USDA SR28. Do not edit: see docs/foods.md.',
      `export const ${constant}: string = \`${rows.replace(/[`\\$]/g, '\\$&')}\`;\n`,
    ].join('\n'),
  };
}

function rowsOf(foods: readonly SearchableFood[]): string {
  return foods.map(foodToRow).join('\n');
}

export function generatedModules(): GeneratedModule[] {
  const sr28 = readSr28();
  const everyday = everydayFoodsFrom(readSourceTable(), sr28);
  const drinkIds = everyday.filter(({ group }) => group === 'drink').map(({ id }) => id);
  return [
    moduleOf('everydayRows.ts', 'EVERYDAY_ROWS', rowsOf(everyday)),
    moduleOf('referenceRows.ts', 'REFERENCE_ROWS', rowsOf(referenceFoodsFrom(sr28, everyday))),
    moduleOf('nameRows.ts', 'NAME_ROWS', nameRowsOf(everyday)),
    moduleOf('drinkIds.ts', 'DRINK_IDS', drinkIds.join(' ')),
  ];
}
