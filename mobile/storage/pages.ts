import type { RecordOf } from '@driver-health/core/collections';
import type { Content, ContentMark, Profile } from '@driver-health/core/records';

/** The cache of what the server holds: a shelf per kind of row, and pages on each shelf. */
export interface RowOf extends RecordOf {
  profile: Profile;
  marks: ContentMark;
  content: Content;
  /** Its one empty page says that the account began on this device, so a month without a page is empty. */
  'began-here': never;
}

export type ShelfName = keyof RowOf;

export interface Page<Row = object> {
  /** False where it only holds this device's own writes to a month that was never fetched. */
  complete: boolean;
  rows: readonly Row[];
}

/** Pages by month, year or content type. A shelf with a single page calls it `WHOLE`. */
export type Shelf<Row = object> = Readonly<Record<string, Page<Row>>>;
export type Shelves = { readonly [S in ShelfName]?: Shelf<RowOf[S]> };

export interface PageAddress {
  shelf: ShelfName;
  part: string;
}

export interface PageChange extends PageAddress {
  page: Page;
}

export const WHOLE = 'all';
export const BEGAN_HERE: PageAddress = { shelf: 'began-here', part: WHOLE };

export const MONTHLY = ['food-logs', 'activities', 'time-blocks'] as const;
export type MonthlyCollection = (typeof MONTHLY)[number];

export function isMonthly(shelf: ShelfName): shelf is MonthlyCollection {
  return (MONTHLY as readonly string[]).includes(shelf);
}

export function pageName({ shelf, part }: PageAddress): string {
  return `${shelf}/${part}`;
}

export function pageAddress(name: string): PageAddress {
  const [shelf, part] = name.split('/') as [ShelfName, string];
  return { shelf, part };
}
