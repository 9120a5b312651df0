import { lazy, Suspense, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/Notice';
import { CORNER } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import type { PlotSize } from './plots';

// The chart library is large. Reached only through these imports, it loads with the first chart on screen.
export const WeightPlot = lazy(async () => ({ default: (await import('./plots')).WeightPlot }));
export const EnergyPlot = lazy(async () => ({ default: (await import('./plots')).EnergyPlot }));

const HEIGHT = 200;

interface ChartFrameProps {
  /** The chart in words. */
  spoken: string;
  draw(size: PlotSize): ReactNode;
}

/** The inset that holds a plot, and tells it its size. */
export function ChartFrame({ spoken, draw }: ChartFrameProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={spoken} style={styles.inset}>
      <View
        aria-hidden
        testID="plot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      >
        <Suspense fallback={<Spinner />}>{width > 0 && draw({ width, height: HEIGHT })}</Suspense>
      </View>
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  inset: {
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  // A plot would otherwise take the touch that starts a scroll.
  plot: { height: HEIGHT, justifyContent: 'center', pointerEvents: 'none' },
}));
