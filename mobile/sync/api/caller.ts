import { z } from 'zod';
import { exchange, type ApiRequest, type Transport } from './exchange';

/** Requests under one sign-in, or none. */
export interface Caller {
  call<T = void>(request: ApiRequest, shape?: z.ZodType<T>): Promise<T>;
  post<T = void>(path: string, body?: object, shape?: z.ZodType<T>): Promise<T>;
  put<T>(path: string, body: object, shape: z.ZodType<T>): Promise<T>;
  list<T>(path: string, item: z.ZodType<T>, options?: Partial<ApiRequest>): Promise<T[]>;
}

export function createCaller(transport: Transport, token?: string): Caller {
  const call: Caller['call'] = (request, shape) => exchange(transport, { ...request, token }, shape);
  return {
    call,
    post: (path, body, shape) => call({ method: 'POST', path, body }, shape),
    put: (path, body, shape) => call({ method: 'PUT', path, body }, shape),
    list: (path, item, options) => call({ method: 'GET', path, ...options }, z.array(item)),
  };
}
