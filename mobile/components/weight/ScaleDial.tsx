import type { ReactNode } from 'react';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { FACE } from '@/constants/type';
import { usePalette } from '@/context/AppearanceContext';

const WIDTH = 280;
const HEIGHT = 96;
const RADIUS = 260;
const RIM = 20;
const DEGREES_PER_KG = 13;
/** Marks on each side of the needle, one per 0.1 kg. */
const REACH = 22;

/** The dial of a bathroom scale, turned so that the needle points at the weight. */
export function ScaleDial({ kg }: { kg: number }): ReactNode {
  const palette = usePalette();
  const middle = WIDTH / 2;
  const tenths = Array.from({ length: 2 * REACH + 1 }, (_, index) => Math.round(kg * 10) - REACH + index);
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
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
  );
}
