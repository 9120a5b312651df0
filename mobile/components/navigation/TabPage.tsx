import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncMark } from '@/components/sync/SyncMark';
import { Gradient } from '@/components/ui/Gradient';
import { Fill } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { COLUMN_WIDTH, SPACE, TAB_BAR_HEIGHT } from '@/constants/metrics';
import { themedSheet, usePalette } from '@/context/AppearanceContext';
import { useDiaryActions } from '@/context/DiaryContext';

interface TabPageProps {
  title: string;
  children: ReactNode;
  /** A control beside the title. */
  action?: ReactNode;
  /** Floats above the tab bar, in thumb reach; the content scrolls clear of its height. */
  dock?: { view: ReactNode; height: number };
}

/** A tab: a large title over a column of cards. Pulling it down refreshes. */
export function TabPage({ title, children, action, dock }: TabPageProps): ReactNode {
  const styles = useStyles();
  const { accent, page } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { refresh } = useDiaryActions();
  const [refreshing, setRefreshing] = useState(false);
  const aboveTabBar = bottom + TAB_BAR_HEIGHT + 2 * SPACE.sm;
  const barsHeight = aboveTabBar + (dock?.height ?? 0);

  const pull = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={accent} colors={[accent]} />
        }
        contentContainerStyle={[styles.column, { paddingBottom: barsHeight + SPACE.md }]}
      >
        <View style={styles.header}>
          <Fill>
            <Txt variant="title" role="heading">
              {title}
            </Txt>
          </Fill>
          <SyncMark />
          {action}
        </View>
        {children}
      </ScrollView>
      <Gradient
        from={`${page}00`}
        to={page}
        until={0.4}
        style={[styles.fade, { height: barsHeight + SPACE.sm }]}
      />
      {dock && <View style={[styles.column, styles.dock, { bottom: aboveTabBar }]}>{dock.view}</View>}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    gap: SPACE.sm,
  },
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  dock: { position: 'absolute', pointerEvents: 'box-none' },
}));
