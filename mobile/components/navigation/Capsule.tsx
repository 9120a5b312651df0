import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, SHADOW } from '@/constants/metrics';
import { themedSheet, usePalette } from '@/context/AppearanceContext';

/** A floating bar: frosted on iOS, solid elsewhere. */
export function Capsule({ children, style, ...view }: ViewProps): ReactNode {
  const styles = useStyles();
  const { scheme } = usePalette();
  return (
    <View style={[styles.capsule, style]} {...view}>
      {Platform.OS === 'ios' && (
        <BlurView
          intensity={100}
          tint={scheme === 'dark' ? 'systemThickMaterialDark' : 'systemThickMaterialLight'}
          style={styles.frost}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  capsule: {
    flexDirection: 'row',
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: Platform.OS === 'ios' ? 'transparent' : palette.capsule,
    boxShadow: SHADOW.floating,
  },
  frost: { ...StyleSheet.absoluteFill, borderRadius: CORNER.round, overflow: 'hidden' },
}));
