import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, SHADOW, SPACE } from '@/constants/metrics';
import { themedSheet, usePalette } from '@/context/AppearanceContext';
import { Gradient } from './Gradient';
import { Txt } from './Txt';

interface CardProps extends ViewProps {
  eyebrow?: string;
  /** Without padding, for rows that reach the edges. */
  flush?: boolean;
}

export function Card({ children, eyebrow, flush, style, ...view }: CardProps): ReactNode {
  const styles = useStyles();
  const { cardTop, cardBottom } = usePalette();
  return (
    <View style={[styles.card, !flush && styles.padded, style]} {...view}>
      <Gradient from={cardTop} to={cardBottom} style={styles.sheen} />
      {eyebrow !== undefined && (
        <Txt variant="eyebrow" role="heading" aria-level={2} style={flush && styles.flushEyebrow}>
          {eyebrow}
        </Txt>
      )}
      {children}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  card: {
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    boxShadow: SHADOW.raised,
  },
  sheen: { ...StyleSheet.absoluteFill, borderRadius: CORNER.card - 1, pointerEvents: 'none' },
  padded: { padding: SPACE.md, gap: SPACE.sm },
  flushEyebrow: { paddingHorizontal: SPACE.md, paddingTop: 12, paddingBottom: SPACE.sm },
}));
