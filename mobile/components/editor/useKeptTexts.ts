import type { Editing } from '@driver-health/core/content/editing';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useUnsentTexts } from '@/context/ContentContext';
import { textDropped } from '@/sync/content/unsentTexts';

/** This editor's unsent texts, or null until they are read. */
export function useKeptTexts(): Editing[] | null {
  const unsent = useUnsentTexts();
  const [kept, setKept] = useState<Editing[] | null>(null);
  const read = useCallback(() => void unsent.all().then(setKept), [unsent]);
  useFocusEffect(read);
  useEffect(() => textDropped.subscribe(read), [read]);
  return kept;
}
