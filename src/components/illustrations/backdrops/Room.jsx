import { Rect } from 'react-native-svg';
import { palette } from '../palette';

export function Room({ wallColor, floorColor }) {
  return (
    <>
      <Rect width={320} height={200} fill={wallColor} />
      <Rect y={157} width={320} height={5} fill={palette.white} opacity={0.08} />
      <Rect y={162} width={320} height={38} fill={floorColor} />
    </>
  );
}
