import { SITTING_MINUTES } from '@driver-health/core/meals/sittings';
import { minutesFromTo, type Instant } from '@driver-health/core/time/instants';
import { useState } from 'react';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { creating, removing, type Step } from '@/sync/steps';
import type { NewLog } from './newLogs';
import { addedText } from './words';

export interface Adding {
  /** Leaves Add food afterwards. */
  close?: boolean;
  /** Corrections to remember along with the foods. */
  learnt?: readonly Step[];
}

/** What has been added since Add food opened. Each food is saved at once, and one Undo takes back them all. */
export interface Lot {
  logs: readonly NewLog[];
  /** The last food was added so long ago that the next would belong to another meal. */
  isStale: boolean;
  add(logs: readonly NewLog[], how?: Adding): Promise<boolean>;
  takeBack(logs: readonly NewLog[]): Promise<unknown>;
  close(): Promise<unknown>;
}

export function useLot(now: Instant, elsewhere: string): Lot {
  const { commit } = useEntryActions();
  const [logs, setLogs] = useState<readonly NewLog[]>([]);
  const [addedAt, setAddedAt] = useState(now);

  async function add(more: readonly NewLog[], { close, learnt = [] }: Adding = {}): Promise<boolean> {
    const steps = [...creating('food-logs', more), ...learnt];
    if (close) {
      const text = `${addedText([...logs, ...more])}${elsewhere}`;
      return commit(steps, { text, alsoUndo: removing('food-logs', logs) });
    }
    if (!(await commit(steps, { stay: true }))) return false;
    setLogs((earlier) => [...earlier, ...more]);
    setAddedAt(now);
    return true;
  }

  async function takeBack(some: readonly NewLog[]): Promise<void> {
    if (await commit(removing('food-logs', some), { stay: true })) {
      setLogs((all) => all.filter((log) => !some.includes(log)));
    }
  }

  const isStale = logs.length > 0 && minutesFromTo(addedAt, now) > SITTING_MINUTES;
  return { logs, isStale, add, takeBack, close: () => add([], { close: true }) };
}
