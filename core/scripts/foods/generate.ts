import { foodToRow, type SearchableFood } from '../../src/foods/rows';
import { everydayFoodsFrom } from './everydayFoods';
import { referenceFoodsFrom } from './referenceFoods';
import { readSourceTable } from './sourceTable';
import { readSr28 } from './sr28';

export interface GeneratedModule {
  file: URL;
  text: string;
}

function moduleOf(fileName: string, constant: string, foods: readonly SearchableFood[]): GeneratedModule {
  const rows = foods.map(foodToRow).join('\n');
  return {
    file: new URL(`../../src/foods/generated/${fileName}`, import.meta.url),
    text: [
      '// Made by core/scripts/build-foods.ts from USDA SR28. Do not edit: see docs/foods.md.',
      `export const ${constant}: string = \`${rows.replace(/[`\\$]/g, '\\$&')}\`;\n`,
    ].join('\n'),
  };
}

export function generatedModules(): GeneratedModule[] {
  const sr28 = readSr28();
  const everyday = everydayFoodsFrom(readSourceTable(), sr28);
  return [
    moduleOf('everydayRows.ts', 'EVERYDAY_ROWS', everyday),
    moduleOf('referenceRows.ts', 'REFERENCE_ROWS', referenceFoodsFrom(sr28, everyday)),
  ];
}
