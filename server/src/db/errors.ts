import { errorCode } from '../operatorError';

/** A row's user or content item was deleted while the request was under way. */
export function isMissingParent(error: unknown): boolean {
  return ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'].includes(errorCode(error) ?? '');
}

/** Another connection holds the SQLite file. */
export function isLocked(error: unknown): boolean {
  return errorCode(error)?.startsWith('SQLITE_BUSY') ?? false;
}

/** The disk is full, failing or read-only, in SQLite's words or in PostgreSQL's numbers. */
export function isStorageFailure(error: unknown): boolean {
  return /^(SQLITE_(FULL|IOERR|READONLY)|53100|58030|25006)/.test(errorCode(error) ?? '');
}

export function isDuplicate(error: unknown): boolean {
  return ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(errorCode(error) ?? '');
}
