import { sql, type ColumnDefinitionBuilder as Column, type Kysely } from 'kysely';

const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.notNull().primaryKey();

async function rememberEndings({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('ended_sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('reason', 'text', required)
    .execute();
  await schema.createTable('deleted_accounts').addColumn('uid_hash', 'text', key).execute();
  await schema.createTable('rebuilds_due').addColumn('asked_at', 'bigint', required).execute();
  await schema
    .alterTable('users')
    .addColumn('closed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema
    .alterTable('users')
    .addColumn('access_changed_at', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
}

/** The old counts name no sender and last an hour at most, so they are not carried over. */
async function throttleBySender({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('users').addColumn('last_sender', 'text').execute();
  await schema.dropTable('throttles').execute();
  await schema
    .createTable('throttles')
    .addColumn('subject_hash', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('sender_hash', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .addPrimaryKeyConstraint('throttles_key', ['subject_hash', 'action', 'sender_hash'])
    .execute();
}

async function allowSeveralCodes(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('reset_codes').renameTo('single_codes').execute();
  await db.schema
    .createTable('reset_codes')
    .addColumn('uid', 'uuid', (column) => column.notNull().references('users.uid').onDelete('cascade'))
    .addColumn('code_hash', 'text', required)
    .addColumn('delivery', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .addPrimaryKeyConstraint('reset_codes_key', ['uid', 'code_hash'])
    .execute();
  await sql`insert into reset_codes
    select uid, code_hash, 'administrator', expires_at from single_codes where tries < 5`.execute(db);
  await db.schema.dropTable('single_codes').execute();
}

async function indexLists({ schema }: Kysely<unknown>): Promise<void> {
  await schema.dropIndex('diary_by_date').execute();
  await schema
    .createIndex('diary_by_date')
    .on('diary')
    .columns(['uid', 'collection', 'first_date', 'sort_at', 'id'])
    .execute();
  // Without it, SQLite walks through every body to reach the columns behind it.
  await schema
    .createIndex('content_versions')
    .on('content')
    .columns(['type', 'status', 'updated_at', 'published_at', 'id'])
    .execute();
}

export async function closedAccounts(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('join_codes')
    .addColumn('renewed_at', 'bigint', key)
    .addColumn('code', 'text', required)
    .execute();
  await rememberEndings(db);
  await throttleBySender(db);
  await allowSeveralCodes(db);
  await indexLists(db);
}
