import type { Weighing } from '@driver-health/core/records';
import { useEntryActions } from '@/components/entries/useEntryActions';
import type { RecordInput } from '@/sync/newWrites';
import { removing, saving } from '@/sync/steps';
import { kgText } from '@/utils/format';
import { useWeightQuestion } from './useWeightQuestion';

interface WeightActions {
  /** Asks first about a taken date or a jump, in one question. */
  save(weighing: RecordInput<'weights'>): Promise<void>;
  remove(): Promise<void>;
}

export function useWeightActions(stored: Weighing | null): WeightActions {
  const { commit } = useEntryActions();
  const agreeOn = useWeightQuestion();

  return {
    async save(weighing) {
      const agreed = await agreeOn(weighing);
      if (!agreed) return;
      await commit(saving('weights', [agreed]), {
        text: `${kgText(weighing.kg)} saved`,
      });
    },
    async remove() {
      if (stored) await commit(removing('weights', [stored]), { text: 'Weight deleted' });
    },
  };
}
