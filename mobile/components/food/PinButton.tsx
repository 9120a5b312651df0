import type { Pin } from '@driver-health/core/meals/records';
import { foodKey, helpingAgain } from '@driver-health/core/rules/foodLogs';
import type { ReactNode } from 'react';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { Button } from '@/components/ui/Button';
import { useRecords } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { removing, saving } from '@/sync/steps';
import { useMyFoods } from './useRoutine';

type Pinnable = Pick<Pin, 'helping' | 'mealId'>;

/** Keeps a food at its present amount, or a saved meal, at the top of Add food. */
export function PinButton(subject: Pinnable): ReactNode {
  const { commit } = useEntryActions();
  const mine = useMyFoods();
  const keyOf = ({ helping, mealId }: Pinnable): string | null =>
    helping ? foodKey(helpingAgain(helping, mine)) : mealId;
  const pins = useRecords('pins').filter((pin) => keyOf(pin) === keyOf(subject));
  const isPinned = pins.length > 0;
  const toggle = (): Promise<unknown> =>
    commit(isPinned ? removing('pins', pins) : saving('pins', [{ ...subject, id: newId() }]), { stay: true });
  return (
    <Button
      kind="link"
      icon={isPinned ? 'pin' : 'pin-outline'}
      label={isPinned ? 'Unpin' : 'Pin'}
      onPress={toggle}
    />
  );
}
