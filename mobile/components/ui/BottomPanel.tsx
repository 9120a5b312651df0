import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, CORNER, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';

interface BottomPanelProps {
  label: string;
  onDismiss(): void;
  /** Once it is given, the panel closes and then calls it. iOS alone reports that. */
  onClosed?(): void;
  children: ReactNode;
}

/** A modal panel in thumb reach. Android's back button and Escape dismiss it. */
export function BottomPanel({ label, onDismiss, onClosed, children }: BottomPanelProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={!onClosed}
      onDismiss={onClosed}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <View style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.md }]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedSheet((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  panel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '85%',
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    backgroundColor: palette.surface,
  },
  content: { padding: SPACE.md, paddingTop: SPACE.lg, gap: SPACE.sm },
}));
