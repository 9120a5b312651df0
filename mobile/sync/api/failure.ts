import type { ApiErrorDetail } from '@driver-health/core/schemas/errors';
import { SERVER_TOO_OLD } from '@driver-health/core/sync/refusals';

/**
 * - `unreachable`: no answer, or one that is not our API's
 * - `busy`: 5xx, 408 or 429
 * - `unauthorized`: 401
 * - `refused`: any other 4xx, or input that the server would refuse
 * - `mismatch`: our server answered, but it and the app are of versions that do not fit
 */
export type FailureKind = 'unreachable' | 'busy' | 'unauthorized' | 'refused' | 'mismatch';

/** A call that did not succeed. Its message is fit to show a driver. */
export class ApiFailure extends Error {
  readonly kind: FailureKind;
  readonly detail: ApiErrorDetail;
  readonly status: number;
  readonly retryAfterMs: number;
  /** The input at fault, if one is. */
  readonly field: string | undefined;

  constructor(kind: FailureKind, detail: ApiErrorDetail, status = 0, retryAfterMs = 0) {
    super(detail.message);
    this.kind = kind;
    this.detail = detail;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    this.field = detail.field;
  }
}

export function unreachable(): ApiFailure {
  const message = 'The server cannot be reached. This needs a connection: check yours and try again.';
  return new ApiFailure('unreachable', { code: 'unreachable', message });
}

export function unreadableAnswer(): ApiFailure {
  const message = 'This app cannot read the server’s answer. The app or the server needs an update.';
  return new ApiFailure('mismatch', { code: 'unreadable', message });
}

/** For a route that an earlier server lacks. */
export function needsNewerServer(error: unknown): never {
  const isTooOld = isRefusal(error) && (error.status === 404 || error.detail.code === SERVER_TOO_OLD.code);
  throw isTooOld ? new ApiFailure('mismatch', SERVER_TOO_OLD) : error;
}

export function isRefusal(error: unknown, status?: number): error is ApiFailure {
  return error instanceof ApiFailure && error.kind === 'refused' && (status ?? error.status) === error.status;
}

export function deviceFull(): Error {
  return new Error('This device could not store that. Free some space and try again.');
}
