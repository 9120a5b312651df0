export { Circle, G, Line, Path, Svg, Text } from 'react-native-svg';
