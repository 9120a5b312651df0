import { startTransition, useEffect, useState } from 'react';

/** Follows a value once the frame is drawn. `useDeferredValue` would start its work before that. */
export function useAfterFrame<T>(value: T, first = value): T {
  const [followed, setFollowed] = useState(first);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setFollowed(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return followed;
}

/** For the lower part of a screen, so that its top does not wait for it. */
export function useAfterFirstFrame(): boolean {
  return useAfterFrame(true, false);
}
