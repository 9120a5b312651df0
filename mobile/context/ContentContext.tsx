import type { ContentType } from '@driver-health/core/choices';
import type { ContentMark } from '@driver-health/core/records';
import type { MarkChange } from '@driver-health/core/schemas/content';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import type { ContentEdit } from '@/sync/api/contentCalls';
import type { SaveOutcome } from '@/sync/content/contentFeed';
import { unsentTexts, type UnsentTexts } from '@/sync/content/unsentTexts';
import { device } from '@/sync/device';
import type { DiaryState } from '@/sync/state';
import { contentList, contentMarks, hasUnreadIssue, type ContentList } from '@/sync/views/contentViews';
import type { NewsletterNotice } from '@/sync/platform';
import { signedOut, useDiaryView, useOpenDiary } from './openDiary';

export interface ContentActions {
  /** Goes through the outbox, so it works offline. */
  mark(change: MarkChange): Promise<void>;
  /** Needs the network. It rejects with a message fit to show, and `field` where one is at fault. */
  saveContent(edit: ContentEdit): Promise<SaveOutcome>;
  deleteContent(id: string): Promise<void>;
  fetchText(type: ContentType, id: string): Promise<void>;
}

/** The last fetched items of a type, in list order. An editor's include drafts. */
export function useContentList(type: ContentType): ContentList {
  return useDiaryView(useCallback((state) => contentList(state, type), [type]));
}

/** By content id. */
export function useContentMarks(): ReadonlyMap<string, ContentMark> {
  const marks = useDiaryView(contentMarks);
  return useMemo(() => new Map(marks.map((mark) => [mark.contentId, mark])), [marks]);
}

export function useHasUnreadIssue(): boolean {
  return useDiaryView(hasUnreadIssue);
}

export function useContentActions(): ContentActions {
  const diary = useOpenDiary();
  return useMemo(
    () => ({
      mark: diary?.actions.mark ?? signedOut,
      saveContent: (edit) => diary?.content.save(edit) ?? signedOut(),
      deleteContent: (id) => diary?.content.remove(id) ?? signedOut(),
      fetchText: (type, id) => diary?.content.fetchText(type, id) ?? signedOut(),
    }),
    [diary],
  );
}

const selectUid = ({ account }: DiaryState): string => account.uid;

export function useUnsentTexts(): UnsentTexts {
  const uid = useDiaryView(selectUid);
  return useMemo(() => unsentTexts(device.store, uid), [uid]);
}

/** Calls back when an issue is published while the app is open. */
export function useNewsletterEvent(listener: (issue: NewsletterNotice) => void): void {
  const diary = useOpenDiary();
  const onPublished = useEffectEvent(listener);
  useEffect(() => diary?.stream.published.subscribe((issue) => onPublished(issue)), [diary]);
}
