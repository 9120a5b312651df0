import { useFocusEffect } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useCallback, useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Fill } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { useToaster } from '@/context/ToasterContext';
import { Page, type PageProps } from './Page';
import { useBrowserExitGuard } from './useBrowserExitGuard';
import { useDiscardQuestion, useLeaveGuard, useSheetExit } from './useSheetExit';

interface SheetProps extends PageProps {
  title: string;
  /** A control at the right of the header. */
  action?: ReactNode;
  /** True while leaving would lose typed text. */
  unsaved?: boolean;
  /** Called when the user agrees to lose it. */
  onDiscard?(): Promise<void>;
  /** For a step within a sheet: where the arrow and Android's back button lead instead of out. */
  onBack?(): void;
}

/** Keys of the routes opened so far. A route may draw several sheets, one after another. */
const opened = new Set<string>();

/** Opening a route ends the last toast, which would hide the title and offer an Undo gone stale. */
function useFreshStart(): void {
  const { key } = useRoute();
  const { dismiss } = useToaster();
  useEffect(() => {
    if (!opened.has(key)) dismiss();
    opened.add(key);
  }, [key, dismiss]);
}

/** A screen over the tabs, with a back arrow and a title. */
export function Sheet({ title, action, unsaved = false, onDiscard, onBack, ...page }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { leave } = useSheetExit();
  const mayDiscard = useDiscardQuestion();
  useLeaveGuard(unsaved, onDiscard);
  useBrowserExitGuard(unsaved);
  useFreshStart();

  const stepBack = useCallback(async () => {
    if (!unsaved || (await mayDiscard())) onBack?.();
  }, [unsaved, mayDiscard, onBack]);
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        void stepBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack, stepBack]),
  );

  const header = (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Back"
          size={28}
          tone="ink"
          onPress={onBack ? stepBack : leave}
        />
        <Fill>
          <Txt variant="sheetTitle" role="heading">
            {title}
          </Txt>
        </Fill>
        {action}
      </View>
    </View>
  );
  return <Page header={header} {...page} />;
}

const useStyles = themedSheet((palette) => ({
  bar: { backgroundColor: palette.surface, borderBottomWidth: 1, borderBottomColor: palette.outline },
  header: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingRight: SPACE.sm,
  },
}));
