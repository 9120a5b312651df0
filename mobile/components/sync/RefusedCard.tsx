import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { useDialog } from '@/context/DialogContext';
import { useDiaryActions, useRivalVersion } from '@/context/DiaryContext';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import { SET_ASIDE } from '@/sync/sender';
import type { RefusedItem } from '@/sync/views/outboxViews';
import { describeWrite, fixRoute } from './describeWrite';
import { ProblemCard } from './ProblemCard';
import { questionOver } from './questions';
import type { Answer } from './useAnswering';

/** A write that the server refused, with its reason and the ways on. */
export function RefusedCard({ item, answer }: { item: RefusedItem; answer: Answer }): ReactNode {
  const router = useRouter();
  const { role } = useSession();
  const actions = useDiaryActions();
  const { confirm } = useDialog();
  const { showFailure } = useToaster();
  const question = questionOver(item, useRivalVersion(item), actions);
  const { write, refusal } = item;
  const summary = describeWrite(write);
  const { title } = summary;
  const discard = (text: string): Promise<void> => answer([item], () => actions.discard(item), text);

  if (question) {
    const { reason, theirs, mine } = question;
    return (
      <ProblemCard summary={summary} reason={reason}>
        <Inline align="stretch">
          <Button flex={1} kind="partner" label={theirs.label} onPress={() => discard(theirs.done)} />
          <Button flex={1} label={mine.label} onPress={() => answer([item], mine.choose, mine.done)} />
        </Inline>
      </ProblemCard>
    );
  }

  const route = role === 'driver' ? fixRoute(write) : null;
  const canResend = refusal.code === SET_ASIDE.code || (!route && write.kind !== 'damaged');
  const askAndDiscard = async (): Promise<void> => {
    if (
      await confirm({
        title: 'Discard this change?',
        message: title,
        confirmLabel: 'Discard',
        destructive: true,
      })
    )
      await discard('Change discarded');
  };
  return (
    <ProblemCard summary={summary} reason={refusal.message}>
      <Inline align="stretch">
        <Button flex={1} kind="partner" label="Discard" spoken={`Discard ${title}`} onPress={askAndDiscard} />
        {route && <Button flex={1} label="Fix" spoken={`Fix ${title}`} onPress={() => router.push(route)} />}
      </Inline>
      {canResend && (
        <Button
          kind="link"
          label="Send again"
          spoken={`Send again: ${title}`}
          onPress={() => actions.sendAgain(item).catch(showFailure)}
        />
      )}
    </ProblemCard>
  );
}
