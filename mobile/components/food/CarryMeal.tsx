import { mealInstant } from '@driver-health/core/meals/routine';
import { retimed } from '@driver-health/core/meals/sittings';
import type { FoodLog } from '@driver-health/core/records';
import type { PlainDate } from '@driver-health/core/time/dates';
import { clockOf } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { EntryTimeFields } from '@/components/entries/EntryTimeFields';
import { MissingEntry } from '@/components/entries/MissingEntry';
import { SaveRow } from '@/components/entries/SaveRow';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useEntryTime } from '@/components/entries/useEntryTime';
import { Sheet } from '@/components/navigation/Sheet';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { saving } from '@/sync/steps';
import { dayText } from '@/utils/format';
import { newLogs } from './newLogs';
import { useLoggedMeal } from './useLoggedMeal';
import { useRoutine } from './useRoutine';
import { namesText, SLOT_NAMES, SLOT_OPTIONS, totalText } from './words';

type Verb = 'Copy' | 'Move';

/** Copies or moves a whole meal of the diary to another slot, time or day. */
export function CarryMeal({ verb }: { verb: Verb }): ReactNode {
  const { logs, day, status } = useLoggedMeal();
  return logs ? (
    <Destination verb={verb} logs={logs} day={day} />
  ) : (
    <MissingEntry title={`${verb} meal`} status={status} />
  );
}

function Destination({
  verb,
  logs,
  day,
}: {
  verb: Verb;
  logs: readonly FoodLog[];
  day: PlainDate;
}): ReactNode {
  const first = logs[0]!;
  const { now, today } = useDiaryToday();
  const routine = useRoutine(today);
  const { commit } = useEntryActions();
  const [meal, setMeal] = useState(first.meal);
  const [tried, setTried] = useState(false);
  const time = useEntryTime(
    verb === 'Move'
      ? { day, original: first.eatenAt }
      : { usualClock: (on) => clockOf(mealInstant(meal, on, now, routine)) },
  );
  const target = `${SLOT_NAMES[meal]}, ${dayText(time.day, today)}`;

  function save(): unknown {
    const eatenAt = time.instant.value;
    if (eatenAt === undefined) return setTried(true);
    const carried =
      verb === 'Move'
        ? retimed(logs, eatenAt).map((log) => ({ ...log, meal }))
        : newLogs(logs, { meal, eatenAt }, []);
    return commit(saving('food-logs', carried), {
      text: `${verb === 'Move' ? 'Moved' : 'Copied'} to ${target}`,
    });
  }

  return (
    <Sheet
      title={`${verb} ${SLOT_NAMES[first.meal]}`}
      footer={<SaveRow label={`${verb} to ${target}`} onSave={save} />}
    >
      <Card flush>
        <Row title={namesText(logs)} detail={totalText(logs, ' · ')} />
      </Card>
      <Segmented
        captioned
        label="Meal"
        options={SLOT_OPTIONS}
        value={meal}
        onChange={(slot) => setMeal(slot)}
      />
      <EntryTimeFields time={time} tried={tried} />
    </Sheet>
  );
}
