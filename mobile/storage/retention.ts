import type { Collection } from '@driver-health/core/collections';
import { keptContent } from '@driver-health/core/content/copies';
import type { Content } from '@driver-health/core/records';
import { daysFromTo, plusMonths, type Month } from '@driver-health/core/time/dates';
import { isCollection, isMonthly, PAGING, type Page, type PageAddress, type PageSetName } from './pages';

const MONTHS_KEPT = 13;
const DELETION_MONTHS_KEPT = 4;

/** The months that stay on the device, newest first. Later ones, which hold rosters, stay too. */
export function keptMonths(thisMonth: Month): Month[] {
  return Array.from({ length: MONTHS_KEPT }, (_, back) => plusMonths(thisMonth, -back));
}

export function isKept({ pageSet, part }: PageAddress, thisMonth: Month): boolean {
  if (pageSet === 'deletions') return part > plusMonths(thisMonth, -DELETION_MONTHS_KEPT);
  return !isMonthly(pageSet) || part > plusMonths(thisMonth, -MONTHS_KEPT);
}

const WORTH_BESIDE_DIARY: Record<Exclude<PageSetName, Collection>, number> = {
  content: -70,
  marks: -65,
  deletions: -60,
  profile: Infinity,
  'began-here': Infinity,
};

/** What a page is worth in a full store, where the lowest goes first. A month is worth minus its age in days. */
export function worthOf({ pageSet, part }: PageAddress, thisMonth: Month): number {
  if (!isCollection(pageSet)) return WORTH_BESIDE_DIARY[pageSet];
  switch (PAGING[pageSet]) {
    case 'month':
      return -Math.abs(daysFromTo(`${part}-01`, `${thisMonth}-01`));
    case 'year':
      return Number(part) || 0;
    case 'whole':
      return 10_000;
  }
}

/** Content has no upper bound, so only the first texts of a long list are kept for reading offline. */
export function keptPart({ pageSet }: PageAddress, page: Page): Page {
  return pageSet === 'content' ? { ...page, rows: keptContent(page.rows as Content[]) } : page;
}
