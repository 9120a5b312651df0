import { dateOf } from '@driver-health/core/time/instants';
import { useEffect, useState, type ReactNode } from 'react';
import { lazyFiles } from '@/components/import/lazyFiles';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useDiaryActions } from '@/context/DiaryContext';
import { useDialog } from '@/context/DialogContext';
import { useToaster } from '@/context/ToasterContext';
import { handOverCsv } from '@/services/csvFile';
import { thisMinute } from '@/utils/useNow';

export function ExportRow(): ReactNode {
  const { wholeDiary } = useDiaryActions();
  const { confirm } = useDialog();
  const { show } = useToaster();
  const [running, setRunning] = useState<AbortController | null>(null);
  // Fetched ahead, while there may still be a signal. If that fails, the export tries again and says so.
  useEffect(() => void lazyFiles.load().catch(() => undefined), []);
  // Cancelling gives the export up, and so does signing out: the file must not reach the next driver.
  useEffect(() => () => running?.abort(), [running]);

  const mayBePartial = ({ message }: Error): Promise<boolean> =>
    confirm({
      title: 'This export will be partial',
      message: `${message} The file would hold what is on this device, so older months may be missing.`,
      confirmLabel: 'Export what is here',
    });

  async function exportDiary(signal: AbortSignal): Promise<void> {
    const [diary, { diaryCsv }] = await Promise.all([wholeDiary(), lazyFiles.load()]);
    if (signal.aborted) return;
    setRunning(null);
    if (diary.failure && !(await mayBePartial(diary.failure))) return;
    await handOverCsv(diaryCsv(diary, dateOf(thisMinute())));
  }

  function start(): void {
    if (running) return;
    const run = new AbortController();
    setRunning(run);
    exportDiary(run.signal)
      .catch((error: Error) => {
        show({ tone: 'error', text: `Your diary was not exported. ${error.message}` });
      })
      .finally(() => setRunning((current) => (current === run ? null : current)));
  }

  return (
    <Row
      divided
      icon="share-outline"
      title="Export my data"
      detail={running ? 'Collecting your diary…' : 'Your profile and whole diary as a CSV file'}
      onPress={start}
      trailing={
        running ? (
          <Button kind="link" label="Cancel" spoken="Cancel the export" onPress={() => setRunning(null)} />
        ) : undefined
      }
    />
  );
}
