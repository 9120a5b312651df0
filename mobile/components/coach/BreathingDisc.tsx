import { breathAt } from '@driver-health/core/content/countdown';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Txt } from '@/components/ui/Txt';
import { CORNER } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import type { Timer } from './useCountdown';

const SIZE = 240;
const EMPTY_SCALE = 0.62;
const LOOK_AHEAD_MS = 400;
const CUES = { ready: 'Ready', paused: 'Paused', over: 'Done', in: 'Breathe in', out: 'Breathe out' };

/** Swells and shrinks with the breath. With reduced motion it stands still, and the words lead. */
export function BreathingDisc({ timer: { phase, elapsedMs } }: { timer: Timer }): ReactNode {
  const styles = useStyles();
  const still = useReducedMotion();
  const fullness = useSharedValue(0);

  // Each tick aims at where the breath is about to be, so the disc cannot drift from the clock.
  const aim =
    phase === 'over' || still ? 0 : breathAt(elapsedMs + (phase === 'running' ? LOOK_AHEAD_MS : 0)).fullness;
  useEffect(() => {
    fullness.set(withTiming(aim, { duration: LOOK_AHEAD_MS, easing: Easing.linear }));
  }, [aim, fullness]);
  const swelling = useAnimatedStyle(() => {
    const eased = (1 - Math.cos(Math.PI * fullness.get())) / 2;
    return { transform: [{ scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * eased }] };
  });

  return (
    <View style={styles.halo}>
      <Animated.View testID="breathing-disc" style={[styles.disc, swelling]} />
      <Txt variant="heading" tone="onAccent" maxScale={1.2} aria-live="polite">
        {CUES[phase === 'running' ? breathAt(elapsedMs).direction : phase]}
      </Txt>
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  halo: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.wash,
  },
  disc: { ...StyleSheet.absoluteFill, borderRadius: CORNER.round, backgroundColor: palette.accent },
}));
