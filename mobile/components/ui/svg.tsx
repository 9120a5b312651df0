export { Circle, G, Line, Path, Svg, SvgXml, Text } from 'react-native-svg';
