import { diaryCsv } from '@driver-health/core/export/diaryCsv';
import { dateOf } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { useDiaryActions } from '@/context/DiaryContext';
import { useDialog } from '@/context/DialogContext';
import { useToaster } from '@/context/ToasterContext';
import { thisMinute } from '@/utils/useNow';
import { handOverCsv } from '../../services/csvFile';

export function ExportRow(): ReactNode {
  const { wholeDiary } = useDiaryActions();
  const { confirm } = useDialog();
  const { show } = useToaster();
  const [busy, setBusy] = useState(false);

  const mayBePartial = (): Promise<boolean> =>
    confirm({
      title: 'This export will be partial',
      message:
        'The server cannot be reached, so the file holds only what is on this device. Older months may be missing.',
      confirmLabel: 'Export what is here',
    });

  async function exportDiary(): Promise<void> {
    const diary = await wholeDiary();
    if (diary.complete || (await mayBePartial())) await handOverCsv(diaryCsv(diary, dateOf(thisMinute())));
  }

  function press(): Promise<void> {
    setBusy(true);
    return exportDiary()
      .catch((error: Error) => show({ tone: 'error', text: `Your diary was not exported. ${error.message}` }))
      .finally(() => setBusy(false));
  }

  return (
    <Row
      divided
      icon="share-outline"
      title="Export my data"
      detail={busy ? 'Collecting your diary…' : 'Your profile and whole diary as a CSV file'}
      onPress={press}
    />
  );
}
