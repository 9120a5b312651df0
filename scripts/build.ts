// Builds the server into dist/ and the web app into dist/web/, each only if its sources have changed.
import { join } from 'node:path';
import { whenStale } from './build/stale';
import { DIST } from './lib/paths';

const SHARED_SOURCES = ['core/src', 'scripts', 'package.json', 'package-lock.json'];

// npm also runs this after an install, where `npm test` has no use for it.
if (!process.env.SKIP_BUILD) {
  await whenStale('server', ['server/src', ...SHARED_SOURCES], async () => {
    console.log('Building the server…');
    const { buildServer } = await import('./build/server');
    await buildServer(DIST);
  });

  await whenStale('web', ['mobile', ...SHARED_SOURCES], async () => {
    console.log('Building the web app. This takes a minute or two, the first time only…');
    const { buildWeb } = await import('./build/web');
    await buildWeb(join(DIST, 'web'));
  });
}
