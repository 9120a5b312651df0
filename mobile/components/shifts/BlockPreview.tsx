import type { BlockKind } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import { isTaken } from '@driver-health/core/shifts/blockDay';
import type { Span } from '@driver-health/core/shifts/blocks';
import { clockChangeMinutes } from '@driver-health/core/shifts/blockTimes';
import { totalMinutes } from '@driver-health/core/shifts/blockWeek';
import { extentOf } from '@driver-health/core/shifts/duties';
import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import type { Instant } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Inline } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { dateText, durationText } from '@/utils/format';
import { BLOCK_LOOKS, datedSpanText, strainTexts } from './blockLooks';
import { DayStrips } from './DayStrips';

interface BlockPreviewProps {
  kind: BlockKind;
  day: PlainDate;
  /** Null while the times cannot be read. */
  spans: readonly Span[] | null;
  others: readonly TimeBlock[];
  now: Instant;
}

function clockChangeText(spans: readonly Span[]): string | null {
  const minutes = spans.map(clockChangeMinutes).find(Boolean);
  if (!minutes) return null;
  const amount = durationText(Math.abs(minutes));
  return minutes > 0
    ? `The clocks go back, which makes this ${amount} longer.`
    : `The clocks go forward, which makes this ${amount} shorter.`;
}

/** The strain of the duty that the spans would be. */
function strainOfDraft(spans: readonly Span[], others: readonly TimeBlock[]): string | undefined {
  const parts = spans.map((span) => ({ ...span, kind: 'work' as const, id: '', editedAt: span.start }));
  return strainTexts([...others, ...parts]).get(parts[0]);
}

/** What will be saved: its length, its dates, and its place among the shifts and sleeps around it. */
export function BlockPreview({ kind, day, spans, others, now }: BlockPreviewProps): ReactNode {
  const firstDate = kind === 'work' ? day : plusDays(day, -1);
  const clockChange = spans && clockChangeText(spans);
  const isFree = kind === 'work' && spans?.every((span) => !isTaken(kind, span, others));
  const strain = spans && isFree ? strainOfDraft(spans, others) : undefined;
  const when = spans ? datedSpanText(extentOf(spans)) : 'Type 0447 for 04:47, or tap a clock.';
  return (
    <Card style={styles.card}>
      <Inline gap="md" style={styles.summary}>
        <Icon name={BLOCK_LOOKS[kind].icon} size={32} tone={kind} />
        <Fill>
          <Txt variant={spans ? 'hero' : 'heading'}>
            {spans ? durationText(Math.max(0, totalMinutes(spans))) : 'From when to when?'}
          </Txt>
          <Txt variant="caption">{when}</Txt>
          {Boolean(strain) && (
            <Txt variant="caption" tone="caution">
              {strain}
            </Txt>
          )}
        </Fill>
      </Inline>
      <DayStrips
        dates={[firstDate, plusDays(firstDate, 1)]}
        blocks={[
          ...others.map((block) => ({ ...block, faint: true })),
          ...(spans ?? []).map((span) => ({ ...span, kind })),
        ]}
        now={now}
        spoken={`Timeline of ${dateText(firstDate)} and the day after`}
      />
      {clockChange && <Banner icon="time-outline" text={clockChange} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingBottom: SPACE.sm },
  // The fields below hold still while a time is half typed.
  summary: { minHeight: 52 },
});
