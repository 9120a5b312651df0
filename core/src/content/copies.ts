// How a device's copy of the content is compared with the server's, and how much of it the device holds.
import { CONTENT_TYPES, type ContentType } from '../choices';
import { listSum } from '../listTag';
import type { Content } from '../records';

/** For each list, a text that changes whenever the list does. */
export type ContentTags = Partial<Record<ContentType, string>>;

type Version = Pick<Content, 'id' | 'type' | 'updatedAt'>;

const TEXT_CHARS_HELD = 200_000;
export const MOST_TEXTS_ASKED = 50;

export function contentTag(items: readonly Version[]): string {
  return listSum(items.map(({ id, updatedAt }) => ({ id, editedAt: updatedAt }))).toString(36);
}

export function contentTags(items: readonly Version[]): ContentTags {
  const tags = CONTENT_TYPES.map((type) => [type, contentTag(items.filter((item) => item.type === type))]);
  return Object.fromEntries(tags) as ContentTags;
}

/** No stored text is empty, so an empty one stands for a text that is not on this device. */
export function hasText({ body }: Content): boolean {
  return body !== '';
}

/** An archive has no upper bound, so only this many items at the top of a list have their text kept. */
function heldCount(items: readonly Content[]): number {
  let chars = 0;
  const last = items.findIndex(({ body }) => (chars += body.length) >= TEXT_CHARS_HELD);
  return last < 0 ? items.length : last + 1;
}

/** The list as it is stored for reading offline: every item, but only the first texts. */
export function keptContent(items: readonly Content[]): Content[] {
  const count = heldCount(items);
  return items.map((item, index) => (index < count ? item : { ...item, body: '' }));
}

/** The ids of the next texts that a device should fetch to keep. */
export function wantedTexts(items: readonly Content[]): string[] {
  const lacking = items.slice(0, heldCount(items)).filter((item) => !hasText(item));
  return lacking.slice(0, MOST_TEXTS_ASKED).map(({ id }) => id);
}
