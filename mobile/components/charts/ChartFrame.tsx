import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/Notice';
import { CORNER } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { lazyModule, useLazyModule } from '@/utils/lazyModule';
import type { PlotSize } from './plots';

// The chart library is large. Reached only through this import, it loads with the first chart on screen.
const PLOTS = lazyModule(() => import('./plots'));

const HEIGHT = 200;

interface ChartFrameProps {
  /** The chart in words. */
  spoken: string;
  draw(plots: typeof import('./plots'), size: PlotSize): ReactNode;
}

/** The inset that holds a plot, and tells it its size. */
export function ChartFrame({ spoken, draw }: ChartFrameProps): ReactNode {
  const styles = useStyles();
  const plots = useLazyModule(PLOTS);
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={spoken} style={styles.inset}>
      <View
        aria-hidden
        testID="plot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      >
        {plots ? width > 0 && draw(plots, { width, height: HEIGHT }) : <Spinner />}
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
