import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from '@/components/ui/svg';
import { Txt } from '@/components/ui/Txt';
import { usePalette } from '@/context/AppearanceContext';

const SIZE = 108;
const STROKE = 9;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

/** Fills as the day's energy is eaten, around what is left of it. */
export function EnergyRing({ intake, balance }: { intake: number; balance: number }): ReactNode {
  const palette = usePalette();
  const isOver = balance > 0;
  const share = Math.min(1, intake / (intake - balance));
  return (
    <View style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={palette.track} />
          {share > 0 && (
            <Circle
              {...CIRCLE}
              stroke={isOver ? palette.cautionFill : palette.accent}
              strokeLinecap="round"
              strokeDasharray={`${share * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
              transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
            />
          )}
        </Svg>
      </View>
      <Txt variant="caption" centered maxScale={1.1}>
        <Txt variant="title" maxScale={1.1}>
          {Math.abs(balance)}
        </Txt>
        {isOver ? '\nkcal over' : '\nkcal left'}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
