import type { DiaryRecord } from '@driver-health/core/records';
import { useEffect, useState } from 'react';
import { useDiaryActions } from '@/context/DiaryContext';

/**
 * Holds on to the records being edited, so that their form outlives a save, a delete or a refresh, and so that its
 * save changes only what the driver changed.
 */
export function useFirstSeen<T extends DiaryRecord | readonly DiaryRecord[]>(
  records: T | undefined,
): T | undefined {
  const [seen, setSeen] = useState(records);
  if (seen === undefined && records !== undefined) setSeen(records);
  const { noteInForm } = useDiaryActions();
  useEffect(() => seen && noteInForm([seen].flat() as DiaryRecord[]), [seen, noteInForm]);
  return seen ?? records;
}
