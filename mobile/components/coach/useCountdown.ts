import { elapsedMs, paused, resumed, UNSTARTED, type Countdown } from '@driver-health/core/content/countdown';
import { useEffect, useEffectEvent, useState } from 'react';
import { useProfile } from '@/context/DiaryContext';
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

/** Timers whose screen was left part-way, by user and item. They wait there, paused, until the app is closed. */
const interrupted = new Map<string, Countdown>();

/** The ticks only redraw: the time comes from the clock, so a locked screen loses none of it. */
export function useCountdown(id: string, seconds: number, onOver?: () => void): Timer {
  const key = `${useProfile().uid} ${id}`;
  const [countdown, setCountdown] = useState(() => interrupted.get(key) ?? UNSTARTED);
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

  const leave = useEffectEvent(() => {
    const left = paused(countdown, Date.now());
    if (left.bankedMs > 0 && left.bankedMs < totalMs) interrupted.set(key, left);
    else interrupted.delete(key);
  });
  useEffect(() => () => leave(), []);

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
