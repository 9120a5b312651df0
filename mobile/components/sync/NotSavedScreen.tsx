import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNote } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useDialog } from '@/context/DialogContext';
import { useDiaryActions, useMisdatedRecords, useOutbox, useSyncSummary } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import { describeWrite } from './describeWrite';
import { MisdatedCard } from './MisdatedCard';
import { ProblemCard } from './ProblemCard';
import { RefusedCard } from './RefusedCard';
import { SyncBanners } from './SyncBanners';
import { useAnswering } from './useAnswering';

/** A month's backlog is hundreds of writes; the first few say enough. */
const MOST_SHOWN = 20;

/** Everything that the server does not have: what it refused, and what waits for a signal. */
export function NotSavedScreen(): ReactNode {
  const { waiting, refused, stuck } = useOutbox();
  const summary = useSyncSummary();
  const { today, records: misdated } = useMisdatedRecords();
  const answer = useAnswering();
  const { confirm } = useDialog();
  const { refresh, discard, setStuckAside } = useDiaryActions();
  const { showFailure } = useToaster();
  const [syncing, setSyncing] = useState(false);

  const syncNow = async (): Promise<void> => {
    setSyncing(true);
    await refresh();
    setSyncing(false);
  };
  const discardAll = async (): Promise<void> => {
    if (
      await confirm({
        title: `Discard ${refused.length} changes?`,
        confirmLabel: 'Discard',
        destructive: true,
      })
    )
      await answer(refused, () => discard(...refused), `${refused.length} changes discarded`);
  };
  const footer =
    waiting.length > 0 || !summary.reachable || summary.mismatch ? (
      <Button kind="tinted" icon="sync-outline" label="Sync now" busy={syncing} onPress={syncNow} />
    ) : undefined;
  return (
    <Sheet title={refused.length > 0 ? 'Not saved' : 'Sync'} footer={footer}>
      {refused.slice(0, MOST_SHOWN).map((item) => (
        <RefusedCard key={item.key} item={item} answer={answer} />
      ))}
      {refused.length > MOST_SHOWN && (
        <Button kind="partner" label={`Discard all ${refused.length}`} onPress={discardAll} />
      )}
      {stuck && (
        <ProblemCard
          summary={describeWrite(stuck.write)}
          reason="The server keeps failing on this change, and later ones wait behind it."
        >
          <Button kind="partner" label="Set it aside" onPress={() => setStuckAside().catch(showFailure)} />
        </ProblemCard>
      )}
      <SyncBanners {...summary} />
      {misdated.slice(0, MOST_SHOWN).map((each) => (
        <MisdatedCard key={each.record.id} {...each} today={today} answer={answer} />
      ))}
      {waiting.length > 0 && (
        <Card flush eyebrow="Waiting to sync">
          {waiting.slice(0, MOST_SHOWN).map(({ key, write }, index) => (
            <Row key={key} divided={index > 0} {...describeWrite(write)} />
          ))}
          {waiting.length > MOST_SHOWN && (
            <Row divided titleTone="quiet" title={`and ${waiting.length - MOST_SHOWN} more`} />
          )}
        </Card>
      )}
      {waiting.length + refused.length + misdated.length === 0 && !stuck && (
        <EmptyNote
          icon="cloud-done-outline"
          title="Everything is saved"
          text="The server has all that you logged."
        />
      )}
    </Sheet>
  );
}
