import { elapsedMs, paused, resumed, UNSTARTED } from '@driver-health/core/content/countdown';
import { useEffect, useEffectEvent, useState } from 'react';
import { confirmByTouch } from '@/utils/haptics';

export interface Timer {
  phase: 'ready' | 'running' | 'paused' | 'over';
  elapsedMs: number;
  secondsLeft: number;
  /** From 0 to 1. */
  progress: number;
  start(): void;
  pause(): void;
  reset(): void;
}

const TICK_MS = 250;

/** The ticks only redraw: the time comes from the clock, so a locked screen loses none of it. */
export function useCountdown(seconds: number, onOver?: () => void): Timer {
  const [countdown, setCountdown] = useState(UNSTARTED);
  const [now, setNow] = useState(0);
  const totalMs = seconds * 1000;
  const elapsed = Math.min(elapsedMs(countdown, now), totalMs);
  const standing = countdown === UNSTARTED ? 'ready' : 'paused';
  const phase = elapsed === totalMs ? 'over' : countdown.startedAt === null ? standing : 'running';

  const finish = useEffectEvent(() => {
    confirmByTouch();
    onOver?.();
  });
  useEffect(() => {
    if (phase === 'over') finish();
    if (phase !== 'running') return undefined;
    const ticker = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(ticker);
  }, [phase]);

  return {
    phase,
    elapsedMs: elapsed,
    secondsLeft: Math.ceil((totalMs - elapsed) / 1000),
    progress: elapsed / totalMs,
    start() {
      setNow(Date.now());
      setCountdown(resumed(phase === 'over' ? UNSTARTED : countdown, Date.now()));
    },
    pause: () => setCountdown(paused(countdown, Date.now())),
    reset: () => setCountdown(UNSTARTED),
  };
}
