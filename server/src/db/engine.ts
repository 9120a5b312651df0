import type { Db } from './tables';

/** Reaches every server process on the same database. */
export interface Broadcast {
  send(message: string): Promise<void>;
  /** `onGap` says that messages may have been missed. */
  listen(onMessage: (message: string) => void, onGap: () => void): Promise<void>;
}

/** All that differs between SQLite and PostgreSQL. Queries are written once, against `db`. */
export interface Engine {
  db: Db;
  broadcast: Broadcast;
  /** While one write is under way, all others wait. */
  hasOneWriter: boolean;
  /** Keeps other processes from migrating until the transaction ends. */
  lockSchema(transaction: Db): Promise<void>;
  /** Runs once the schema is known to be ours. Until then, nothing may be written. */
  adopt(): Promise<void>;
  /** Clears deleted rows out of the database's files, where the server can. */
  scrub(): Promise<void>;
  /** Does the clearing that was put off, here or by a command, if this is a good moment. */
  scrubWhenQuiet(): Promise<void>;
  /** The same, whatever the moment. */
  finishScrub(): Promise<void>;
  close(): Promise<void>;
}
