import { steppedKg } from '@driver-health/core/rules/weightTrend';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Line, Path, Svg, Text } from '@/components/ui/svg';
import { FACE } from '@/constants/type';
import { usePalette } from '@/context/AppearanceContext';

const WIDTH = 280;
const HEIGHT = 96;
const RADIUS = 260;
const RIM = 20;
const DEGREES_PER_KG = 13;
/** Marks on each side of the needle, one per 0.1 kg. */
const REACH = 22;

/** About the distance between two marks, so that the dial follows the thumb. */
const DRAG_PER_STEP = 7;

/** The dial of a bathroom scale, with its needle on the weight. Dragging it sideways turns it. */
export function ScaleDial({ kg, onTurn }: { kg: number; onTurn(kg: number): void }): ReactNode {
  const grip = useRef({ x: 0, kg, steps: 0 });
  const palette = usePalette();
  const middle = WIDTH / 2;
  const tenths = Array.from({ length: 2 * REACH + 1 }, (_, index) => Math.round(kg * 10) - REACH + index);
  return (
    <View
      aria-hidden
      testID="scale-dial"
      style={styles.dial}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        grip.current = { x: nativeEvent.pageX, kg, steps: 0 };
      }}
      onResponderMove={({ nativeEvent }) => {
        const steps = Math.trunc((grip.current.x - nativeEvent.pageX) / DRAG_PER_STEP);
        if (steps !== grip.current.steps) onTurn(steppedKg(grip.current.kg, steps));
        grip.current.steps = steps;
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {tenths.map((tenth) => {
          const distance = tenth / 10 - kg;
          const isWhole = tenth % 10 === 0;
          const length = isWhole ? 26 : tenth % 5 === 0 ? 18 : 11;
          return (
            <G
              key={tenth}
              transform={`rotate(${distance * DEGREES_PER_KG} ${middle} ${RIM + RADIUS})`}
              opacity={Math.min(1, (REACH + 1 - Math.abs(distance) * 10) / 8)}
            >
              <Line
                x1={middle}
                x2={middle}
                y1={RIM}
                y2={RIM + length}
                stroke={isWhole ? palette.ink : palette.fieldOutline}
                strokeWidth={isWhole ? 2 : 1.2}
                strokeLinecap="round"
              />
              {isWhole && (
                <Text
                  x={middle}
                  y={RIM + 46}
                  fill={palette.quiet}
                  fontFamily={FACE.semibold}
                  fontSize={13}
                  textAnchor="middle"
                >
                  {tenth / 10}
                </Text>
              )}
            </G>
          );
        })}
        <Path
          d={`M${middle - 7} 3 h14 l-7 11 z M${middle} 14 V${RIM + 29}`}
          fill={palette.accent}
          stroke={palette.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { aspectRatio: WIDTH / HEIGHT, userSelect: 'none' } });
