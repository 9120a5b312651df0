import type { TimeBlock } from '@driver-health/core/records';
import { crossesMidnight } from '@driver-health/core/shifts/blocks';
import { totalMinutes } from '@driver-health/core/shifts/blockWeek';
import { extentOf } from '@driver-health/core/shifts/duties';
import { dateOf } from '@driver-health/core/time/instants';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { dateText, durationText } from '@/utils/format';
import { BLOCK_LOOKS, entryName, partsText } from './blockLooks';

interface EntryRowProps {
  /** A sleep, or the parts of one duty. */
  parts: readonly TimeBlock[];
  /** Replaces the note on when it ends. */
  note?: string;
  onOpen(editor: Href): void;
}

export function EntryRow({ parts, note, onOpen }: EntryRowProps): ReactNode {
  const { id, kind, start } = parts[0]!;
  const extent = extentOf(parts);
  const name = entryName(kind, parts);
  const duration = durationText(totalMinutes(parts));
  const ends = crossesMidnight(extent) && `ends ${dateText(dateOf(extent.end), 'EEE')}`;
  return (
    <Row
      divided
      chevron
      icon={BLOCK_LOOKS[kind].icon}
      iconTone={kind}
      title={partsText(parts)}
      detail={[name, duration, note ?? ends].filter(Boolean).join(' · ')}
      spoken={`${name}, ${dateText(dateOf(start))}, ${partsText(parts)}, ${duration}`}
      onPress={() => onOpen({ pathname: '/add-block', params: { kind, id, date: dateOf(start) } })}
    />
  );
}
