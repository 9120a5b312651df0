import { sql, type ColumnDefinitionBuilder as Column, type Kysely } from 'kysely';

const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.notNull().primaryKey();
const owner = (column: Column): Column => column.notNull().references('users.uid').onDelete('cascade');

async function createAccounts({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('uid', 'uuid', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text')
    .addColumn('role', 'text', required)
    .addColumn('profile', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('uid', 'uuid', owner)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('uid').execute();
  await schema
    .createTable('reset_codes')
    .addColumn('uid', 'uuid', (column) => owner(column).primaryKey())
    .addColumn('code_hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('throttles')
    .addColumn('email_hash', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .addPrimaryKeyConstraint('throttles_key', ['email_hash', 'action'])
    .execute();
}

async function createDiary({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('diary')
    .addColumn('uid', 'uuid', owner)
    .addColumn('collection', 'text', required)
    .addColumn('id', 'uuid', required)
    .addColumn('first_date', 'text')
    .addColumn('last_date', 'text')
    .addColumn('sort_at', 'bigint')
    .addColumn('record', 'text')
    // The id comes first so that no planner can prefer this key to `diary_by_date` for a list.
    .addPrimaryKeyConstraint('diary_key', ['id', 'uid', 'collection'])
    .execute();
  await schema
    .createIndex('diary_by_date')
    .on('diary')
    .columns(['uid', 'collection', 'first_date'])
    .execute();
  await schema
    .createIndex('diary_one_weight_a_date')
    .unique()
    .on('diary')
    .columns(['uid', 'first_date'])
    .where(sql.ref('collection'), '=', 'weights')
    .execute();
}

async function createContent({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('content')
    .addColumn('id', 'uuid', key)
    .addColumn('type', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('image_url', 'text')
    .addColumn('duration_sec', 'integer')
    .addColumn('status', 'text', required)
    .addColumn('announced', 'integer', required)
    .addColumn('published_at', 'bigint')
    .addColumn('updated_at', 'bigint', required)
    .execute();
  await schema
    .createTable('content_marks')
    .addColumn('uid', 'uuid', owner)
    .addColumn('content_id', 'uuid', (column) =>
      column.notNull().references('content.id').onDelete('cascade'),
    )
    .addColumn('read_at', 'text')
    .addColumn('completed_at', 'text')
    .addPrimaryKeyConstraint('content_marks_key', ['uid', 'content_id'])
    .execute();
  await schema.createIndex('content_marks_by_content').on('content_marks').column('content_id').execute();
  await schema.createTable('milestones').addColumn('name', 'text', key).execute();
}

export async function firstRelease(db: Kysely<unknown>): Promise<void> {
  await createAccounts(db);
  await createDiary(db);
  await createContent(db);
}
