import { checksumOf } from './checksum';
import { sumOf } from './numbers';
import type { Instant } from './time/instants';

/**
 * The entity tag of a list of records, in any order. The app works it out from what it holds, so it stays
 * right through the app's own writes and through a lost page, with nothing more to store.
 */
export function listTag(records: readonly { id: string; editedAt: Instant }[]): string {
  return `W/"${sumOf(records, ({ id, editedAt }) => checksumOf(id + editedAt))}"`;
}
