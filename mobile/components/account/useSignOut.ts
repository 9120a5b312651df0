import { useUnsentTexts } from '@/context/ContentContext';
import { useDialog } from '@/context/DialogContext';
import { useSyncSummary } from '@/context/DiaryContext';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import { countText } from '@/utils/format';

/** Signs out and wipes the device. It asks first about writes that the server does not have. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const { waiting, notSaved } = useSyncSummary();
  const { choose } = useDialog();
  const { showFailure } = useToaster();
  const texts = useUnsentTexts();
  return async () => {
    const unsent = waiting + notSaved + (await texts.all()).length;
    const them = unsent === 1 ? 'it' : 'them';
    const choice =
      unsent === 0 ||
      (await choose({
        title: `${countText(unsent, 'change')} not sent yet`,
        message: `This device can keep ${them}, hidden from the next driver, until you sign in here again.`,
        choices: [
          { key: 'keep', label: 'Keep and sign out' },
          { key: 'discard', label: 'Discard and sign out', destructive: true },
        ],
        cancelLabel: 'Stay signed in',
      }));
    if (choice) await signOut({ keepUnsent: choice === 'keep' }).catch(showFailure);
  };
}
