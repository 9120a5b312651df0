import { DRAWING_ASPECT, drawingAt } from '@driver-health/core/content/drawings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from '@/components/ui/svg';
import { CORNER } from '@/constants/metrics';
import { themedSheet, usePalette } from '@/context/AppearanceContext';

interface PictureProps {
  path: string | null;
  /** A thumbnail's width; the control around it carries the label. Without it, the picture fills the column. */
  thumbnail?: number;
  label?: string;
}

const FULL_HEIGHT = 180;

/** One of the shipped drawings, in the accent colour. */
export function Picture({ path, thumbnail, label }: PictureProps): ReactNode {
  const styles = useStyles();
  const { accent } = usePalette();
  const drawing = drawingAt(path);
  if (!drawing) return null;
  const height = thumbnail ? thumbnail / DRAWING_ASPECT : FULL_HEIGHT;
  const svg = <SvgXml xml={drawing.svg} color={accent} width={height * DRAWING_ASPECT} height={height} />;
  return thumbnail ? (
    <View aria-hidden style={styles.thumbnail}>
      {svg}
    </View>
  ) : (
    <View accessible role="img" aria-label={label || drawing.label} style={styles.full}>
      {svg}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  thumbnail: { borderRadius: CORNER.chip, backgroundColor: palette.wash },
  full: { width: '100%', alignItems: 'center', borderRadius: CORNER.card, backgroundColor: palette.wash },
}));
