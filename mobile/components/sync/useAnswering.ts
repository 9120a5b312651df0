import { useRef } from 'react';
import { useDiaryActions } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import type { RefusedItem } from '@/sync/views/outboxViews';

/** An answered card leaves, and the next one slides under the thumb. */
const DOUBLE_TAP_MS = 500;

/** Carries a choice out, and may give the way to take it back. */
export type Choice = () => Promise<(() => Promise<void>) | void>;

/** Settles items under "Not saved", and says so in a toast whose Undo lists them again. */
export type Answer = (items: readonly RefusedItem[], choice: Choice, text: string) => Promise<void>;

export function useAnswering(): Answer {
  const { relist } = useDiaryActions();
  const { show, showFailure } = useToaster();
  const isSettling = useRef(false);

  return async (items, choice, text) => {
    if (isSettling.current) return;
    isSettling.current = true;
    try {
      const takeBack = await choice();
      const undo = async (): Promise<void> => {
        await takeBack?.();
        await relist(...items);
      };
      show({ text, action: { label: 'Undo', onPress: () => undo().catch(showFailure) } });
    } catch (error) {
      showFailure(error);
    }
    setTimeout(() => (isSettling.current = false), DOUBLE_TAP_MS);
  };
}
