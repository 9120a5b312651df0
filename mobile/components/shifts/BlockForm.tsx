import type { BlockKind } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import { copyOn } from '@driver-health/core/shifts/blockCopies';
import type { Occasion } from '@driver-health/core/shifts/blockDay';
import { entriesOfKind, MAX_DUTY_PARTS } from '@driver-health/core/shifts/blockPatterns';
import { BLOCK_NOUNS, blockConflict, type Span } from '@driver-health/core/shifts/blocks';
import { totalMinutes } from '@driver-health/core/shifts/blockWeek';
import { dayOfSpan, extentOf } from '@driver-health/core/shifts/duties';
import { isInRange, plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SaveRow } from '@/components/entries/SaveRow';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateStrip } from '@/components/ui/DateStrip';
import { Labelled } from '@/components/ui/Labelled';
import { Banner } from '@/components/ui/Notice';
import { useTimeBlocks } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { countText, dateText, durationText } from '@/utils/format';
import { BLOCK_LOOKS, entryName } from './blockLooks';
import { BlockPreview } from './BlockPreview';
import { CopyDays, copyRange } from './CopyDays';
import { EntryRow } from './EntryRow';
import { PartFields } from './PartFields';
import { NapChips, PatternChips } from './PatternChips';
import { useBlockActions } from './useBlockActions';
import { useBlockDraft } from './useBlockDraft';

interface BlockFormProps {
  kind: BlockKind;
  occasion: Occasion;
  /** The parts of the entry to edit; empty for a new one. */
  stored: readonly TimeBlock[];
}

export function BlockForm({ kind, occasion, stored }: BlockFormProps): ReactNode {
  const router = useRouter();
  const draft = useBlockDraft(kind, occasion, stored);
  const { day, parts, spans } = draft;
  const [ids] = useState(() =>
    Array.from({ length: MAX_DUTY_PARTS }, (_, part) => stored[part]?.id ?? newId()),
  );
  const [copyDays, setCopyDays] = useState<PlainDate[] | null>(null);
  const [tried, setTried] = useState(false);

  const reach = copyRange(day);
  const nearby = useTimeBlocks({ from: plusDays(reach.from, -1), to: plusDays(reach.to, 1) });
  const others = [...new Set([...nearby, ...occasion.blocks])].filter(({ id }) => !ids.includes(id));
  const actions = useBlockActions(kind, stored, others);

  const valid = draft.problem ? null : spans;
  const blocks = valid?.map((span, part) => ({ ...span, id: ids[part]! }));
  const refusal = blocks
    ?.map((block) => blockConflict({ ...block, kind, confirmOverlap: true }, others))
    .find(Boolean);
  const copyTo = (date: PlainDate): Span[] | null => parts && copyOn(kind, date, parts, others);
  const copies = (copyDays ?? [])
    .filter((date) => date !== day && isInRange(date, reach))
    .map(copyTo)
    .filter((copy) => copy !== null);
  const many = copies.length > 0 && countText(copies.length + 1, BLOCK_NOUNS[kind]);
  const logged = entriesOfKind(
    nearby.filter(({ id }) => !ids.includes(id)),
    kind,
  ).filter((entry) => dayOfSpan(kind, extentOf(entry)) === day);
  const isEdit = stored.length > 0;

  async function save(): Promise<void> {
    if (!blocks || refusal) return setTried(true);
    const text = many ? `${many} saved` : `${entryName(kind, blocks)} saved for ${dateText(day)}`;
    await actions.save(blocks, copies.flat(), text);
    // If the form is still open, a second try must save the same times, whatever the diary now suggests.
    draft.setTexts(draft.texts);
    draft.setDay(day);
  }

  const saveLabel = many ? `Save ${many}` : valid ? `Save · ${durationText(totalMinutes(valid))}` : 'Save';
  const footer = (
    <>
      {refusal && <Banner tone="error" text={refusal.message} />}
      <SaveRow label={saveLabel} onSave={save} onDelete={isEdit ? actions.remove : undefined} />
    </>
  );
  const week = (
    <Button
      kind="link"
      icon="calendar-outline"
      label="Week"
      onPress={() => router.dismissTo({ pathname: '/shifts', params: { date: day } })}
    />
  );

  return (
    <Sheet
      title={`${isEdit ? 'Edit' : 'Add'} ${BLOCK_NOUNS[kind]}`}
      action={week}
      unsaved={draft.typed || copies.length > 0}
      footer={footer}
    >
      <BlockPreview kind={kind} day={day} spans={spans} others={others} now={occasion.now} />
      <Labelled label={BLOCK_LOOKS[kind].dayLabel}>
        <DateStrip value={day} today={dateOf(occasion.now)} onChange={draft.setDay} />
      </Labelled>
      <PartFields
        kind={kind}
        texts={draft.texts}
        problem={draft.problem}
        tried={tried}
        autoFocus={kind === 'work' && !isEdit && draft.patterns.length === 0}
        onChange={draft.setTexts}
      />
      {!isEdit && logged.length > 0 && (
        <Card flush eyebrow="Already logged">
          {logged.map((entry) => (
            <EntryRow key={entry[0]!.id} parts={entry} onOpen={router.replace} />
          ))}
        </Card>
      )}
      {kind === 'sleep' && !isEdit && (
        <NapChips
          onChoose={(nap, date) => {
            draft.setTexts(nap);
            draft.setDay(date);
          }}
        />
      )}
      <PatternChips kind={kind} patterns={draft.patterns} chosen={parts} onChoose={draft.setTexts} />
      {copyDays === null ? (
        <Button
          kind="partner"
          icon="copy-outline"
          label="Copy to other days"
          onPress={() => setCopyDays([])}
        />
      ) : (
        <CopyDays
          day={day}
          chosen={copyDays}
          isFree={(date) => !valid || copyTo(date) !== null}
          onChange={setCopyDays}
        />
      )}
    </Sheet>
  );
}
