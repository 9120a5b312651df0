import type { ContentType } from '@driver-health/core/choices';
import { isPublished } from '@driver-health/core/content/lists';
import type { Content, ContentMark } from '@driver-health/core/records';
import { pageName, WHOLE } from '../../storage/pages';
import type { LoadStatus } from './recordViews';
import type { DiaryState } from '../state';

export interface ContentList {
  status: LoadStatus;
  items: readonly Content[];
}

export function contentList({ pageSets, missed, unread }: DiaryState, type: ContentType): ContentList {
  const page = pageSets.content?.[type];
  if (page) return { status: 'ready', items: page.rows };
  const isComing = !missed.includes(type) || unread.includes(pageName({ pageSet: 'content', part: type }));
  return { status: isComing ? 'loading' : 'absent', items: [] };
}

/** Only the latest issue counts, or a new driver would have to open the whole archive to clear the dot. */
export function hasUnreadIssue(state: DiaryState): boolean {
  const latest = contentList(state, 'newsletter').items.find(isPublished);
  return (
    latest !== undefined &&
    !contentMarks(state).some(({ contentId, readAt }) => contentId === latest.id && readAt)
  );
}

export function withMark(marks: readonly ContentMark[], mark: ContentMark): ContentMark[] {
  return sortedMarks([...marks.filter(({ contentId }) => contentId !== mark.contentId), mark]);
}

export function sortedMarks(marks: readonly ContentMark[]): ContentMark[] {
  return [...marks].sort((a, b) => (a.contentId < b.contentId ? -1 : 1));
}

export function contentMarks({ pageSets, outbox }: DiaryState): readonly ContentMark[] {
  return outbox.reduce<readonly ContentMark[]>((marks, { write }) => {
    if (write.kind !== 'mark') return marks;
    const before = marks.find(({ contentId }) => contentId === write.change.contentId);
    return withMark(marks, { readAt: null, completedAt: null, ...before, ...write.change });
  }, pageSets.marks?.[WHOLE]?.rows ?? []);
}
