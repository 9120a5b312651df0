import type { Weighing } from '@driver-health/core/records';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { useDialog } from '@/context/DialogContext';
import { useDiaryActions, useWeighings } from '@/context/DiaryContext';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import type { RefusedItem } from '@/sync/views/outboxViews';
import { SET_ASIDE } from '@/sync/sender';
import { kgText } from '@/utils/format';
import { describeWrite, fixRoute } from './describeWrite';
import { ProblemCard } from './ProblemCard';

function WhichWeight({
  entry,
  mine,
  other,
}: {
  entry: RefusedItem;
  mine: Weighing;
  other: Weighing;
}): ReactNode {
  const { save, discard } = useDiaryActions();
  const { showFailure } = useToaster();
  return (
    <ProblemCard
      write={entry.write}
      reason={`Another device saved ${kgText(other.kg)} for this date. Which weight do you want to keep?`}
    >
      <Inline align="stretch">
        <Button
          flex={1}
          kind="partner"
          label={`Keep ${kgText(other.kg)}`}
          onPress={() => discard(entry).catch(showFailure)}
        />
        <Button
          flex={1}
          label={`Keep ${kgText(mine.kg)}`}
          onPress={() => save('weights', { ...mine, replace: true }).catch(showFailure)}
        />
      </Inline>
    </ProblemCard>
  );
}

/** A write that the server refused, with its reason and the ways on. */
export function RefusedCard({ entry }: { entry: RefusedItem }): ReactNode {
  const router = useRouter();
  const { role } = useSession();
  const { discard, sendAgain } = useDiaryActions();
  const { confirm } = useDialog();
  const { showFailure } = useToaster();
  const weighings = useWeighings();
  const { write, refusal } = entry;

  if (write.kind === 'save' && refusal.code === 'date_taken') {
    const mine = write.record as Weighing;
    const other = weighings.find(({ id, date }) => date === mine.date && id !== mine.id);
    if (other) return <WhichWeight entry={entry} mine={mine} other={other} />;
  }

  const { title } = describeWrite(write);
  const route = role === 'driver' ? fixRoute(write) : null;
  const canResend = refusal.code === SET_ASIDE.code || (!route && write.kind !== 'damaged');
  const askAndDiscard = async (): Promise<void> => {
    const question = {
      title: 'Discard this change?',
      message: title,
      confirmLabel: 'Discard',
      destructive: true,
    };
    if (await confirm(question)) await discard(entry).catch(showFailure);
  };
  return (
    <ProblemCard write={write} reason={refusal.message}>
      <Inline align="stretch">
        <Button flex={1} kind="partner" label="Discard" spoken={`Discard ${title}`} onPress={askAndDiscard} />
        {route && <Button flex={1} label="Fix" spoken={`Fix ${title}`} onPress={() => router.push(route)} />}
      </Inline>
      {canResend && (
        <Button
          kind="link"
          label="Send again"
          spoken={`Send again: ${title}`}
          onPress={() => sendAgain(entry).catch(showFailure)}
        />
      )}
    </ProblemCard>
  );
}
