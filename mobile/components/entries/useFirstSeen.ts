import { useState } from 'react';

/** Holds on to the record being edited, so that its form outlives a save, a delete or a refresh. */
export function useFirstSeen<T>(record: T | undefined): T | undefined {
  const [seen, setSeen] = useState(record);
  if (seen === undefined && record !== undefined) setSeen(record);
  return seen ?? record;
}
