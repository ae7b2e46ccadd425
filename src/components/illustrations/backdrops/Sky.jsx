import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Stars } from '../parts/Stars';

export function Sky({ topColor, horizonColor }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={0.8} stopColor={horizonColor} />
        </LinearGradient>
      </Defs>
      <Rect width={320} height={200} fill={`url(#${gradientId})`} />
      <Stars />
    </>
  );
}
