import { MEAL_SLOTS, type MealSlot } from '@driver-health/core/choices';
import { lastTimeOf, mealInstant, type Routine } from '@driver-health/core/meals/routine';
import type { Activity } from '@driver-health/core/records';
import { totalKcal, type DayEntries } from '@driver-health/core/rules/dayTotals';
import type { PlainDate } from '@driver-health/core/time/dates';
import { clockOf } from '@driver-health/core/time/instants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { UsualActivity } from '@/components/activity/UsualActivity';
import { FoldingRow } from '@/components/entries/FoldingRow';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { MealFold } from '@/components/food/MealFold';
import { newLogs } from '@/components/food/newLogs';
import { useMyFoods } from '@/components/food/useRoutine';
import { namesText } from '@/components/food/words';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { saving } from '@/sync/steps';
import { durationText, kcalText } from '@/utils/format';
import { thisMinute } from '@/utils/useNow';
import { useSteadyHandler } from '@/utils/useSteadyHandler';
import { dayParams } from './dayParams';

interface EntryCardsProps {
  entries: DayEntries;
  day: PlainDate;
  today: PlainDate;
  routine: Routine;
}

/** A folding row for each meal and one for activity, which together hold every entry of the day. */
export function EntryCards({
  entries: { foodLogs, activities },
  day,
  today,
  routine,
}: EntryCardsProps): ReactNode {
  const mine = useMyFoods();
  const { commit } = useEntryActions();
  const params = dayParams(day, today);
  const repeatable = MEAL_SLOTS.filter((meal) => lastTimeOf(meal, day, routine).length > 0);

  const add = useSteadyHandler((meal: MealSlot) =>
    router.navigate({ pathname: '/add-food', params: { ...params, meal } }),
  );
  const repeat = useSteadyHandler((meal: MealSlot) => {
    const eatenAt = mealInstant(meal, day, thisMinute(), routine);
    const logs = newLogs(lastTimeOf(meal, day, routine), { meal, eatenAt }, mine);
    return commit(saving('food-logs', logs), {
      text: `Added ${namesText(logs)} at ${clockOf(eatenAt)}`,
      stay: true,
    });
  });

  return (
    <Card flush>
      {MEAL_SLOTS.map((meal) => {
        const logs = foodLogs.filter((log) => log.meal === meal);
        return (
          <MealFold
            key={meal}
            meal={meal}
            day={day}
            logs={logs}
            onAdd={add}
            onRepeat={logs.length === 0 && repeatable.includes(meal) ? repeat : undefined}
          />
        );
      })}
      <FoldingRow
        divided
        startsOpen
        title="Activity"
        footer={day === today && <UsualActivity done={activities} />}
        summary={activities.length > 0 ? `about ${kcalText(totalKcal(activities))}` : undefined}
        onAdd={() => router.navigate({ pathname: '/add-activity', params })}
      >
        {activities.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} day={day} />
        ))}
      </FoldingRow>
    </Card>
  );
}

function ActivityRow({ activity, day }: { activity: Activity; day: PlainDate }): ReactNode {
  const { id, type, doneAt, minutes, kcal } = activity;
  return (
    <Row
      divided
      title={type}
      detail={`${clockOf(doneAt)} · ${durationText(minutes)}`}
      value={kcalText(kcal)}
      valueTone="accent"
      onPress={() => router.navigate({ pathname: '/add-activity', params: { id, date: day } })}
    />
  );
}
