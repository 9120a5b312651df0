import type { Weighing } from '@driver-health/core/records';
import { kgChange, weighingChecks } from '@driver-health/core/rules/weightTrend';
import { useWeighings } from '@/context/DiaryContext';
import { useDialog } from '@/context/DialogContext';
import type { RecordInput } from '@/sync/newWrites';
import { dateText, kgText } from '@/utils/format';

function jumpText(kg: number, from: Weighing): string {
  const change = kgChange(from.kg, kg);
  return `That is ${kgText(Math.abs(change))} ${change > 0 ? 'more' : 'less'} than on ${dateText(from.date)}.`;
}

/** Asks about a taken date or a jump, in one question. Gives the weighing to save, or null. */
export function useWeightQuestion(): (
  weighing: RecordInput<'weights'>,
) => Promise<RecordInput<'weights'> | null> {
  const weighings = useWeighings();
  const { confirm } = useDialog();

  return async (weighing) => {
    const { replaces, jumpsFrom } = weighingChecks(weighing, weighings);
    const jump = jumpsFrom && jumpText(weighing.kg, jumpsFrom);
    if (replaces) {
      const swap = `${kgText(weighing.kg)} will replace ${kgText(replaces.kg)} on ${dateText(weighing.date)}.`;
      const agreed = await confirm({
        title: 'Replace this day’s weight?',
        message: jump ? `${swap} ${jump}` : swap,
        confirmLabel: 'Replace',
      });
      return agreed ? { ...weighing, replace: true } : null;
    }
    const question = {
      title: `Is ${kgText(weighing.kg)} right?`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Correct it',
    };
    return !jump || (await confirm({ ...question, message: jump })) ? weighing : null;
  };
}
