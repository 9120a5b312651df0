import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { useMisdatedRecords, useSyncSummary } from '@/context/DiaryContext';
import type { SyncSummary } from '@/sync/views/outboxViews';

/** With a signal a write is gone in less, so the mark does not flicker at every save. */
const QUIET_MS = 1500;

interface Mark {
  text: string;
  icon: IconName;
  needsDriver?: boolean;
}

function markFor(summary: SyncSummary, hasMisdated: boolean, isSlow: boolean): Mark | null {
  const { waiting, notSaved, reachable, isStuck, mismatch, clockAheadMs } = summary;
  if (notSaved > 0) return { text: `${notSaved} not saved`, icon: 'alert-circle-outline', needsDriver: true };
  if (isStuck) return { text: 'Sync stuck', icon: 'alert-circle-outline', needsDriver: true };
  if (mismatch) return { text: 'Update needed', icon: 'alert-circle-outline', needsDriver: true };
  if (clockAheadMs !== 0) return { text: 'Wrong clock', icon: 'time-outline', needsDriver: true };
  if (hasMisdated) return { text: 'Check dates', icon: 'time-outline', needsDriver: true };
  if (!reachable)
    return { text: waiting > 0 ? `${waiting} waiting` : 'Offline', icon: 'cloud-offline-outline' };
  return waiting > 0 && isSlow ? { text: `${waiting} waiting`, icon: 'cloud-upload-outline' } : null;
}

function useHasLasted(condition: boolean, ms: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, ms]);
  return lasted;
}

/** The capsule in a tab's header. It shows only while something waits or is amiss. */
export function SyncMark(): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const summary = useSyncSummary();
  const mark = markFor(
    summary,
    useMisdatedRecords().records.length > 0,
    useHasLasted(summary.waiting > 0, QUIET_MS),
  );
  if (!mark) return null;
  const tone = mark.needsDriver ? 'error' : 'quiet';
  return (
    <Touch aria-label={`Sync: ${mark.text}`} onPress={() => router.navigate('/not-saved')}>
      <Inline gap="xs" style={[styles.capsule, mark.needsDriver && styles.alarming]}>
        <Icon name={mark.icon} size={16} tone={tone} />
        <Txt variant="label" tone={tone} maxScale={1.2}>
          {mark.text}
        </Txt>
      </Inline>
    </Touch>
  );
}

const useStyles = themedSheet((palette) => ({
  capsule: {
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs + 2,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.capsule,
  },
  alarming: { borderColor: palette.errorWash, backgroundColor: palette.errorWash },
}));
