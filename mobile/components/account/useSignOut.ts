import { useDialog } from '@/context/DialogContext';
import { useSyncSummary } from '@/context/DiaryContext';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import { countText } from '@/utils/format';

/** Signs out and wipes the device. It asks first if that would lose writes that the server does not have. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const { waiting, notSaved } = useSyncSummary();
  const { confirm } = useDialog();
  const { showFailure } = useToaster();
  const unsent = waiting + notSaved;
  return async () => {
    const agreed =
      unsent === 0 ||
      (await confirm({
        title: `Lose ${countText(unsent, 'change')}?`,
        message: `Signing out wipes this device, and the server does not have ${unsent === 1 ? 'it' : 'them'} yet.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (agreed) await signOut().catch(showFailure);
  };
}
