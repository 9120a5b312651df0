import { checksumOf } from './checksum';
import { sumOf } from './numbers';
import type { Instant } from './time/instants';

/**
 * Stands for a list of records, in any order. The app works it out from what it holds, so it stays right
 * through the app's own writes and through a lost page, with nothing more to store.
 */
export function listSum(records: readonly { id: string; editedAt: Instant }[]): number {
  return sumOf(records, ({ id, editedAt }) => checksumOf(id + editedAt));
}

/** A list's entity tag. */
export function tagOfSum(sum: number): string {
  return `W/"${sum}"`;
}

export function listTag(records: Parameters<typeof listSum>[0]): string {
  return tagOfSum(listSum(records));
}
