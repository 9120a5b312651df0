import type { ContentType } from '@driver-health/core/choices';
import { isPublished } from '@driver-health/core/content/lists';
import { useContentList } from '@/context/ContentContext';

export type ContentList = ReturnType<typeof useContentList>;

/** A list as drivers see it. Editors see the same outside the Editor tab. */
export function usePublished(type: ContentType): ContentList {
  const { status, items } = useContentList(type);
  return { status, items: items.filter(isPublished) };
}
