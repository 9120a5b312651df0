import { readFileSync } from 'node:fs';
import { misreadLines } from './foods/labelledLines';

const labelled = readFileSync(process.argv[2]!, 'utf8').trim().split('\n');
const misread = misreadLines(labelled);
console.log(
  [...misread, `${labelled.length - misread.length} of ${labelled.length} wholly right`].join('\n'),
);
