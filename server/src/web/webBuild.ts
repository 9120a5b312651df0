import { extname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo names bundles and assets after their content. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const ASSET_FOLDERS = ['_expo', 'assets'];

export function firstSegment(path: string): string {
  return path.split('/')[1] ?? '';
}

/** Serves the files of the web build, and `index.html` for any address that can be a screen. */
export async function serveWebBuild(
  app: FastifyInstance,
  webDir: string,
  apiSegments: ReadonlySet<string>,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(webDir),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
  });
  const notScreens = new Set([...apiSegments, ...ASSET_FOLDERS]);

  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'open' }, schema: { hide: true } },
    (request, reply) => {
      const path = `/${request.params['*']}`;
      const isFile = extname(path) !== '';
      const wantsJson = request.headers.accept?.startsWith('application/json');
      if (!isFile && (wantsJson || notScreens.has(firstSegment(path)))) return reply.callNotFound();

      const lifetime = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      return reply
        .headers({ 'cache-control': lifetime, vary: 'accept-encoding' })
        .sendFile(isFile ? path : '/index.html');
    },
  );
}
