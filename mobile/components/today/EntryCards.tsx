import { MEAL_SLOTS } from '@driver-health/core/choices';
import { totalKcal, type DayEntries } from '@driver-health/core/rules/dayTotals';
import type { PlainDate } from '@driver-health/core/time/dates';
import { clockOf } from '@driver-health/core/time/instants';
import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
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

/** A card for each meal and one for activity, which together list every entry of the day. */
export function EntryCards({
  entries,
  day,
  today,
}: {
  entries: DayEntries;
  day: PlainDate;
  today: PlainDate;
}): ReactNode {
  const router = useRouter();
  const edit = (pathname: '/edit-food' | '/add-activity', id: string) => (): void =>
    router.navigate({ pathname, params: { id, date: day } });
  return (
    <>
      {MEAL_SLOTS.map((meal) => {
        const logs = entries.foodLogs.filter((log) => log.meal === meal);
        return (
          <EntryCard
            key={meal}
            title={SLOT_NAMES[meal]}
            entries={logs}
            addAt={{ pathname: '/add-food', params: { ...dayParams(day, today), meal } }}
          >
            {logs.map(({ id, foodName, eatenAt, grams, kcal }) => (
              <Row
                key={id}
                divided
                title={foodName}
                detail={grams === null ? clockOf(eatenAt) : `${clockOf(eatenAt)} · ${grams} g`}
                value={kcalText(kcal)}
                onPress={edit('/edit-food', id)}
              />
            ))}
          </EntryCard>
        );
      })}
      <EntryCard
        title="Activity"
        entries={entries.activities}
        addAt={{ pathname: '/add-activity', params: dayParams(day, today) }}
      >
        {entries.activities.map(({ id, type, doneAt, minutes, kcal }) => (
          <Row
            key={id}
            divided
            title={type}
            detail={`${clockOf(doneAt)} · ${durationText(minutes)}`}
            value={kcalText(kcal)}
            valueTone="accent"
            onPress={edit('/add-activity', id)}
          />
        ))}
      </EntryCard>
    </>
  );
}

interface EntryCardProps {
  title: string;
  entries: readonly { kcal: number }[];
  addAt: Href;
  children: ReactNode;
}

function EntryCard({ title, entries, addAt, children }: EntryCardProps): ReactNode {
  const router = useRouter();
  return (
    <Card flush testID={`${title.toLowerCase()}-card`}>
      <Inline style={styles.header}>
        <Fill style={styles.titles}>
          <Txt variant="heading" role="heading" aria-level={2}>
            {title}
          </Txt>
          {entries.length > 0 && <Txt variant="caption">{kcalText(totalKcal(entries))}</Txt>}
        </Fill>
        <IconButton
          icon="add-circle-outline"
          size={30}
          label={`Add to ${title}`}
          onPress={() => router.navigate(addAt)}
        />
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: 2 },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
