import { MEAL_SLOTS } from '@driver-health/core/choices';
import type { Activity, FoodLog } from '@driver-health/core/records';
import { totalKcal, type DayEntries } from '@driver-health/core/rules/dayTotals';
import type { PlainDate } from '@driver-health/core/time/dates';
import { clockOf } from '@driver-health/core/time/instants';
import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SLOT_NAMES } from '@/components/food/words';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fill, Inline } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { durationText, kcalText } from '@/utils/format';
import { dayParams } from './dayParams';

/** The cards that a phone shows without scrolling are drawn at the start; the rest follow a moment later. */
const FIRST_CARDS = 2;

interface Days {
  day: PlainDate;
  today: PlainDate;
}

// Each row and header is a component with plain props, so that a save draws only what it changed.

/** A card for each meal and one for activity, which together list every entry of the day. */
export function EntryCards({
  entries: { foodLogs, activities },
  day,
  today,
}: Days & { entries: DayEntries }): ReactNode {
  const whole = useDeferredValue(true, false);
  return (
    <>
      {MEAL_SLOTS.slice(0, whole ? undefined : FIRST_CARDS).map((meal) => {
        const logs = foodLogs.filter((log) => log.meal === meal);
        return (
          <Card key={meal} flush testID={`${meal}-card`}>
            <CardHeader meal={meal} kcal={kcalIn(logs)} day={day} today={today} />
            {logs.map((log) => (
              <FoodRow key={log.id} log={log} day={day} />
            ))}
          </Card>
        );
      })}
      {whole && (
        <Card flush testID="activity-card">
          <CardHeader kcal={kcalIn(activities)} day={day} today={today} />
          {activities.map((activity) => (
            <ActivityRow key={activity.id} activity={activity} day={day} />
          ))}
        </Card>
      )}
    </>
  );
}

const kcalIn = (entries: readonly { kcal: number }[]): number | null =>
  entries.length > 0 ? totalKcal(entries) : null;

/** Without a meal, it heads the activities. */
function CardHeader({
  meal,
  kcal,
  day,
  today,
}: Days & { meal?: FoodLog['meal']; kcal: number | null }): ReactNode {
  const title = meal ? SLOT_NAMES[meal] : 'Activity';
  const add = (): void =>
    router.navigate({
      pathname: meal ? '/add-food' : '/add-activity',
      params: { ...dayParams(day, today), ...(meal && { meal }) },
    });
  return (
    <Inline style={styles.header}>
      <Fill style={styles.titles}>
        <Txt variant="heading" role="heading" aria-level={2}>
          {title}
        </Txt>
        {kcal !== null && <Txt variant="caption">{kcalText(kcal)}</Txt>}
      </Fill>
      <IconButton icon="add-circle-outline" size={30} label={`Add to ${title}`} onPress={add} />
    </Inline>
  );
}

function FoodRow({
  log: { id, foodName, eatenAt, grams, kcal },
  day,
}: {
  log: FoodLog;
  day: PlainDate;
}): ReactNode {
  return (
    <Row
      divided
      title={foodName}
      detail={grams === null ? clockOf(eatenAt) : `${clockOf(eatenAt)} · ${grams} g`}
      value={kcalText(kcal)}
      onPress={() => router.navigate({ pathname: '/edit-food', params: { id, date: day } })}
    />
  );
}

function ActivityRow({
  activity: { id, type, doneAt, minutes, kcal },
  day,
}: {
  activity: Activity;
  day: PlainDate;
}): ReactNode {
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

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: 2 },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
