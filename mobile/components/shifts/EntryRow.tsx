import type { TimeBlock } from '@driver-health/core/records';
import { crossesMidnight } from '@driver-health/core/shifts/blocks';
import { totalMinutes } from '@driver-health/core/shifts/blockWeek';
import { dayOfSpan, extentOf } from '@driver-health/core/shifts/duties';
import { dateOf } from '@driver-health/core/time/instants';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { dateText, durationText } from '@/utils/format';
import { BLOCK_LOOKS, dotted, editorOf, entryName, partsText } from './blockLooks';

interface EntryRowProps {
  /** A sleep, or the parts of one duty. */
  parts: readonly TimeBlock[];
  onOpen(editor: Href): void;
}

export function EntryRow({ parts, onOpen }: EntryRowProps): ReactNode {
  const { kind, name } = parts[0]!;
  const extent = extentOf(parts);
  const noun = entryName(kind, parts);
  const duration = durationText(totalMinutes(parts));
  const otherEnd =
    kind === 'work'
      ? `ends ${dateText(dateOf(extent.end), 'EEE')}`
      : `from ${dateText(dateOf(extent.start), 'EEE')}`;
  return (
    <Row
      divided
      chevron
      icon={BLOCK_LOOKS[kind].icon}
      iconTone={kind}
      title={partsText(parts)}
      detail={dotted(name ?? noun, duration, crossesMidnight(extent) && otherEnd)}
      spoken={[noun, dateText(dayOfSpan(kind, extent)), partsText(parts), duration, name]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(editorOf(parts[0]!))}
    />
  );
}
