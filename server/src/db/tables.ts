import type { ContentStatus, ContentType, Role } from '@driver-health/core/choices';
import type { Collection } from '@driver-health/core/collections';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { Instant } from '@driver-health/core/time/instants';
import type { Kysely } from 'kysely';

// SQLite binds neither booleans nor dates: flags are 0 or 1, and the server's own times are epoch milliseconds.

export interface UserRow {
  uid: string;
  email: string;
  /** Null for a new editor until the reset code is used. */
  password_hash: string | null;
  role: Role;
  /** JSON: the profile's fields and their history. */
  profile: string;
  created_at: number;
}

export interface SessionRow {
  token_hash: string;
  uid: string;
  expires_at: number;
}

export interface ResetCodeRow {
  uid: string;
  code_hash: string;
  tries: number;
  expires_at: number;
}

export interface ThrottleRow {
  /** Counted by address, not by user, so that known and unknown addresses behave alike. */
  email_hash: string;
  action: 'password' | 'reset';
  attempts: number;
  expires_at: number;
}

/**
 * A record of any collection. A deleted one keeps its key and nothing else, so that
 * the primary key alone settles a race between a late POST and a DELETE.
 */
export interface DiaryRow {
  uid: string;
  collection: Collection;
  id: string;
  first_date: PlainDate | null;
  last_date: PlainDate | null;
  sort_at: number | null;
  /** JSON: the record exactly as the API answers it. */
  record: string | null;
}

export interface ContentRow {
  id: string;
  type: ContentType;
  title: string;
  body: string;
  category: string;
  image_url: string | null;
  duration_sec: number | null;
  status: ContentStatus;
  announced: 0 | 1;
  /** When it was first published. Withdrawing it does not clear this. */
  published_at: number | null;
  updated_at: number;
}

export interface MarkRow {
  uid: string;
  content_id: string;
  read_at: Instant | null;
  completed_at: Instant | null;
}

export interface Tables {
  migrations: { version: number };
  /** Jobs that run once in the life of a database. */
  milestones: { name: string };
  users: UserRow;
  sessions: SessionRow;
  reset_codes: ResetCodeRow;
  throttles: ThrottleRow;
  diary: DiaryRow;
  content: ContentRow;
  content_marks: MarkRow;
}

/** The query builder, inside a transaction or not. */
export type Db = Kysely<Tables>;
