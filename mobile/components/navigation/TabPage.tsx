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
  subtitle?: string;
  children: ReactNode;
  /** A control beside the title. */
  action?: ReactNode;
}

/** A tab: a large title over a column of cards. Pulling it down refreshes. */
export function TabPage({ title, subtitle, children, action }: TabPageProps): ReactNode {
  const styles = useStyles();
  const { accent, page } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { refresh } = useDiaryActions();
  const [refreshing, setRefreshing] = useState(false);
  const barHeight = bottom + TAB_BAR_HEIGHT + SPACE.sm;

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
        contentContainerStyle={[styles.column, { paddingBottom: barHeight + SPACE.md }]}
      >
        <View style={styles.header}>
          <Fill>
            <Txt variant="title" role="heading">
              {title}
            </Txt>
            {subtitle !== undefined && (
              <Txt variant="caption" maxScale={1.3}>
                {subtitle}
              </Txt>
            )}
          </Fill>
          <SyncMark />
          {action}
        </View>
        {children}
      </ScrollView>
      <Gradient from={`${page}00`} to={page} until={0.4} style={[styles.fade, { height: barHeight }]} />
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
}));
