import type { ReactNode } from 'react';

// A browser draws these itself, which keeps react-native-svg out of the start. Give them SVG's own attributes only.
export const [Circle, G, Line, Path, Svg, Text] = ['circle', 'g', 'line', 'path', 'svg', 'text'];

interface SvgXmlProps {
  xml: string;
  color: string;
  width: number;
  height: number;
}

export function SvgXml({ xml, color, ...size }: SvgXmlProps): ReactNode {
  const coloured = xml.replaceAll('currentColor', color);
  return (
    <svg {...size}>
      <image href={`data:image/svg+xml,${encodeURIComponent(coloured)}`} {...size} />
    </svg>
  );
}
