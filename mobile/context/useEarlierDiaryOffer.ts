import { useEffect, useEffectEvent } from 'react';
import { device } from '@/sync/device';
import { findEarlierDiary, type EarlierDiary } from '@/sync/earlierDiary';
import type { DiaryState } from '@/sync/state';
import { storedProfile } from '@/sync/views/profileViews';
import { countText } from '@/utils/format';
import { useDialog } from './DialogContext';
import { useDiaryView, useOpenDiary } from './openDiary';
import { useToaster } from './ToasterContext';

/** After the first screen has been drawn. */
const LOOK_AFTER_MS = 300;

const hasBirthDate = (state: DiaryState): boolean => Boolean(storedProfile(state)?.birthDate);

/** Offers a driver who had to register again the diary that this device kept. It asks at each start until answered. */
export function useEarlierDiaryOffer(): void {
  const diary = useOpenDiary();
  // A driver with a new password is recognised by the profile, once the server has it.
  const canBeRecognised = useDiaryView(hasBirthDate);
  const { choose, confirm } = useDialog();
  const { show, showFailure } = useToaster();

  async function ask(earlier: EarlierDiary): Promise<void> {
    if (diary?.connection.isClosed) return;
    const choice = await choose({
      title: 'Bring your diary back?',
      message: `This device kept ${countText(earlier.entries, 'entry', 'entries')} from your earlier account, which the server no longer has.`,
      choices: [
        { key: 'upload', label: 'Upload my diary' },
        { key: 'erase', label: 'Erase it', destructive: true },
      ],
      cancelLabel: 'Not now',
    });
    if (choice === 'upload') {
      show({ tone: 'info', text: 'Uploading your diary…' });
      await earlier.upload().then(
        () => show({ text: 'Your diary is back' }),
        (error: unknown) => {
          showFailure(error);
          return ask(earlier);
        },
      );
    } else if (choice === 'erase') {
      const question = { title: 'Erase it for good?', message: 'This may be the last copy.' };
      await ((await confirm({ ...question, confirmLabel: 'Erase', destructive: true }))
        ? earlier.erase()
        : ask(earlier));
    }
  }

  const offer = useEffectEvent(async () => {
    const earlier = diary && (await findEarlierDiary(device, diary));
    if (earlier) await ask(earlier);
  });
  useEffect(
    () => diary?.connection.after(LOOK_AFTER_MS, () => void offer().catch(showFailure)),
    [diary, canBeRecognised, showFailure],
  );
}
