import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { addEntryRoutes } from './accounts/entryRoutes';
import { addResetRoutes } from './accounts/resetRoutes';
import { addAccountRoutes } from './accounts/routes';
import { addContentRoutes, addMarkRoutes } from './content/routes';
import { loadStarterContent } from './content/starter';
import { openDatabase } from './db/open';
import { createDiaryCap } from './diary/cap';
import { addDiaryRoutes } from './diary/routes';
import { addEventRoutes } from './events/routes';
import { addFoodRoutes } from './foods/routes';
import { addHealthRoute } from './health';
import { startHousekeeping } from './housekeeping';
import { guardRoutes } from './http/access';
import type { Api } from './http/api';
import { notFound } from './http/apiError';
import { handleError } from './http/errorHandler';
import { setResponseHeaders } from './http/headers';
import { BODY_LIMIT_BYTES, speakJson } from './http/json';
import { loggerOptions, logRequests, type LogStream } from './http/logging';
import { describeRoutes } from './http/openapi';
import { addProfileRoutes } from './profile/routes';
import type { Settings } from './settings';
import { addDrawingRoutes } from './web/drawings';
import { firstSegment, serveWebBuild } from './web/webBuild';

const REQUEST_TIMEOUT_MS = 30_000;

async function attachDatabase(app: FastifyInstance, settings: Settings): Promise<void> {
  const database = await openDatabase(settings);
  app.decorate('database', database);
  app.decorate('diaryCap', createDiaryCap(database.db, app.log));
  const stopHousekeeping = startHousekeeping(database, app.log);
  app.addHook('onClose', async () => {
    await stopHousekeeping();
    await database.close();
  });
  await loadStarterContent(database.db);
}

async function addRoutes(app: Api, settings: Settings): Promise<void> {
  const apiSegments = new Set<string>();
  app.addHook('onRoute', ({ url }) => void apiSegments.add(firstSegment(url)));

  addHealthRoute(app);
  addEntryRoutes(app, settings);
  addAccountRoutes(app);
  addResetRoutes(app, settings);
  addProfileRoutes(app);
  addDiaryRoutes(app);
  addFoodRoutes(app);
  addContentRoutes(app);
  addMarkRoutes(app);
  await addEventRoutes(app);
  addDrawingRoutes(app);
  if (settings.webDir) await serveWebBuild(app, settings.webDir, apiSegments);
}

/** The whole server on its database, not yet listening. Closing it closes the database. */
export async function buildApp(settings: Settings, logStream?: LogStream): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw notFound('There is nothing at this address.');
  });
  speakJson(app);
  if (settings.logLevel === 'info') logRequests(app);

  await attachDatabase(app, settings);
  await setResponseHeaders(app, settings);
  await guardRoutes(app, settings);
  await describeRoutes(app);
  await addRoutes(app.withTypeProvider(), settings);
  return app;
}
