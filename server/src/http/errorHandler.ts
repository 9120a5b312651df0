import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isMissingParent } from '../db/errors';
import { ApiError, invalid, notSignedIn } from './apiError';

function refusalFor(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (isMissingParent(error)) return notSignedIn();

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.split('/').filter(Boolean).join('.');
    return field
      ? invalid(issue.message ?? 'This is not valid.', field)
      : invalid('The body must be a JSON object.');
  }
  if (error.statusCode === 413)
    return new ApiError(413, { code: 'too_large', message: 'This is too large to send.' });
  // Fastify's own messages repeat what was sent, and are not written for drivers.
  const isSendersFault = error.statusCode !== undefined && error.statusCode < 500;
  return isSendersFault
    ? invalid('The request could not be read. It needs a valid address and valid JSON.')
    : undefined;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  const { status, headers, detail } =
    refusal ??
    new ApiError(500, { code: 'server_error', message: 'The server had a problem. Try again later.' });
  reply.code(status).headers(headers).header('cache-control', 'no-store').send({ error: detail });
}
