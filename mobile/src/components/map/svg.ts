export { Circle, ClipPath, Defs, G, Path, Pattern, Rect, Svg, Text } from 'react-native-svg';
