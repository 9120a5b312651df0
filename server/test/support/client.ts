import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export interface Answer {
  status: number;
  headers: Record<string, unknown>;
  /** Parsed if it is JSON. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

export interface Call {
  method: string;
  url: string;
  headers: Record<string, string>;
  payload?: string;
}

export type Transport = (call: Call) => Promise<Answer>;
export type Client = ReturnType<typeof clientOn>;
export type Account = Client & { email: string; uid: string; token: string };

export function answerOf(status: number, headers: Record<string, unknown>, text: string): Answer {
  const isJson = text !== '' && String(headers['content-type']).includes('json');
  return { status, headers, body: isJson ? JSON.parse(text) : text };
}

export function overHttp(origin: string): Transport {
  return async ({ method, url, headers, payload }) => {
    const response = await fetch(origin + url, { method, headers, body: payload });
    return answerOf(response.status, Object.fromEntries(response.headers), await response.text());
  };
}

export const newEmail = () => `${randomUUID()}@example.org`;

export function clientOn(transport: Transport, token?: string) {
  const raw = (method: string, url: string, payload?: string, headers: Record<string, string> = {}) =>
    transport({
      method,
      url,
      payload,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
  const send = (method: string, url: string, body?: unknown) => raw(method, url, JSON.stringify(body));
  return {
    raw,
    send,
    get: (url: string) => send('GET', url),
    post: (url: string, body?: unknown) => send('POST', url, body),
    put: (url: string, body?: unknown) => send('PUT', url, body),
    delete: (url: string, body?: unknown) => send('DELETE', url, body),
  };
}

export async function enter(
  transport: Transport,
  how: 'register' | 'login',
  email = newEmail(),
  password = PASSWORD,
): Promise<Account> {
  const { status, body } = await clientOn(transport).post(`/auth/${how}`, { email, password });
  if (status >= 300) throw new Error(`${how} answered ${status}: ${JSON.stringify(body)}`);
  return { ...clientOn(transport, body.token), email, uid: body.profile.uid, token: body.token };
}

/** How often each status came back. */
export function tally(answers: Answer[]) {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const inParallel = <T>(times: number, work: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: times }, (_, index) => work(index)));
