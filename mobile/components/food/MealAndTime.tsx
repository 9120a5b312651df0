import type { MealSlot } from '@driver-health/core/choices';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EntryTimeLine } from '@/components/entries/EntryTimeFields';
import type { EntryTime } from '@/components/entries/useEntryTime';
import { Column } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/metrics';
import { SLOT_OPTIONS } from './words';

/** Where in the diary food is about to go. */
export interface MealWhen {
  meal: MealSlot;
  setMeal(meal: MealSlot): void;
  time: EntryTime;
}

/** The short form of it, for a list. */
export function MealAndTime({ when }: { when: MealWhen }): ReactNode {
  return (
    <Column gap="xs" style={styles.margins}>
      <Segmented label="Meal" options={SLOT_OPTIONS} value={when.meal} onChange={when.setMeal} />
      <EntryTimeLine time={when.time} />
    </Column>
  );
}

const styles = StyleSheet.create({ margins: { paddingHorizontal: SPACE.md, paddingTop: 12 } });
