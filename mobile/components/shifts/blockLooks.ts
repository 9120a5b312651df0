import type { BlockKind } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import type { Span } from '@driver-health/core/shifts/blocks';
import { dutiesOf, isNap } from '@driver-health/core/shifts/duties';
import { strainsOf, type Strain } from '@driver-health/core/shifts/strain';
import type { PlainDate } from '@driver-health/core/time/dates';
import { clockOf, dateOf } from '@driver-health/core/time/instants';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import { dateText, durationText, spanText } from '@/utils/format';

interface BlockLook {
  title: string;
  icon: IconName;
  /** What the form's date means. */
  dayLabel: string;
}

export const BLOCK_LOOKS: Record<BlockKind, BlockLook> = {
  work: { title: 'Shift', icon: 'bus-outline', dayLabel: 'The shift starts on' },
  sleep: { title: 'Sleep', icon: 'moon-outline', dayLabel: 'The sleep ends on' },
};

/** The duty card's text grows as far as its buttons do, and leaves room for the rest of Today. */
export const CARD_TEXT_SCALE = 1.5;

export function editorOf({ kind, id, start }: TimeBlock): Href {
  return { pathname: '/add-block', params: { kind, id, date: dateOf(start) } };
}

export function newEntryOn(date: PlainDate, kind: BlockKind): Href {
  return { pathname: '/add-block', params: { kind, date, exact: 'yes' } };
}

/** The facts that there are, with dots between them. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** `45 min`, `8 h`, `7 h 38`, kept on one line. */
export function briefDuration(minutes: number): string {
  return durationText(minutes)
    .replace(/h (\d+) min/, (_, rest: string) => `h ${rest.padStart(2, '0')}`)
    .replaceAll(' ', '\u00a0');
}

export function entryName(kind: BlockKind, parts: readonly Span[]): string {
  return kind === 'sleep' && parts.every(isNap) ? 'Nap' : BLOCK_LOOKS[kind].title;
}

export function partsText(parts: readonly Span[]): string {
  return parts.map(spanText).join(', ');
}

/** `Tue 5 Jan, 22:00 to Wed 6 Jan, 06:00`. */
export function datedSpanText({ start, end }: Span): string {
  const endDate = dateOf(end) === dateOf(start) ? '' : `${dateText(dateOf(end))}, `;
  return `${dateText(dateOf(start))}, ${clockOf(start)} to ${endDate}${clockOf(end)}`;
}

/** `Short rest before: 9 h · Long duty: 11 h`, or nothing. */
export function strainText({ shortRest, longWork }: Strain): string {
  return dotted(
    shortRest !== null && `Short rest before: ${durationText(shortRest)}`,
    longWork !== null && `Long duty: ${durationText(longWork)}`,
  );
}

/** Each duty's strain in words, under its first part. */
export function strainTexts(blocks: readonly TimeBlock[]): Map<TimeBlock | undefined, string> {
  const duties = dutiesOf(blocks);
  return new Map(strainsOf(duties).map((strain, index) => [duties[index]!.parts[0], strainText(strain)]));
}
