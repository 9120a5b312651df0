import type { ContentType } from '@driver-health/core/choices';
import type { ContentMark } from '@driver-health/core/records';
import type { ContentWrite, MarkChange } from '@driver-health/core/schemas/content';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { contentList, contentMarks, type ContentList } from '@/sync/views/contentViews';
import type { NewsletterNotice } from '@/sync/platform';
import { signedOut, useDiaryView, useOpenDiary } from './openDiary';

export interface ContentActions {
  /** Goes through the outbox, so it works offline. */
  mark(change: MarkChange): Promise<void>;
  /** Needs the network. It rejects with a message fit to show, and `field` where one is at fault. */
  saveContent(write: ContentWrite & { id: string }, isNew: boolean): Promise<void>;
  deleteContent(id: string): Promise<void>;
}

/** The last fetched items of a type. An editor's include drafts. */
export function useContentList(type: ContentType): ContentList {
  return useDiaryView(useCallback((state) => contentList(state, type), [type]));
}

/** By content id. */
export function useContentMarks(): ReadonlyMap<string, ContentMark> {
  const marks = useDiaryView(contentMarks);
  return useMemo(() => new Map(marks.map((mark) => [mark.contentId, mark])), [marks]);
}

export function useContentActions(): ContentActions {
  const diary = useOpenDiary();
  return useMemo(
    () => ({
      mark: diary?.actions.mark ?? signedOut,
      saveContent: (write, isNew) => diary?.content.save(write, isNew) ?? signedOut(),
      deleteContent: (id) => diary?.content.remove(id) ?? signedOut(),
    }),
    [diary],
  );
}

/** Calls back when an issue is published while the app is open. */
export function useNewsletterEvent(listener: (issue: NewsletterNotice) => void): void {
  const diary = useOpenDiary();
  const onPublished = useEffectEvent(listener);
  useEffect(() => diary?.stream.published.subscribe((issue) => onPublished(issue)), [diary]);
}
