import type { Content } from '@driver-health/core/records';
import type { ContentRow } from '../db/tables';

/** All in the index `content_versions`, so reading them touches no text. */
export const VERSION_COLUMNS = ['id', 'type', 'published_at', 'updated_at'] as const;
export const OUTLINE_COLUMNS = [
  ...VERSION_COLUMNS,
  'title',
  'category',
  'image_url',
  'duration_sec',
  'status',
] as const;

export function versionOf(
  row: Pick<ContentRow, (typeof VERSION_COLUMNS)[number]>,
): Pick<Content, 'id' | 'type' | 'publishedAt' | 'updatedAt'> {
  return {
    id: row.id,
    type: row.type,
    publishedAt: row.published_at === null ? null : new Date(row.published_at).toISOString(),
    updatedAt: new Date(row.updated_at).toISOString(),
  };
}

export function outlineOf(row: Pick<ContentRow, (typeof OUTLINE_COLUMNS)[number]>): Omit<Content, 'body'> {
  const { title, category, status } = row;
  return {
    ...versionOf(row),
    title,
    category,
    imageUrl: row.image_url,
    durationSec: row.duration_sec,
    status,
  };
}

export function contentOf(row: ContentRow): Content {
  return { ...outlineOf(row), body: row.body };
}
