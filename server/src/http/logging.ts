import type { FastifyError, FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

/** Database and mail errors quote values and addresses in their messages, so only the kind and place are kept. */
function withoutMessage(error: FastifyError): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: String(error.code ?? ''),
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

export function loggerOptions(settings: Settings, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level: settings.logLevel,
    stream,
    serializers: { err: withoutMessage, req: ({ method }) => ({ method }) },
  };
}

/** Logs the route's pattern, never the address asked for, which holds ids and search terms. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}
