import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useDialog } from '@/context/DialogContext';

/** Keys of the sheets whose work is done, which may close without a question. */
const finished = new Set<string>();

interface SheetExit {
  /** Goes back, asking first if the sheet holds unsaved text. */
  leave(): void;
  /** Goes back after a save. It does so once, however often it is called. */
  finish(): void;
  isFinished(): boolean;
}

export function useSheetExit(): SheetExit {
  const router = useRouter();
  const navigation = useNavigation();
  const { key } = useRoute();
  // A sheet opened by its link has nothing behind it. `router.back` would wait for a render of its own.
  const leave = (): void => (navigation.canGoBack() ? navigation.goBack() : router.replace('/'));
  return {
    leave,
    finish() {
      if (finished.has(key)) return;
      finished.add(key);
      leave();
    },
    isFinished: () => finished.has(key),
  };
}

export function useDiscardQuestion(): () => Promise<boolean> {
  const { confirm } = useDialog();
  return () =>
    confirm({
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
}

/** Asks before the back button, a swipe or the header's arrow throws typed text away. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => Promise<void>): void {
  const navigation = useNavigation();
  const { isFinished } = useSheetExit();
  const mayDiscard = useDiscardQuestion();
  usePreventRemove(unsaved, async ({ data }) => {
    if (!isFinished()) {
      if (!(await mayDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
}
