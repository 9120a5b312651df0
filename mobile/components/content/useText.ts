import { hasText } from '@driver-health/core/content/copies';
import type { Content } from '@driver-health/core/records';
import { useEffect, useState } from 'react';
import { useContentActions } from '@/context/ContentContext';

interface TextFetch {
  failed: boolean;
  retry(): void;
}

/** Fetches an item's text if the device does not hold it. */
export function useText(item: Content | undefined): TextFetch {
  const { fetchText } = useContentActions();
  const [failedId, setFailedId] = useState<string | null>(null);
  const lacking = item && !hasText(item) ? item : undefined;
  const failed = failedId === lacking?.id;
  useEffect(() => {
    if (lacking && !failed) fetchText(lacking.type, lacking.id).catch(() => setFailedId(lacking.id));
  }, [fetchText, lacking, failed]);
  return { failed, retry: () => setFailedId(null) };
}
