import type { ContentType, Role } from '@driver-health/core/choices';
import { contentTags, type ContentTags } from '@driver-health/core/content/copies';
import { inListOrder } from '@driver-health/core/content/lists';
import type { Content } from '@driver-health/core/records';
import { chunksOf } from '@driver-health/core/values';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { contentOf, OUTLINE_COLUMNS, outlineOf, VERSION_COLUMNS, versionOf } from './rows';

/** Few enough that many readers of the longest texts together hold little memory. */
const ITEMS_AT_A_TIME = 5;
/** An answer of this size arrives within seconds on the slowest link. */
const TEXT_CHARS_PER_ANSWER = 50_000;

interface Selection {
  role: Role;
  type?: ContentType;
}

function visible(db: Db, { role, type }: Selection): SelectQueryBuilder<Tables, 'content', object> {
  return db
    .selectFrom('content')
    .where((where) => where.and({ type, status: role === 'editor' ? undefined : 'published' }));
}

export async function readTags(db: Db, role: Role): Promise<ContentTags> {
  return contentTags((await visible(db, { role }).select(VERSION_COLUMNS).execute()).map(versionOf));
}

export async function readOutline(db: Db, selection: Selection, since = 0): Promise<Omit<Content, 'body'>[]> {
  const rows = await visible(db, selection).select(OUTLINE_COLUMNS).where('updated_at', '>', since).execute();
  return inListOrder(rows.map(outlineOf));
}

/** In the order of `ids`, leaving out what is gone or not for this role. */
async function* readInTurn(db: Db, role: Role, ids: readonly string[]): AsyncGenerator<Content> {
  for (const some of chunksOf(ids, ITEMS_AT_A_TIME)) {
    const rows = await visible(db, { role }).selectAll().where('id', 'in', some).execute();
    yield* rows.sort((a, b) => some.indexOf(a.id) - some.indexOf(b.id)).map(contentOf);
  }
}

/** The first of the items asked for, until they fill one answer. */
export async function readTexts(db: Db, role: Role, ids: readonly string[]): Promise<Content[]> {
  const items: Content[] = [];
  let chars = 0;
  for await (const item of readInTurn(db, role, ids)) {
    items.push(item);
    if ((chars += item.body.length) >= TEXT_CHARS_PER_ANSWER) break;
  }
  return items;
}

/** Every item as JSON, read only as fast as it is taken. */
export async function* readWholeList(db: Db, selection: Selection): AsyncGenerator<string[]> {
  const versions = (await visible(db, selection).select(VERSION_COLUMNS).execute()).map(versionOf);
  const ids = inListOrder(versions).map(({ id }) => id);
  for await (const item of readInTurn(db, selection.role, ids)) yield [JSON.stringify(item)];
}
