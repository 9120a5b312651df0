import type { Weighing } from '@driver-health/core/records';
import { kgChange, weighingChecks } from '@driver-health/core/rules/weightTrend';
import { useEntryActions, type Draft } from '@/components/entries/useEntryActions';
import { useWeighings } from '@/context/DiaryContext';
import { useDialog } from '@/context/DialogContext';
import { dateText, kgText } from '@/utils/format';

interface WeightActions {
  /** Asks first about a taken date or a jump, in one question. */
  save(weighing: Draft<'weights'>): Promise<void>;
  remove(): Promise<void>;
}

function jumpText(kg: number, from: Weighing): string {
  const change = kgChange(from.kg, kg);
  return `That is ${kgText(Math.abs(change))} ${change > 0 ? 'more' : 'less'} than on ${dateText(from.date)}.`;
}

export function useWeightActions(stored: Weighing | null): WeightActions {
  const weighings = useWeighings();
  const { saveEntries, deleteEntry } = useEntryActions();
  const { confirm } = useDialog();

  async function isAgreed(weighing: Draft<'weights'>): Promise<boolean> {
    const { replaces, jumpsFrom } = weighingChecks(weighing, weighings);
    const jump = jumpsFrom && jumpText(weighing.kg, jumpsFrom);
    if (replaces) {
      const swap = `${kgText(weighing.kg)} will replace ${kgText(replaces.kg)}.`;
      return confirm({
        title: `Replace the weight of ${dateText(weighing.date)}?`,
        message: jump ? `${swap} ${jump}` : swap,
        confirmLabel: 'Replace',
      });
    }
    const question = {
      title: `Is ${kgText(weighing.kg)} right?`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Correct it',
    };
    return !jump || confirm({ ...question, message: jump });
  }

  return {
    async save(weighing) {
      if (!(await isAgreed(weighing))) return;
      const previous = weighings.filter(({ id, date }) => id === weighing.id || date === weighing.date);
      const replace = previous.some(({ id }) => id !== weighing.id);
      await saveEntries('weights', [replace ? { ...weighing, replace } : weighing], {
        text: `${kgText(weighing.kg)} saved`,
        previous,
      });
    },
    async remove() {
      if (stored) await deleteEntry('weights', stored, { text: 'Weight deleted' });
    },
  };
}
