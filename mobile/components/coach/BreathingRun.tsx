import { BREATH_SECONDS } from '@driver-health/core/content/countdown';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MissingItem } from '@/components/content/ContentGap';
import { useMarking } from '@/components/content/useMarking';
import { usePublished } from '@/components/content/usePublished';
import { Sheet } from '@/components/navigation/Sheet';
import { Column } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { lazyModule, useLazyModule } from '@/utils/lazyModule';
import { TimerPanel } from './TimerPanel';
import { useCountdown } from './useCountdown';

const TITLE = 'Guided breathing';
/** Its animation library is half the size of the app. */
const DISC = lazyModule(() => import('./BreathingDisc'));

export function BreathingRun({ id }: { id: string | undefined }): ReactNode {
  const { status, items } = usePublished('stress');
  const unit = items.find((item) => item.id === id);
  if (!unit?.durationSec) return <MissingItem title={TITLE} status={status} />;
  return <Breathing key={unit.id} id={unit.id} title={unit.title} seconds={unit.durationSec} />;
}

function Breathing({ id, title, seconds }: { id: string; title: string; seconds: number }): ReactNode {
  const disc = useLazyModule(DISC);
  const setMark = useMarking(id);
  const timer = useCountdown(id, seconds, () => void setMark('completedAt', true));
  return (
    <Sheet title={TITLE} footer={<TimerPanel timer={timer} />}>
      <Column gap="lg" style={styles.stage}>
        <Txt variant="heading" role="heading" aria-level={2} centered>
          {title}
        </Txt>
        {disc && <disc.BreathingDisc timer={timer} />}
        <Txt tone="quiet" centered>
          {`In for ${BREATH_SECONDS.in} seconds, out for ${BREATH_SECONDS.out}. If you feel dizzy, stop and breathe as usual.`}
        </Txt>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center' } });
