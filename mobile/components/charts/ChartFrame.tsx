import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/ui/Notice';
import { themedSheet } from '@/context/AppearanceContext';
import { lazyModule, useLazyModule } from '@/utils/lazyModule';
import { PLOT_PADDING } from './plotLooks';
import type { PlotSize } from './plots';

// The chart library is large. Reached only through this import, it loads with the first chart on screen.
const PLOTS = lazyModule(() => import('./plots'));

const HEIGHT = 200;

interface ChartFrameProps {
  /** The chart in words. */
  spoken: string;
  draw(plots: typeof import('./plots'), size: PlotSize): ReactNode;
  /** What a tap on each column does, from left to right. Offer the same in a list, as columns can be narrow. */
  columnTaps?: readonly (() => void)[];
}

/** Holds a plot, and tells it its size. */
export function ChartFrame({ spoken, draw, columnTaps }: ChartFrameProps): ReactNode {
  const styles = useStyles();
  const plots = useLazyModule(PLOTS);
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={spoken}>
      <View
        aria-hidden
        testID="plot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      >
        {plots ? width > 0 && draw(plots, { width, height: HEIGHT }) : <Spinner />}
      </View>
      {columnTaps && (
        <View aria-hidden testID="columns" style={styles.columns}>
          {columnTaps.map((onPress, index) => (
            <Pressable
              key={index}
              tabIndex={-1}
              onPress={onPress}
              style={({ pressed }) => [styles.column, pressed && styles.pressed]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  columns: {
    ...StyleSheet.absoluteFill,
    left: PLOT_PADDING.left,
    right: PLOT_PADDING.right,
    flexDirection: 'row',
  },
  column: { flex: 1 },
  pressed: { backgroundColor: palette.ink, opacity: 0.1 },
  // A plot would otherwise take the touch that starts a scroll.
  plot: { height: HEIGHT, justifyContent: 'center', pointerEvents: 'none' },
}));
