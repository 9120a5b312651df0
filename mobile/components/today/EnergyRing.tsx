import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Txt } from '@/components/ui/Txt';
import { usePalette } from '@/context/AppearanceContext';

const SIZE = 144;
const STROKE = 14;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface EnergyRingProps {
  intake: number;
  /** The target plus the day's expenditure, at which the ring is full. Null without a target. */
  allowance: number | null;
  surplus: boolean;
}

export function EnergyRing({ intake, allowance, surplus }: EnergyRingProps): ReactNode {
  const palette = usePalette();
  const share = allowance ? Math.min(1, intake / allowance) : 0;
  const caption = allowance ? `of ${allowance} kcal` : 'kcal';
  const circle = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
  return (
    <View accessible role="img" aria-label={`Eaten: ${intake} ${caption}`} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...circle} stroke={palette.track} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={surplus ? palette.caution : palette.accent}
            strokeLinecap="round"
            strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        )}
      </Svg>
      <Txt variant="hero">{intake}</Txt>
      <Txt variant="caption" maxScale={1.1}>
        {caption}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
