import { useRef } from 'react';

const DOUBLE_TAP_MS = 500;

/** For controls that turn into their opposite, where a double tap's second half would undo its first. */
export function useSingleTap(): (action: () => unknown) => void {
  const lastTap = useRef(-Infinity);
  return (action) => {
    if (Math.abs(Date.now() - lastTap.current) < DOUBLE_TAP_MS) return;
    lastTap.current = Date.now();
    action();
  };
}
