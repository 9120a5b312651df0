import { RHYTHM, rhythmOf, rhythmPeriod } from '@driver-health/core/rules/rhythm';
import { plusDays } from '@driver-health/core/time/dates';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { RangeGap } from '@/components/entries/RangeGap';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useDiaryRange, useProfile } from '@/context/DiaryContext';
import { useNow } from '@/utils/useNow';
import { FindingCard } from './FindingCard';
import { rhythmFindings } from './rhythmFindings';
import { TooFewDays } from './TooFewDays';

export function RhythmView(): ReactNode {
  const router = useRouter();
  const now = useNow();
  const { nightShiftAsOneDay } = useProfile();
  const { from, to } = rhythmPeriod(now);
  // Rests and sleep gaps reach over the edges of the period.
  const { status, ...diary } = useDiaryRange({ from: plusDays(from, -1), to: plusDays(to, 1) });
  const rhythm = rhythmOf({ ...diary, nightShiftAsOneDay }, now);
  return (
    <>
      <Card flush>
        <Row
          chevron
          icon="calendar-outline"
          title="Shift & Sleep"
          detail="Your week, hour by hour"
          onPress={() => router.push('/shifts')}
        />
      </Card>
      {status !== 'ready' && <RangeGap status={status} />}
      {status === 'ready' && !rhythm && (
        <TooFewDays
          text={`Any of the last ${RHYTHM.days} days with a meal, activity, shift or sleep counts.`}
        />
      )}
      {status === 'ready' && rhythm && (
        <>
          {rhythmFindings(rhythm).map((finding) => (
            <FindingCard key={finding.title} finding={finding} />
          ))}
          <Txt variant="caption" centered>
            From the last {RHYTHM.days} days. These are health hints by the app’s own thresholds. They say
            nothing about driving-time rules or fitness to drive.
          </Txt>
        </>
      )}
    </>
  );
}
