import compress from '@fastify/compress';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';
import { needsToken } from './access';

/** No `upgrade-insecure-requests`: it would break the web build on plain http in a local network. */
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Only a call with a token gets these answers, so no browser shows one as a page. Helmet's full set is 750 bytes. */
const DATA_HEADERS = {
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Above a day's list or a search, which cost more to compress than to send. */
const COMPRESS_FROM_BYTES = 16 * 1024;

export async function setResponseHeaders(app: FastifyInstance, { corsOrigins }: Settings): Promise<void> {
  // Helmet's Fastify plugin would parse these options again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (request.is404 || !needsToken(request.routeOptions.config.access))
      return setSecurityHeaders(request.raw, reply.raw, () => done());
    reply.headers(DATA_HEADERS);
    done();
  });
  if (corsOrigins.length > 0) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
}
