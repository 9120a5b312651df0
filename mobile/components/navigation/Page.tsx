import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { useKeyboardCover } from '@/utils/useKeyboardCover';

export interface PageProps {
  children: ReactNode;
  /** The main actions, which stay in thumb reach above the keyboard. */
  footer?: ReactNode;
  /** Without margins, for rows that reach the edges. */
  flush?: boolean;
  /** Set to false where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** Scrolls back to the top whenever it changes, as a new search should. */
  scrollKey?: string;
}

/** A full screen with a scrolling column and a pinned footer. Without a header, it clears the status bar. */
export function Page({
  header,
  children,
  footer,
  flush,
  scrolls = true,
  scrollKey,
}: PageProps & { header?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardCover();
  const paddingBottom = (keyboard > 0 ? 0 : bottom) + 12;
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (scrollKey !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);
  return (
    // Android draws edge to edge, so the window no longer shrinks for the keyboard there either.
    <View testID="page" style={[styles.page, { paddingBottom: keyboard }, !header && { paddingTop: top }]}>
      {header}
      {scrolls ? (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.grown,
            !flush && styles.margins,
            !footer && { paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.filled]}>{children}</View>
      )}
      {footer !== undefined && (
        <View style={styles.footer}>
          <View style={[styles.column, styles.actions, { paddingBottom }]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  grown: { flexGrow: 1 },
  filled: { flex: 1 },
  margins: { padding: SPACE.md, gap: SPACE.md },
  footer: { borderTopWidth: 1, borderTopColor: palette.outline, backgroundColor: palette.surface },
  actions: { paddingHorizontal: SPACE.md, paddingTop: 12, gap: SPACE.sm },
}));
