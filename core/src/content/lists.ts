import type { Content, ContentMark } from '../records';
import { daysFromTo, type PlainDate } from '../time/dates';
import { epochOf } from '../time/instants';

type Dated = Pick<Content, 'id' | 'type' | 'publishedAt' | 'updatedAt'>;

/** A draft that was never published counts from its last change. */
export function publishedEpoch({ publishedAt, updatedAt }: Dated): number {
  return epochOf(publishedAt ?? updatedAt);
}

/** The order of every list: by type, then as published, but newsletters newest first, and then by id. */
export function inListOrder<Item extends Dated>(items: readonly Item[]): Item[] {
  const byText = (a: string, b: string): number => Number(a > b) - Number(a < b);
  return items
    .map((item) => ({ item, time: publishedEpoch(item) * (item.type === 'newsletter' ? -1 : 1) }))
    .sort((a, b) => byText(a.item.type, b.item.type) || a.time - b.time || byText(a.item.id, b.item.id))
    .map(({ item }) => item);
}

/** Whether drivers see it. An editor's copy of a list also holds drafts. */
export function isPublished({ status }: Pick<Content, 'status'>): boolean {
  return status === 'published';
}

/** The same tip for every driver on a date: day of the year, from 1, modulo the number of tips. */
export function tipOfTheDay(tips: readonly Content[], date: PlainDate): Content | undefined {
  const published = inListOrder(tips.filter(isPublished));
  const dayOfYear = daysFromTo(`${date.slice(0, 4)}-01-01`, date) + 1;
  return published[dayOfYear % published.length];
}

export function isUnread(item: Content, marks: ReadonlyMap<string, ContentMark>): boolean {
  return !marks.get(item.id)?.readAt;
}

export interface CategoryGroup {
  /** Empty for the items without a category. */
  category: string;
  items: Content[];
}

/** Groups alphabetically, with the uncategorised last. "Health" and "health" are one group. */
export function groupedByCategory(items: readonly Content[]): CategoryGroup[] {
  const groups = new Map<string, CategoryGroup>();
  for (const item of items) {
    const key = item.category.toLowerCase();
    const group = groups.get(key) ?? { category: item.category, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (a, b) => Number(!a.category) - Number(!b.category) || a.category.localeCompare(b.category),
  );
}
