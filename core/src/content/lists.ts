import type { Content, ContentMark } from '../records';
import { daysFromTo, type PlainDate } from '../time/dates';
import { epochOf } from '../time/instants';

const publishedEpoch = (item: Content): number => epochOf(item.publishedAt ?? item.updatedAt);

/** What drivers see, by `publishedAt` and then id. An editor's copy of a list also holds drafts. */
export function publishedInOrder(items: readonly Content[]): Content[] {
  return items
    .filter((item) => item.status === 'published')
    .sort((a, b) => publishedEpoch(a) - publishedEpoch(b) || (a.id < b.id ? -1 : 1));
}

/** The same tip for every driver on a date: day of the year, from 1, modulo the number of tips. */
export function tipOfTheDay(tips: readonly Content[], date: PlainDate): Content | undefined {
  const published = publishedInOrder(tips);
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
