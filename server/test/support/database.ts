import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { sqlitePath } from '../../src/db/sqliteFile';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export interface TestDatabase {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  drop(): Promise<void>;
}

export async function runSql(connectionString: string, text: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

export function sqliteDatabase(): TestDatabase {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'driver-health-'));
  return { env: { DATA_DIR }, drop: async () => rmSync(DATA_DIR, { recursive: true, force: true }) };
}

export async function postgresDatabase(adminUrl = POSTGRES_URL): Promise<TestDatabase> {
  if (!adminUrl) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL user that may create databases.');
  const folder = sqliteDatabase();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = `/${name}`;
  return {
    env: { ...folder.env, DATABASE_URL: url.href },
    async drop() {
      await folder.drop();
      await runSql(adminUrl, `drop database ${name} with (force)`);
    },
  };
}

/** An empty database of its own: on PostgreSQL if `TEST_DATABASE_URL` is set, else on SQLite. */
export async function freshDatabase(): Promise<TestDatabase> {
  return POSTGRES_URL ? postgresDatabase() : sqliteDatabase();
}

/** Runs SQL without the server's code, which would migrate the database first. */
export async function runScript({ env }: TestDatabase, script: string) {
  if (env.DATABASE_URL) await runSql(env.DATABASE_URL, script);
  else new Sqlite(sqlitePath(env.DATA_DIR)).exec(script).close();
}
