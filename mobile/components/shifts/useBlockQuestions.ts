import type { BlockKind } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import type { Copy } from '@driver-health/core/shifts/blockCopies';
import { isTaken } from '@driver-health/core/shifts/blockDay';
import { BLOCK_NOUNS, type BlockConflict, type Span } from '@driver-health/core/shifts/blocks';
import { isOddlyLong } from '@driver-health/core/shifts/blockTimes';
import { totalMinutes } from '@driver-health/core/shifts/blockWeek';
import { extentOf } from '@driver-health/core/shifts/duties';
import { dateOf } from '@driver-health/core/time/instants';
import { useDialog } from '@/context/DialogContext';
import { dateText, durationText } from '@/utils/format';
import { datedSpanText, partsText } from './blockLooks';

interface BlockQuestions {
  aboutLength(parts: readonly Span[], stored: readonly Span[]): Promise<boolean>;
  /** The blocks that give way to the copies, or null if the driver backs out. */
  whatToReplace(copies: readonly Copy[]): Promise<TimeBlock[] | null>;
  aboutOverlap(overlap: BlockConflict): Promise<boolean>;
}

/** What the form asks before it saves. The first two ask only where there is cause. */
export function useBlockQuestions(kind: BlockKind): BlockQuestions {
  const { choose, confirm } = useDialog();
  return {
    async aboutLength(parts, stored) {
      if (!isOddlyLong(parts) || totalMinutes(parts) === totalMinutes(stored)) return true;
      return confirm({
        title: `A ${BLOCK_NOUNS[kind]} of ${durationText(totalMinutes(parts))}?`,
        message: `${datedSpanText(extentOf(parts))} is unusually long.`,
        confirmLabel: 'Save anyway',
        cancelLabel: 'Change the times',
      });
    },

    async whatToReplace(copies) {
      const busy = copies.filter(({ rivals }) => rivals.length > 0);
      if (busy.length === 0) return [];
      const fitBeside = !busy.some(({ spans, rivals }) => spans.some((span) => isTaken(kind, span, rivals)));
      const answer = await choose({
        title:
          busy.length === 1 ? 'That day has a shift already' : `${busy.length} days have a shift already`,
        message: busy
          .map(({ rivals }) => `${dateText(dateOf(rivals[0]!.start))}: ${partsText(rivals)}`)
          .join('\n'),
        choices: [
          { key: 'replace', label: 'Replace' },
          ...(fitBeside ? [{ key: 'keep', label: 'Keep both' }] : []),
        ],
      });
      if (answer === null) return null;
      return answer === 'replace' ? busy.flatMap(({ rivals }) => rivals) : [];
    },

    aboutOverlap: ({ message }) =>
      confirm({
        title: kind === 'sleep' ? 'Sleep during a shift?' : 'A shift during sleep?',
        message: `${message} That is fine for a nap on a break.`,
        confirmLabel: 'Save anyway',
      }),
  };
}
