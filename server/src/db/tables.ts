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
  /** When the e-mail address, the password or the role last changed, or 0. */
  access_changed_at: number;
  /** 1 while a deleted account's diary is being erased. */
  closed: 0 | 1;
  /** A few bits of a hash of the network address of the last sign-in: see `senderTag`. */
  last_sender: string | null;
}

export interface SessionRow {
  token_hash: string;
  uid: string;
  expires_at: number;
}

/** Why a token no longer works. It names no user and no time, so it can outlive the account. */
export interface EndedSessionRow {
  token_hash: string;
  reason: 'signed_out' | 'account_deleted';
}

export interface ResetCodeRow {
  uid: string;
  code_hash: string;
  delivery: 'email' | 'administrator';
  expires_at: number;
}

export interface ThrottleRow {
  /** Counted by e-mail address, not by user, so that known and unknown addresses behave alike. */
  subject_hash: string;
  action: 'password' | 'resetCode' | 'resetMail' | 'joinCode';
  /** Empty in the count of all senders together. */
  sender_hash: string;
  attempts: number;
  expires_at: number;
}

/** Only the latest counts. It is kept readable, as it has to be printed again. */
export interface JoinCodeRow {
  /** 0 for a database's first code. */
  renewed_at: number;
  code: string;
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
  ended_sessions: EndedSessionRow;
  /** A hash of each deleted account's random id, by which `restore` finds it in a backup. */
  deleted_accounts: { uid_hash: string };
  /** Deletions whose traces may still be in SQLite's file. */
  rebuilds_due: { asked_at: number };
  join_codes: JoinCodeRow;
  reset_codes: ResetCodeRow;
  throttles: ThrottleRow;
  diary: DiaryRow;
  content: ContentRow;
  content_marks: MarkRow;
}

/** The query builder, inside a transaction or not. */
export type Db = Kysely<Tables>;
