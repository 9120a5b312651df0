import { minutesAndSeconds } from '@driver-health/core/content/countdown';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Fill, Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { CORNER } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { StayAwake } from './StayAwake';
import type { Timer } from './useCountdown';
import { useSingleTap } from './useSingleTap';

const PHASES = {
  ready: { note: 'Start only when the vehicle is parked.', action: 'Start', icon: 'play' },
  running: { note: 'Keeps time if the screen locks.', action: 'Pause', icon: 'pause' },
  paused: { note: 'Paused.', action: 'Resume', icon: 'play' },
  over: { note: 'Finished. Well done.', action: 'Start again', icon: 'refresh' },
} as const;

export function TimerPanel({ timer }: { timer: Timer }): ReactNode {
  const styles = useStyles();
  const once = useSingleTap();
  const { phase } = timer;
  const { note, action, icon } = PHASES[phase];
  return (
    <>
      {phase === 'running' && <StayAwake />}
      <Inline gap="md">
        <Txt variant="hero" role="timer" style={styles.digits}>
          {minutesAndSeconds(timer.secondsLeft)}
        </Txt>
        <Fill>
          <Txt
            variant={phase === 'over' ? 'label' : 'caption'}
            tone={phase === 'over' ? 'accent' : 'quiet'}
            maxScale={1.5}
            aria-live="polite"
            style={styles.note}
          >
            {note}
          </Txt>
        </Fill>
      </Inline>
      <View style={styles.track}>
        <View style={[styles.run, { width: `${timer.progress * 100}%` }]} />
      </View>
      <Inline align="stretch">
        {(phase === 'running' || phase === 'paused') && (
          <Button kind="partner" label="Reset" flex={1} onPress={() => once(timer.reset)} />
        )}
        <Button
          label={action}
          icon={icon}
          flex={2}
          onPress={() => once(phase === 'running' ? timer.pause : timer.start)}
        />
      </Inline>
    </>
  );
}

const useStyles = themedSheet((palette) => ({
  digits: { fontVariant: ['tabular-nums'] },
  note: { textAlign: 'right' },
  track: {
    height: 8,
    marginBottom: 4,
    borderRadius: CORNER.round,
    overflow: 'hidden',
    backgroundColor: palette.track,
  },
  run: { height: 8, borderRadius: CORNER.round, backgroundColor: palette.accent },
}));
