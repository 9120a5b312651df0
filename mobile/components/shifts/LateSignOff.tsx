import type { TimeBlock } from '@driver-health/core/records';
import { clockOf, minutesFromTo, type Instant } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { saving } from '@/sync/steps';
import { briefDuration, editorOf } from './blockLooks';

const QUESTION = 'When did you sign off?';

interface LateSignOffProps {
  /** The last part of the duty. */
  part: TimeBlock;
  ends: readonly Instant[];
  now: Instant;
}

export function LateSignOff({ part, ends, now }: LateSignOffProps): ReactNode {
  const router = useRouter();
  const { commit } = useEntryActions();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function signOffAt(end: Instant): Promise<boolean> {
    close();
    // The added time is free, so any nap within the duty was agreed to before.
    return commit(saving('time-blocks', [{ ...part, end, rotaId: null, confirmOverlap: true }]), {
      text: `Sign-off moved to ${clockOf(end)}`,
      stay: true,
    });
  }

  function openForm(): void {
    close();
    router.navigate(editorOf(part));
  }

  return (
    <>
      <Button kind="link" label="Ran late?" onPress={() => setOpen(true)} />
      {open && (
        <BottomPanel label={QUESTION} onDismiss={close}>
          <Txt variant="sheetTitle" role="heading">
            {QUESTION}
          </Txt>
          <Txt tone="quiet">{`Your diary says ${clockOf(part.end)}.`}</Txt>
          <Inline wrap style={{ marginVertical: SPACE.sm }}>
            {ends.map((end) => (
              <Chip
                key={end}
                label={clockOf(end)}
                detail={end === now ? 'Now' : `+${briefDuration(minutesFromTo(part.end, end))}`}
                onPress={() => signOffAt(end)}
              />
            ))}
          </Inline>
          <Inline align="stretch">
            <Button flex={1} kind="partner" label="Cancel" onPress={close} />
            <Button flex={1} kind="tinted" label="Another time" onPress={openForm} />
          </Inline>
        </BottomPanel>
      )}
    </>
  );
}
