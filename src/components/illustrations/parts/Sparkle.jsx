import { Path } from 'react-native-svg';
import { palette } from '../palette';

export function Sparkle({ x, y, radius = 7, color = palette.cream }) {
  return (
    <Path
      d="M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10z"
      fill={color}
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
    />
  );
}
