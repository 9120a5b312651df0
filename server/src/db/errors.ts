import { errorCode } from '../operatorError';

/** A row's user or content item was deleted while the request was under way. */
export function isMissingParent(error: unknown): boolean {
  return ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'].includes(errorCode(error) ?? '');
}
