import { useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { palette } from '../palette';

export function Glow({ x = 0, y = 0, radius, color = palette.amber, intensity = 0.6 }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={intensity} />
          <Stop offset={0.55} stopColor={color} stopOpacity={intensity * 0.32} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
