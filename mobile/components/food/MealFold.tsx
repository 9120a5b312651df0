import { MEAL_SLOTS, type MealSlot } from '@driver-health/core/choices';
import type { FoodLog } from '@driver-health/core/records';
import type { PlainDate } from '@driver-health/core/time/dates';
import { clockOf } from '@driver-health/core/time/instants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FoldingRow } from '@/components/entries/FoldingRow';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { IconButton } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touch, type PressHandler } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { removing } from '@/sync/steps';
import { kcalText } from '@/utils/format';
import { amountText, SLOT_NAMES, totalText } from './words';

interface LoggedMeal {
  meal: MealSlot;
  day: PlainDate;
  logs: readonly FoodLog[];
}

interface MealFoldProps extends LoggedMeal {
  onAdd(meal: MealSlot): unknown;
  /** Left out where there is nothing to repeat. */
  onRepeat?(meal: MealSlot): unknown;
}

export function MealFold({ meal, day, logs, onAdd, onRepeat }: MealFoldProps): ReactNode {
  const title = SLOT_NAMES[meal];
  return (
    <FoldingRow
      title={title}
      divided={meal !== MEAL_SLOTS[0]}
      summary={logs.length > 0 ? totalText(logs, ' · ') : undefined}
      action={
        onRepeat && (
          <IconButton icon="repeat" size={24} label={`Repeat last ${title}`} onPress={() => onRepeat(meal)} />
        )
      }
      onAdd={() => onAdd(meal)}
    >
      {logs.map((log) => (
        <FoodRow key={log.id} log={log} day={day} />
      ))}
      <MealActions meal={meal} day={day} logs={logs} />
    </FoldingRow>
  );
}

function FoodRow({ log, day }: { log: FoodLog; day: PlainDate }): ReactNode {
  const clock = clockOf(log.eatenAt);
  return (
    <Row
      divided
      title={log.foodName}
      detail={log.grams === null ? clock : `${clock} · ${amountText(log)}`}
      value={kcalText(log.kcal)}
      onPress={() => router.navigate({ pathname: '/edit-food', params: { id: log.id, date: day } })}
    />
  );
}

function MealActions({ meal, day, logs }: LoggedMeal): ReactNode {
  const { commit } = useEntryActions();
  const title = SLOT_NAMES[meal];
  const open = (pathname: '/copy-meal' | '/move-meal' | '/saved-meal') => (): void =>
    router.navigate({ pathname, params: { meal, date: day } });
  const remove = (): Promise<unknown> =>
    commit(removing('food-logs', logs), { text: `Deleted ${title}, ${totalText(logs)}`, stay: true });
  return (
    <View style={useStyles().actions}>
      <Action icon="bookmark-outline" label="Save as meal" of={title} onPress={open('/saved-meal')} />
      <Action icon="copy-outline" label="Copy" of={title} onPress={open('/copy-meal')} />
      <Action icon="arrow-redo-outline" label="Move" of={title} onPress={open('/move-meal')} />
      <Action icon="trash-outline" label="Delete" of={title} onPress={remove} />
    </View>
  );
}

function Action(props: { icon: IconName; label: string; of: string; onPress: PressHandler }): ReactNode {
  return (
    <Touch aria-label={`${props.label}: ${props.of}`} onPress={props.onPress} style={useStyles().action}>
      <Icon name={props.icon} tone="accent" />
      <Txt variant="label" tone="accent" maxScale={1.3}>
        {props.label}
      </Txt>
    </Touch>
  );
}

const useStyles = themedSheet((palette) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderTopColor: palette.outline },
  action: { flexGrow: 1, alignItems: 'center', gap: 2, padding: SPACE.sm },
}));
