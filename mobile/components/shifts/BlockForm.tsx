import type { BlockKind } from '@driver-health/core/choices';
import { readName } from '@driver-health/core/input/text';
import { LIMITS } from '@driver-health/core/limits';
import type { TimeBlock } from '@driver-health/core/records';
import { copyOn, type Copy } from '@driver-health/core/shifts/blockCopies';
import type { Occasion } from '@driver-health/core/shifts/blockDay';
import { entriesOnDay } from '@driver-health/core/shifts/blockPatterns';
import { BLOCK_NOUNS, blockConflict, crossesMidnight } from '@driver-health/core/shifts/blocks';
import { totalMinutes } from '@driver-health/core/shifts/blockWeek';
import { dayOfSpan, extentOf } from '@driver-health/core/shifts/duties';
import { daysFromTo, plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SaveRow } from '@/components/entries/SaveRow';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateStrip } from '@/components/ui/DateStrip';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Banner } from '@/components/ui/Notice';
import { useTimeBlocks } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { useAfterFirstFrame } from '@/utils/afterFrame';
import { countText, dateText, durationText } from '@/utils/format';
import { BLOCK_LOOKS, entryName } from './blockLooks';
import { BlockPreview } from './BlockPreview';
import { CopyDays, copyWeeks } from './CopyDays';
import { DayChoice } from './DayChoice';
import { EntryRow } from './EntryRow';
import { PartFields } from './PartFields';
import { NapChips, PatternChips } from './PatternChips';
import { RosterLinks } from './RosterLinks';
import { useBlockActions } from './useBlockActions';
import { useBlockDraft } from './useBlockDraft';

interface BlockFormProps {
  kind: BlockKind;
  opening: Omit<Occasion, 'blocks'>;
  today: PlainDate;
  /** The parts of the entry to edit; empty for a new one. */
  stored: readonly TimeBlock[];
}

export function BlockForm({ kind, opening, today, stored }: BlockFormProps): ReactNode {
  const router = useRouter();
  const { day, parts, spans, input, change, ...draft } = useBlockDraft(kind, opening, stored);
  const [ids] = useState(() =>
    Array.from({ length: LIMITS.dutyParts.max }, (_, part) => stored[part]?.id ?? newId()),
  );
  const [copyDays, setCopyDays] = useState<PlainDate[]>([]);
  const [tried, setTried] = useState(false);
  const drawsAll = useAfterFirstFrame();
  const isEdit = stored.length > 0;
  const isNewShift = kind === 'work' && !isEdit;

  const weeks = copyWeeks(day, copyDays);
  const nearby = useTimeBlocks({ from: plusDays(weeks[0]!.from, -1), to: plusDays(weeks.at(-1)!.to, 2) });
  const others = nearby.filter(({ id }) => !ids.includes(id));
  const actions = useBlockActions(kind, stored, others);

  const name = draft.name.trim() === '' ? { value: null, error: undefined } : readName(draft.name);
  const valid = draft.problem ? null : spans;
  const blocks = valid?.map((span, part) => ({ ...span, id: ids[part]! }));
  const refusal = blocks
    ?.map((block) => blockConflict({ ...block, kind, confirmOverlap: true }, others))
    .find(Boolean);
  const savedDay = spans ? dayOfSpan(kind, extentOf(spans)) : day;
  const copyTo = (date: PlainDate): Copy | null =>
    parts && copyOn(kind, plusDays(date, daysFromTo(day, savedDay)), parts, others);
  const copies = copyDays.flatMap((date) => (date !== day && copyTo(date)) || []);
  const many = copies.length > 0 && countText(copies.length + 1, BLOCK_NOUNS[kind]);
  const logged = isEdit ? [] : entriesOnDay(others, kind, savedDay);

  const daysAgo = daysFromTo(day, dateOf(opening.now));
  const isEitherNight = daysAgo === 0 ? valid && crossesMidnight(extentOf(valid)) : valid && daysAgo === 1;
  const setDay = (date: PlainDate): void => change({ day: date });

  async function save(): Promise<void> {
    if (!blocks || refusal || name.error !== undefined) return setTried(true);
    const text = many ? `${many} saved` : `${entryName(kind, blocks)} saved for ${dateText(savedDay)}`;
    await actions.save({ blocks, name: name.value, copies }, text);
    // While the form is still on screen it keeps these times, whatever the diary now suggests.
    change({ day, texts: draft.texts, name: draft.name || undefined });
  }

  const saveLabel = many ? `Save ${many}` : valid ? `Save · ${durationText(totalMinutes(valid))}` : 'Save';
  const footer = (
    <>
      {refusal && <Banner tone="error" text={refusal.message} />}
      {isNewShift && opening.day === null && isEitherNight && (
        <DayChoice day={day} date={dateOf(opening.now)} onChange={setDay} />
      )}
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
      unsaved={input.texts !== undefined || input.name !== undefined || copies.length > 0}
      footer={footer}
    >
      {isNewShift && <RosterLinks onOpen={router.replace} />}
      {Boolean(stored[0]?.rotaId) && (
        <Banner icon="repeat-outline" text="From your rota. A swap or a day off changes this day alone." />
      )}
      <BlockPreview kind={kind} day={day} spans={spans} others={others} now={opening.now} />
      <Labelled label={BLOCK_LOOKS[kind].dayLabel}>
        <DateStrip value={day} today={today} onChange={setDay} />
      </Labelled>
      <PartFields
        kind={kind}
        texts={draft.texts}
        problem={draft.problem}
        tried={tried}
        onChange={(texts) => change({ texts })}
      />
      {kind === 'work' && (
        <Field
          label="Duty name"
          placeholder="Optional. A known name fills in its times"
          autoCapitalize="characters"
          autoCorrect={false}
          value={input.name ?? draft.name}
          error={name.error}
          onChangeText={(text) => change({ name: text })}
        />
      )}
      {logged.length > 0 && (
        <Card flush eyebrow="Already logged">
          {logged.map((entry) => (
            <EntryRow key={entry[0]!.id} parts={entry} onOpen={router.replace} />
          ))}
        </Card>
      )}
      {kind === 'sleep' && !isEdit && (
        <NapChips onChoose={(nap) => change({ nap, day: undefined, texts: undefined, pattern: undefined })} />
      )}
      <PatternChips
        kind={kind}
        patterns={draft.patterns}
        typedName={input.name}
        chosen={parts}
        onChoose={(pattern) => change({ pattern, texts: undefined, name: undefined, nap: undefined })}
      />
      {drawsAll && (
        <CopyDays day={day} chosen={copyDays} copyTo={valid ? copyTo : undefined} onChange={setCopyDays} />
      )}
    </Sheet>
  );
}
