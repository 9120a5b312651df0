import type { FoodLog } from '@driver-health/core/records';
import { foodInHelping } from '@driver-health/core/rules/foodLogs';
import { useState, type ReactNode } from 'react';
import { MissingEntry } from '@/components/entries/MissingEntry';
import { useDateParam } from '@/components/entries/useDateParam';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { useEntryInEdit } from '@/components/entries/useEntryInEdit';
import { useEntryTime } from '@/components/entries/useEntryTime';
import { useSearchTables } from '@/components/entries/useSearchTables';
import { removing, saving } from '@/sync/steps';
import { AmountForm } from './AmountForm';
import type { HelpingHost } from './HelpingForm';
import { KcalOnlyForm } from './KcalOnlyForm';
import { knownFood } from './suggestions';
import { useMyFoods } from './useRoutine';

const TITLE = 'Edit food';

export function EditFoodLog(): ReactNode {
  const { entry, status } = useEntryInEdit('food-logs');
  return entry ? <LogForm log={entry} /> : <MissingEntry title={TITLE} status={status} />;
}

function LogForm({ log }: { log: FoodLog }): ReactNode {
  const { commit } = useEntryActions();
  const [meal, setMeal] = useState(log.meal);
  const time = useEntryTime({ day: useDateParam(), original: log.eatenAt });
  // The figures are the log's own; only the portion chips come from the food as it is today.
  const food = foodInHelping(log, knownFood(log, useMyFoods(), useSearchTables())?.portions);

  const host: HelpingHost = {
    title: TITLE,
    when: { meal, setMeal, time },
    unsaved: time.changed || meal !== log.meal,
    onSave: (helping) =>
      commit(
        saving('food-logs', [
          { ...helping, id: log.id, foodId: log.foodId, meal, eatenAt: time.instant.value! },
        ]),
        {
          text: `Saved ${helping.foodName}${time.elsewhere}`,
        },
      ),
    onDelete: () => commit(removing('food-logs', [log]), { text: `Deleted ${log.foodName}` }),
  };
  if (food && log.grams !== null) return <AmountForm food={food} grams={log.grams} host={host} />;
  return <KcalOnlyForm name={log.foodName} kcal={log.kcal} host={host} />;
}
