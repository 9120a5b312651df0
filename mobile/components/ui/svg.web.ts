// A browser draws these itself, which keeps react-native-svg out of the start. Give them SVG's own attributes only.
export const [Circle, G, Line, Path, Svg, Text] = ['circle', 'g', 'line', 'path', 'svg', 'text'];
