import type { Rota } from '@driver-health/core/roster/records';
import {
  changeRota,
  cycleProblem,
  rangeToChange,
  type Cycle,
  type RotaChange,
} from '@driver-health/core/roster/rota';
import type { Instant } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useDiaryRange } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { removing, saving, type Step } from '@/sync/steps';
import { countText, dateText } from '@/utils/format';
import { UncomparedNote } from './UncomparedNote';
import { useDutySaving } from './useDutySaving';

interface RotaFooterProps {
  rotas: readonly Rota[];
  cycle: Cycle;
  /** What is wrong in the form itself. */
  error: string | undefined;
  now: Instant;
}

const NEEDS_SIGNAL = 'Some of this rota’s months are not on this device. Change it when you have signal.';

const dutiesText = (count: number): string => countText(count, 'duty', 'duties');
const endingSteps = ({ dropped, shortened }: RotaChange): Step[] => [
  ...removing('rotas', dropped),
  ...saving('rotas', shortened),
];

/** Fills in the cycle from its first day, or ends the running rota there. */
export function RotaFooter({ rotas, cycle, error, now }: RotaFooterProps): ReactNode {
  const { status, timeBlocks } = useDiaryRange(rangeToChange(cycle, rotas));
  const save = useDutySaving(timeBlocks);
  const [tried, setTried] = useState(false);

  const change = changeRota(rotas, cycle.from, cycle, timeBlocks, now);
  const { filled, kept } = change.counts;
  const replaces = endingSteps(change).length > 0;
  // The old duties of a month that is not here would stay behind for good.
  const blocked = replaces && status === 'absent';
  const problem = error ?? cycleProblem(cycle);

  async function fillIn(): Promise<void> {
    if (problem) return setTried(true);
    const id = newId();
    const added = change.added.map((block) => ({ ...block, rotaId: id }));
    await save({ ...change, added }, `${dutiesText(filled)} filled in`, [
      ...endingSteps(change),
      ...saving('rotas', [{ ...cycle, id }]),
    ]);
  }

  function end(): Promise<void> {
    const ending = changeRota(rotas, cycle.from, null, timeBlocks, now);
    return save(ending, `Rota ended, ${dutiesText(ending.counts.cleared)} removed`, endingSteps(ending));
  }

  return (
    <>
      {tried && problem && <Banner tone="error" text={problem} />}
      {blocked ? <Banner tone="caution" text={NEEDS_SIGNAL} /> : status === 'absent' && <UncomparedNote />}
      {kept > 0 && !problem && (
        <Txt variant="caption">It skips {countText(kept, 'day')} that you entered, changed or worked.</Txt>
      )}
      <Inline align="stretch">
        {replaces && (
          <Button
            flex={1}
            kind="danger"
            label={`End from ${dateText(cycle.from, 'd MMM')}`}
            disabled={status !== 'ready'}
            onPress={end}
          />
        )}
        <Button
          flex={1}
          label={filled > 0 ? `Fill in ${dutiesText(filled)}` : 'Fill in'}
          busy={status === 'loading'}
          disabled={blocked}
          onPress={fillIn}
        />
      </Inline>
    </>
  );
}
