import type { BlockKind } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import { BLOCK_NOUNS } from '@driver-health/core/shifts/blocks';
import { totalMinutes } from '@driver-health/core/shifts/blockWeek';
import { dayOfSpan, extentOf, type Duty } from '@driver-health/core/shifts/duties';
import { lastSleep } from '@driver-health/core/shifts/lastBlocks';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { Instant } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { countText, dayText, durationText, spanText } from '@/utils/format';
import { briefDuration, CARD_TEXT_SCALE } from './blockLooks';

interface Days {
  day: PlainDate;
  today: PlainDate;
}

interface LastEntryProps extends Days {
  kind: BlockKind;
  parts?: readonly TimeBlock[];
  naps?: readonly TimeBlock[];
}

const lengthOf = (blocks: readonly TimeBlock[]): string => durationText(totalMinutes(blocks));

function LastEntry({ kind, parts, naps = [], day, today }: LastEntryProps): ReactNode {
  const router = useRouter();
  const title = `Last ${BLOCK_NOUNS[kind]}`;
  const date = parts ? dayOfSpan(kind, extentOf(parts)) : day;
  // A nap in the small hours of a day that runs on is not tomorrow's.
  const when = dayText(date > today ? today : date, today);
  const napText = naps.length > 0 && `${countText(naps.length, 'nap')}, ${lengthOf(naps)}`;
  const facts = parts ? [when, parts.map(spanText).join(' and '), napText, lengthOf(parts)] : ['None logged'];
  return (
    <Touch
      aria-label={[title, ...facts].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/shifts', params: { date } })}
      style={styles.entry}
    >
      <Txt variant="caption" maxScale={CARD_TEXT_SCALE}>
        <Txt variant="label" maxScale={CARD_TEXT_SCALE} tone={kind}>
          {title}
        </Txt>
        {parts && ` · ${when}`}
      </Txt>
      <Txt variant="caption" maxScale={CARD_TEXT_SCALE}>
        {parts && (
          <Txt variant="label" maxScale={CARD_TEXT_SCALE}>
            {spanText(extentOf(parts))}
          </Txt>
        )}
        {parts ? ` · ${briefDuration(totalMinutes(parts))}` : 'None logged'}
      </Txt>
      {napText && <Txt variant="caption" maxScale={CARD_TEXT_SCALE}>{`and ${napText}`}</Txt>}
    </Touch>
  );
}

interface LastBlocksProps extends Days {
  duty?: Duty;
  blocks: readonly TimeBlock[];
  asOf: Instant;
}

/** The last shift beside the last sleep. Each opens its week. */
export function LastBlocks({ duty, blocks, asOf, ...days }: LastBlocksProps): ReactNode {
  const sleep = lastSleep(blocks, asOf);
  return (
    <Inline wrap align="flex-start" style={styles.row}>
      <LastEntry kind="work" parts={duty?.parts} {...days} />
      <LastEntry kind="sleep" parts={sleep ? [sleep.main] : undefined} naps={sleep?.naps} {...days} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, rowGap: 0 },
  // With large text they stack.
  entry: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
});
