import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity, so that the rows which hold it are not drawn again. */
export function useSteadyHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
