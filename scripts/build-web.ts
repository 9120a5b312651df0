import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildWeb } from './build/web';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { quick: { type: 'boolean' }, 'source-maps': { type: 'boolean' } },
});

await buildWeb(resolve(positionals[0] ?? 'dist/web'), {
  quick: values.quick,
  sourceMaps: values['source-maps'],
});
