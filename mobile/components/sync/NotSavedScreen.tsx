import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Banner, EmptyNote } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useDiaryActions, useOutbox, useSyncSummary } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import { describeWrite } from './describeWrite';
import { ProblemCard } from './ProblemCard';
import { RefusedCard } from './RefusedCard';

/** A month's backlog is hundreds of writes; the first few say enough. */
const WAITING_SHOWN = 20;

/** Everything that the server does not have: what it refused, and what waits for a signal. */
export function NotSavedScreen(): ReactNode {
  const { waiting, refused, stuck } = useOutbox();
  const { reachable } = useSyncSummary();
  const { refresh, setStuckAside } = useDiaryActions();
  const { showFailure } = useToaster();
  const [syncing, setSyncing] = useState(false);

  const syncNow = async (): Promise<void> => {
    setSyncing(true);
    await refresh();
    setSyncing(false);
  };
  const footer =
    waiting.length > 0 || !reachable ? (
      <Button kind="tinted" icon="sync-outline" label="Sync now" busy={syncing} onPress={syncNow} />
    ) : undefined;
  return (
    <Sheet title={refused.length > 0 ? 'Not saved' : 'Sync'} footer={footer}>
      {refused.map((entry) => (
        <RefusedCard key={entry.key} entry={entry} />
      ))}
      {stuck && (
        <ProblemCard
          write={stuck.write}
          reason="The server keeps failing on this change, and later ones wait behind it."
        >
          <Button kind="partner" label="Set it aside" onPress={() => setStuckAside().catch(showFailure)} />
        </ProblemCard>
      )}
      {!reachable && (
        <Banner
          icon="cloud-offline-outline"
          text="The server cannot be reached. Keep logging: it is all stored on this device and sent by itself."
        />
      )}
      {waiting.length > 0 && (
        <Card flush eyebrow="Waiting to sync">
          {waiting.slice(0, WAITING_SHOWN).map(({ key, write }, index) => (
            <Row key={key} divided={index > 0} {...describeWrite(write)} />
          ))}
          {waiting.length > WAITING_SHOWN && (
            <Row divided titleTone="quiet" title={`and ${waiting.length - WAITING_SHOWN} more`} />
          )}
        </Card>
      )}
      {waiting.length + refused.length === 0 && !stuck && (
        <EmptyNote
          icon="cloud-done-outline"
          title="Everything is saved"
          text="The server has all that you logged."
        />
      )}
    </Sheet>
  );
}
