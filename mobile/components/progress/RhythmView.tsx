import { rhythmOf, type Rhythm } from '@driver-health/core/rules/rhythm';
import { RHYTHM, rhythmPeriod } from '@driver-health/core/rules/rhythmDays';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RangeGap } from '@/components/entries/RangeGap';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { FindingCard } from './FindingCard';
import { KindsCard } from './KindsCard';
import { rhythmFindings } from './rhythmFindings';
import { TooFewDays } from './TooFewDays';
import { useEnergyDays } from './useEnergyDays';

export function RhythmView(): ReactNode {
  const router = useRouter();
  const { now, today } = useDiaryToday();
  const { status, diary, days } = useEnergyDays(rhythmPeriod(now), today);
  const rhythm = rhythmOf(diary, days, now);
  return (
    <>
      <Card flush>
        <Row chevron icon="calendar-outline" title="Shift & Sleep" onPress={() => router.push('/shifts')} />
      </Card>
      {status !== 'ready' && <RangeGap status={status} />}
      {status === 'ready' && !rhythm && (
        <Card>
          <TooFewDays
            text={`Any of the last ${RHYTHM.days} days with a meal, activity, shift or sleep counts.`}
          />
        </Card>
      )}
      {status === 'ready' && rhythm && <Findings rhythm={rhythm} />}
    </>
  );
}

/** The more a finding asks of the driver, the more room it gets: a card, a row, or a few words. */
function Findings({ rhythm }: { rhythm: Rhythm }): ReactNode {
  const { findings, nothing } = rhythmFindings(rhythm);
  const calm = findings.filter(({ advice }) => !advice);
  return (
    <>
      {rhythm.kinds && <KindsCard kinds={rhythm.kinds} />}
      {findings.map(
        (finding) => finding.advice !== undefined && <FindingCard key={finding.title} finding={finding} />,
      )}
      {calm.length > 0 && (
        <Card flush>
          {calm.map(({ title, basis, figure }, index) => (
            <View key={title} testID={title}>
              <Row divided={index > 0} title={title} detail={basis} value={figure} valueTone="ink" />
            </View>
          ))}
        </Card>
      )}
      {nothing !== '' && (
        <Card>
          <Txt tone="quiet">{nothing}</Txt>
        </Card>
      )}
      <Txt variant="caption" centered>
        From the last {RHYTHM.days} days. These are health hints by the app’s own thresholds. They say nothing
        about driving-time rules or fitness to drive.
      </Txt>
    </>
  );
}
