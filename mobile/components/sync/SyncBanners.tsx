import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Notice';
import type { SyncSummary } from '@/sync/views/outboxViews';

const KEEP_LOGGING = 'Keep logging: it is all stored on this device and sent by itself.';

/** What stands between this device and the server. */
export function SyncBanners({ reachable, mismatch, clockAheadMs }: SyncSummary): ReactNode {
  return (
    <>
      {clockAheadMs !== 0 && (
        <Banner
          tone="caution"
          icon="time-outline"
          text={`This device’s clock is ${formatDistanceStrict(0, clockAheadMs)} ${clockAheadMs > 0 ? 'fast' : 'slow'}, so new entries get the wrong time. Set the date and time in the device’s settings.`}
        />
      )}
      {mismatch !== null && <Banner tone="caution" text={`${mismatch} ${KEEP_LOGGING}`} />}
      {!reachable && (
        <Banner icon="cloud-offline-outline" text={`The server cannot be reached. ${KEEP_LOGGING}`} />
      )}
    </>
  );
}
