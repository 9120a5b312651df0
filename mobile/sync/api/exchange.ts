import { apiErrorSchema } from '@driver-health/core/schemas/errors';
import { loosely } from '@driver-health/core/schemas/loose';
import { z } from 'zod';
import { ApiFailure, unreachable, unreadableAnswer } from './failure';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  body?: object;
  token?: string;
  timeoutMs?: number;
}

export interface ApiReply {
  status: number;
  body: unknown;
  retryAfter?: string;
}

/** Carries one request. It rejects only when no answer came. */
export type Transport = (request: ApiRequest) => Promise<ApiReply>;

const BUSY = { code: 'busy', message: 'The server has a problem just now. Try again in a moment.' };
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** `Retry-After` is a number of seconds or a date. */
function retryAfterMs(header = ''): number {
  const ms = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return ms > 0 ? Math.min(ms, LONGEST_RETRY_AFTER_MS) : 0;
}

function failureOf({ status, body, retryAfter }: ApiReply): ApiFailure {
  const detail = apiErrorSchema.safeParse(body).data?.error;
  if (status >= 500 || status === 408 || status === 429) {
    return new ApiFailure('busy', detail ?? BUSY, status, retryAfterMs(retryAfter));
  }
  // A Wi-Fi portal or a proxy answered, and it has no say over a write or a sign-in.
  if (!detail || status < 400) return unreachable();
  return new ApiFailure(status === 401 ? 'unauthorized' : 'refused', detail, status);
}

/** Tells our server's answer, of whatever version, from a Wi-Fi portal's page or JSON. */
function isOurs(body: unknown, shape: z.ZodType): boolean {
  if (typeof body !== 'object' || body === null) return false;
  if (shape instanceof z.ZodObject) return Object.keys(shape.shape).some((field) => field in body);
  return Array.isArray(body) === shape instanceof z.ZodArray;
}

export function readAnswer<T>(shape: z.ZodType<T>, body: unknown): T {
  const answer = loosely(shape).safeParse(body);
  if (!answer.success) throw unreadableAnswer();
  return answer.data;
}

/** Resolves only with a success in the API's own shape. Without a shape, that is a 204. */
export async function exchange<T = void>(
  transport: Transport,
  request: ApiRequest,
  shape?: z.ZodType<T>,
): Promise<T> {
  const reply = await transport(request).catch(() => {
    throw unreachable();
  });
  if (!shape && reply.status === 204) return undefined as T;
  if (shape && reply.status < 300 && isOurs(reply.body, shape)) return readAnswer(shape, reply.body);
  throw failureOf(reply);
}

/** Checks typed input by the server's own schema, and refuses it as the server would. */
export function checked<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { message, path } = result.error.issues[0]!;
  throw new ApiFailure('refused', { code: 'invalid', message, field: String(path[0]) }, 400);
}
