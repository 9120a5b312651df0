import { readRoster } from '@driver-health/core/import/readRoster';
import {
  editsFor,
  planImport,
  rangeToCompare,
  strainsAfter,
  type DutyChange,
} from '@driver-health/core/roster/plan';
import type { Roster } from '@driver-health/core/roster/roster';
import { titleGroups } from '@driver-health/core/roster/titles';
import { useState, type ReactNode } from 'react';
import { UncomparedNote } from '@/components/rota/UncomparedNote';
import { useDutySaving } from '@/components/rota/useDutySaving';
import { dotted } from '@/components/shifts/blockLooks';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { useDiaryRange } from '@/context/DiaryContext';
import { countText } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { DutyChangeRow } from './DutyChangeRow';
import { ImportFlow } from './ImportFlow';
import { Preview, type PreviewStep } from './Preview';
import { TitleTicks } from './TitleTicks';
import { useTitleChoices, type TitleChoices } from './useTitleChoices';

const SUMMARY_WORDS = {
  new: 'new',
  changed: 'changed',
  removed: 'gone',
  same: 'in your diary',
};

function summaryOf(changes: readonly DutyChange[]): string {
  const counts = Object.entries(SUMMARY_WORDS).map(([status, words]) => {
    const { length } = changes.filter((change) => change.status === status);
    return length > 0 && `${length} ${words}`;
  });
  return dotted(...counts) || 'No duties';
}

/** What the button says, and then the toast. */
function wordsFor(accepted: readonly DutyChange[]): [action: string, done: string] {
  const removed = accepted.filter(({ status }) => status === 'removed').length;
  const imported = accepted.length - removed;
  const duties = countText(imported || removed, 'duty', 'duties');
  if (imported === 0) return [removed > 0 ? `Remove ${duties}` : 'Nothing to import', `${duties} removed`];
  return removed > 0
    ? [`Import ${duties}, remove ${removed}`, `${duties} imported, ${removed} removed`]
    : [`Import ${duties}`, `${duties} imported`];
}

function RosterPreview({
  roster,
  titles,
  step,
}: {
  roster: Roster;
  titles: TitleChoices;
  step: PreviewStep;
}): ReactNode {
  const now = useNow();
  const { status, timeBlocks } = useDiaryRange(rangeToCompare(roster));
  const save = useDutySaving(timeBlocks);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});

  const groups = titleGroups(roster.duties);
  const wanted = groups.filter(titles.isWanted).flatMap(({ duties }) => duties);
  const { changes, skipped } = planImport(roster, wanted, timeBlocks, now);
  const isTicked = ({ key, proposed }: DutyChange): boolean => ticks[key] ?? proposed;
  const accepted = changes.filter(isTicked);
  const edits = editsFor(accepted);
  const strains = strainsAfter(edits, timeBlocks);
  const [action, done] = wordsFor(accepted);

  return (
    <Preview
      {...step}
      label="Duties"
      items={changes}
      skipped={skipped}
      renderItem={(change) => (
        <DutyChangeRow
          change={change}
          strain={strains.get(change.duty.start)}
          ticked={isTicked(change)}
          onChange={(ticked) => setTicks({ ...ticks, [change.key]: ticked })}
        />
      )}
      footer={
        <Button
          label={action}
          busy={status === 'loading'}
          disabled={accepted.length === 0}
          onPress={() => save(edits, done)}
        />
      }
    >
      {status === 'absent' && <UncomparedNote />}
      <TitleTicks groups={groups} choices={titles} />
      <Txt variant="strong">{summaryOf(changes)}</Txt>
    </Preview>
  );
}

export function ImportRoster({ title }: { title: string }): ReactNode {
  const titles = useTitleChoices();
  return (
    <ImportFlow
      title={title}
      intro="Choose your roster as a calendar file (.ics), or as a table saved as CSV."
      exampleLines={'Mon 15 Mar 0544-1530\nTue 16 Mar rest\nWed 17 Mar PZ1/21 15:25-00:34'}
      read={readRoster}
      preview={(roster, step) => <RosterPreview roster={roster} titles={titles} step={step} />}
    />
  );
}
