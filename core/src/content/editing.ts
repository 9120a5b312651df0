import type { ContentType } from '../choices';
import type { Content } from '../records';
import type { Instant } from '../time/instants';
import { CONTACT_SECTION, TO_REPLACE } from './categories';
import { contentTexts, type ContentTexts } from './form';

/** An item in an editor's hands. It is all that must be kept to take the work up again. */
export interface Editing {
  id: string;
  type: ContentType;
  /** The `updatedAt` of the version being edited. A new item has none. */
  version?: Instant;
  /** That version, as the form showed it. */
  opened: ContentTexts;
  typed: ContentTexts;
}

export type ContentField = keyof ContentTexts;

export function startEditing(id: string, type: ContentType, item?: Content): Editing {
  const texts = contentTexts(type, item);
  return { id, type, version: item?.updatedAt, opened: texts, typed: texts };
}

export function changedFields(before: ContentTexts, after: ContentTexts): ContentField[] {
  return (Object.keys(before) as ContentField[]).filter((field) => before[field] !== after[field]);
}

export function changesBetween(before: ContentTexts, after: ContentTexts): Partial<ContentTexts> {
  return Object.fromEntries(changedFields(before, after).map((field) => [field, after[field]]));
}

export function isPublishing({ opened, typed }: Editing): boolean {
  return typed.status === 'published' && opened.status !== 'published';
}

export interface Merge {
  /** The colleague's version, with this editor's changes on top. */
  editing: Editing;
  theirChanges: ContentField[];
  /** Those of their changes that this editor's would replace. */
  clashes: ContentField[];
}

export function mergeWith(item: Content, { id, type, opened, typed }: Editing): Merge {
  const theirs = startEditing(id, type, item);
  const merged = { ...theirs.typed, ...changesBetween(opened, typed) };
  const theirChanges = changedFields(opened, theirs.typed);
  return {
    editing: { ...theirs, typed: merged },
    theirChanges,
    clashes: theirChanges.filter((field) => merged[field] !== theirs.typed[field]),
  };
}

/** The lines of a template that are still as the template had them. */
export function unfilledLines(body: string): string[] {
  const blanks = CONTACT_SECTION.split('\n').filter((line) => line.endsWith(':'));
  return body.split('\n').flatMap((line, index, lines) => {
    if (line.includes(TO_REPLACE)) return [TO_REPLACE];
    const goesOnBelow = /^\s+\S/.test(lines[index + 1] ?? '');
    return blanks.includes(line.trim()) && !goesOnBelow ? [line.trim().slice('- '.length)] : [];
  });
}
