import type { TimeBlock } from '@driver-health/core/records';
import { bedtimeBefore, FULL_SLEEP_MINUTES, type BedtimeHint } from '@driver-health/core/shifts/bedtime';
import type { Duty } from '@driver-health/core/shifts/duties';
import { hasBegun } from '@driver-health/core/shifts/lastBlocks';
import { laterSignOffs } from '@driver-health/core/shifts/lateSignOff';
import { clockOf, dateOf, DAY_MINUTES, minutesFromTo, type Instant } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { dateText } from '@/utils/format';
import { briefDuration, CARD_TEXT_SCALE, dotted } from './blockLooks';
import { LateSignOff } from './LateSignOff';

interface DutyOutlookProps {
  /** The latest duty that has begun. */
  last?: Duty;
  next?: Duty;
  blocks: readonly TimeBlock[];
  now: Instant;
}

type Lines = [title: string, detail: string];

function linesDuring({ end, parts }: Duty, now: Instant): Lines {
  const part = parts.find((candidate) => minutesFromTo(now, candidate.end) > 0)!;
  const pause = hasBegun(part, now)
    ? part.end !== end && `Break at ${clockOf(part.end)}`
    : `Break until ${clockOf(part.start)}`;
  return [`On duty until ${clockOf(end)}`, dotted(pause, `${briefDuration(minutesFromTo(now, end))} to go`)];
}

function bedtimeText({ bedtime, minutesLeft, isAmple }: BedtimeHint): string {
  const sleep = `${briefDuration(minutesLeft)} of sleep`;
  if (isAmple) return `Plenty of time for ${sleep}`;
  if (!bedtime) return `Bed now for ${sleep}`;
  return minutesLeft < FULL_SLEEP_MINUTES
    ? `Bedtime was ${clockOf(bedtime)} · ${sleep} left`
    : `Bed by ${clockOf(bedtime)} for ${sleep}`;
}

function linesBefore(duty: Duty, blocks: readonly TimeBlock[], now: Instant): Lines {
  const wait = minutesFromTo(now, duty.start);
  const hint = bedtimeBefore(duty, blocks, now);
  return [
    wait < DAY_MINUTES
      ? `Next ${clockOf(duty.start)}, in ${briefDuration(wait)}`
      : `Next ${dateText(dateOf(duty.start))}, ${clockOf(duty.start)}`,
    hint ? bedtimeText(hint) : dotted(duty.parts[0]!.name, `Until ${clockOf(duty.end)}`),
  ];
}

/** The duty in hand or the next one, and a way to correct the sign-off of one that has just ended. */
export function DutyOutlook({ last, next, blocks, now }: DutyOutlookProps): ReactNode {
  const router = useRouter();
  const running = last && minutesFromTo(now, last.end) > 0 ? last : undefined;
  const shown = running ?? next;
  const [title, detail] = running
    ? linesDuring(running, now)
    : next
      ? linesBefore(next, blocks, now)
      : ['No duty ahead'];
  const lastPart = last?.parts.at(-1);
  const ends = lastPart ? laterSignOffs(lastPart, blocks, now) : [];

  return (
    <Inline gap="xs" style={styles.row}>
      <Touch
        aria-label={detail ? `${title}. ${detail}` : title}
        onPress={() =>
          router.navigate({ pathname: '/shifts', params: shown && { date: dateOf(shown.start) } })
        }
        style={styles.lines}
      >
        <Txt variant="strong" maxScale={CARD_TEXT_SCALE}>
          {title}
        </Txt>
        {detail !== undefined && (
          <Txt variant="caption" maxScale={CARD_TEXT_SCALE}>
            {detail}
          </Txt>
        )}
      </Touch>
      {lastPart && ends.length > 0 ? (
        <LateSignOff part={lastPart} ends={ends} now={now} />
      ) : (
        !shown && <Button kind="link" label="Add roster" onPress={() => router.navigate('/import-roster')} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.xs, paddingRight: SPACE.xs },
  lines: { flex: 1, paddingLeft: SPACE.md },
});
