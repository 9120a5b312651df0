import { COLLECTIONS, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { Content, ContentMark, Profile } from '@driver-health/core/records';
import type { Version } from '@driver-health/core/sync/edits';

/** A record that was deleted, kept so that a restored server can be told again. */
export interface Deletion extends Version {
  collection: Collection;
  id: string;
}

/** The cache of what the server holds: a page set per kind of row, and pages on each page set. */
export interface RowOf extends RecordOf {
  profile: Profile;
  marks: ContentMark;
  content: Content;
  /** By the month in which this device learnt of them. */
  deletions: Deletion;
  /** Its one empty page says that the account began on this device, so a month without a page is empty. */
  'began-here': never;
}

export type PageSetName = keyof RowOf;

export interface Page<Row = object> {
  /** False where it only holds this device's own writes to a list that was never fetched. */
  complete: boolean;
  rows: readonly Row[];
}

/** Pages by month, year or content type. A page set with a single page calls it `WHOLE`. */
export type PageSet<Row = object> = Readonly<Record<string, Page<Row>>>;
export type PageSets = { readonly [S in PageSetName]?: PageSet<RowOf[S]> };

export interface PageAddress {
  pageSet: PageSetName;
  part: string;
}

export interface PageChange extends PageAddress {
  page: Page;
}

export const WHOLE = 'all';
export const BEGAN_HERE: PageAddress = { pageSet: 'began-here', part: WHOLE };

/** How each collection is cut into pages. Monthly ones are fetched and kept by month, the others whole. */
export const PAGING = {
  weights: 'year',
  'food-logs': 'month',
  activities: 'month',
  'time-blocks': 'month',
  foods: 'whole',
  meals: 'whole',
  pins: 'whole',
  'food-words': 'whole',
  rotas: 'whole',
  'day-marks': 'year',
} as const satisfies Record<Collection, 'month' | 'year' | 'whole'>;

export type MonthlyCollection = {
  [C in Collection]: (typeof PAGING)[C] extends 'month' ? C : never;
}[Collection];
/** The device holds all of such a collection. */
export type WholeCollection = Exclude<Collection, MonthlyCollection>;

export function isCollection(pageSet: PageSetName): pageSet is Collection {
  return pageSet in PAGING;
}

export function isMonthly(pageSet: PageSetName): pageSet is MonthlyCollection {
  return isCollection(pageSet) && PAGING[pageSet] === 'month';
}

export const MONTHLY = COLLECTIONS.filter(isMonthly);
export const HELD_WHOLE = COLLECTIONS.filter((collection) => !isMonthly(collection));

export function pageName({ pageSet, part }: PageAddress): string {
  return `${pageSet}/${part}`;
}

export function pageAddress(name: string): PageAddress {
  const [pageSet, part] = name.split('/') as [PageSetName, string];
  return { pageSet, part };
}
