import type { Reading } from '@driver-health/core/input/reading';
import type { Helping } from '@driver-health/core/rules/foodLogs';
import type { ReactNode } from 'react';
import { EntryTimeFields } from '@/components/entries/EntryTimeFields';
import { SaveRow } from '@/components/entries/SaveRow';
import { Sheet } from '@/components/navigation/Sheet';
import { Segmented } from '@/components/ui/Segmented';
import type { MealWhen } from './MealAndTime';
import { PinButton } from './PinButton';
import { SLOT_OPTIONS } from './words';

type HelpingHandler = (helping: Helping) => unknown;

/** What the screen around an amount or a kcal-only form decides. */
export interface HelpingHost {
  title: string;
  /** Left out for a part of a meal, which has no time of its own. */
  when?: MealWhen;
  pinnable?: boolean;
  /** Whether the meal or time holds a change that leaving would lose. */
  unsaved?: boolean;
  onSave: HelpingHandler;
  onAddAnother?: HelpingHandler;
  onDelete?(): Promise<unknown>;
  onBack?(): void;
}

interface HelpingFormProps {
  host: HelpingHost;
  /** What the form holds, if it can be read. */
  helping: Helping | null;
  typed: boolean;
  tried: boolean;
  /** Shows any errors, and says whether there are none. */
  check(time: Reading<unknown>): boolean;
  children: ReactNode;
}

/** The part that every food entry shares: its meal, its time and the buttons. */
export function HelpingForm({ host, helping, typed, tried, check, children }: HelpingFormProps): ReactNode {
  const { when, onAddAnother, onDelete } = host;
  const send = (handler: HelpingHandler) => (): unknown =>
    check(when?.time.instant ?? { value: null }) && helping && handler(helping);
  const footer = (
    <SaveRow
      label={when ? 'Save' : 'Use this'}
      onSave={send(host.onSave)}
      onDelete={onDelete}
      onAddAnother={onAddAnother && send(onAddAnother)}
    />
  );
  return (
    <Sheet
      title={host.title}
      action={host.pinnable && helping && <PinButton helping={helping} mealId={null} />}
      onBack={host.onBack}
      unsaved={typed || host.unsaved}
      footer={footer}
    >
      {children}
      {when && (
        <>
          <Segmented
            captioned
            label="Meal"
            options={SLOT_OPTIONS}
            value={when.meal}
            onChange={when.setMeal}
          />
          <EntryTimeFields time={when.time} tried={tried} />
        </>
      )}
    </Sheet>
  );
}
