import type { ApiErrorDetail } from '@driver-health/core/schemas/errors';

/** A refusal in the API's error shape. Its message is shown to drivers as it is. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly detail: ApiErrorDetail,
    readonly headers: Record<string, string> = {},
  ) {
    super(detail.message);
  }
}

export function invalid(message: string, field?: string): ApiError {
  return new ApiError(400, { code: 'invalid', message, field });
}

const NO_SIGN_IN = {
  not_signed_in: 'Please sign in again.',
  signed_out: 'You were signed out. Please sign in again.',
  account_deleted: 'This account has been deleted.',
};

/** A phone erases its copy of the diary on any reason but the default, so give one only if it is certain. */
export function notSignedIn(code: keyof typeof NO_SIGN_IN = 'not_signed_in'): ApiError {
  return new ApiError(401, { code, message: NO_SIGN_IN[code] }, { 'www-authenticate': 'Bearer' });
}

export function notFound(message: string): ApiError {
  return new ApiError(404, { code: 'not_found', message });
}

export function tooMany(code: string, what: string, waitMs: number): ApiError {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds <= 60 ? 'a minute' : `${Math.ceil(seconds / 60)} minutes`;
  const message = `Too many ${what}. Try again in ${wait}.`;
  return new ApiError(429, { code, message }, { 'retry-after': String(seconds) });
}
