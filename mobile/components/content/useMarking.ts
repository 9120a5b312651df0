import { localInstant } from '@driver-health/core/time/instants';
import { useCallback } from 'react';
import { useContentActions } from '@/context/ContentContext';
import { useToaster } from '@/context/ToasterContext';

type SetMark = (mark: 'readAt' | 'completedAt', on: boolean) => Promise<void>;

/** Sets or clears one of an item's marks, and shows it if that could not be stored. */
export function useMarking(contentId: string): SetMark {
  const { mark } = useContentActions();
  const { showFailure } = useToaster();
  return useCallback(
    (name, on) => mark({ contentId, [name]: on ? localInstant(Date.now()) : null }).catch(showFailure),
    [contentId, mark, showFailure],
  );
}
