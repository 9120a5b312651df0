import { writeFileSync } from 'node:fs';
import { generatedModules } from './foods/generate';

for (const { file, text } of generatedModules()) writeFileSync(file, text);
