import { isWithin, LIMITS } from '@driver-health/core/limits';
import type { Food } from '@driver-health/core/records';
import { startTransition, useEffect, useState } from 'react';
import { useDiaryActions } from '@/context/DiaryContext';

const TYPING_PAUSE_MS = 250;
const NONE: readonly Food[] = [];

/** What the server's larger table has for exactly this query. Nothing while it is slow or out of reach. */
export function useServerFoods(query: string): readonly Food[] {
  const { searchFoods } = useDiaryActions();
  const [answer, setAnswer] = useState({ query: '', foods: NONE });
  useEffect(() => {
    if (!isWithin(query.length, LIMITS.foodQuery)) return undefined;
    let wanted = true;
    const pause = setTimeout(() => {
      searchFoods(query).then(
        // The driver's own foods come from this device, which knows of edits that still wait.
        (foods) => {
          const tableFoods = foods.filter(({ source }) => source === 'provider');
          if (wanted) startTransition(() => setAnswer({ query, foods: tableFoods }));
        },
        () => undefined,
      );
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(pause);
    };
  }, [query, searchFoods]);
  return answer.query === query ? answer.foods : NONE;
}
