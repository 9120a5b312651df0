import type { MealSlot } from '@driver-health/core/choices';
import type { Reading } from '@driver-health/core/input/reading';
import type { Helping } from '@driver-health/core/rules/foodLogs';
import type { Instant } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { EntryTimeFields } from '@/components/entries/EntryTimeFields';
import type { EntryTime } from '@/components/entries/useEntryTime';
import { SaveRow } from '@/components/entries/SaveRow';
import { Sheet } from '@/components/navigation/Sheet';
import { Segmented } from '@/components/ui/Segmented';
import { SLOT_OPTIONS } from './words';

export interface Sitting {
  meal: MealSlot;
  setMeal(meal: MealSlot): void;
  time: EntryTime;
}

export type HelpingHandler = (helping: Helping, eatenAt: Instant) => Promise<unknown>;

/** What the screen around an amount or a kcal-only form decides. */
export interface HelpingHost {
  title: string;
  sitting: Sitting;
  /** Whether the meal or time holds a change that leaving would lose. */
  unsaved?: boolean;
  onSave: HelpingHandler;
  onAddAnother?: HelpingHandler;
  onDelete?(): Promise<unknown>;
  onBack?(): void;
}

interface HelpingFormProps {
  host: HelpingHost;
  typed: boolean;
  tried: boolean;
  /** Shows any errors, and gives the helping if there are none. */
  submit(time: Reading<Instant>): { helping: Helping; eatenAt: Instant } | null;
  children: ReactNode;
}

/** The part that every food entry shares: its meal, its time and the buttons. */
export function HelpingForm({ host, typed, tried, submit, children }: HelpingFormProps): ReactNode {
  const { sitting, onAddAnother, onDelete } = host;
  const send = (handler: HelpingHandler) => (): Promise<unknown> | null => {
    const entry = submit(sitting.time.instant);
    return entry && handler(entry.helping, entry.eatenAt);
  };
  const footer = (
    <SaveRow
      onSave={send(host.onSave)}
      onDelete={onDelete}
      onAddAnother={onAddAnother && send(onAddAnother)}
    />
  );
  return (
    <Sheet title={host.title} onBack={host.onBack} unsaved={typed || host.unsaved} footer={footer}>
      {children}
      <Segmented
        captioned
        label="Meal"
        options={SLOT_OPTIONS}
        value={sitting.meal}
        onChange={sitting.setMeal}
      />
      <EntryTimeFields time={sitting.time} tried={tried} />
    </Sheet>
  );
}
