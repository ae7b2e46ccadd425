import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { RoundedPath } from './RoundedPath';
import { Stroke } from './Stroke';

/** The app mark, with the origin in its glass. */
export function Lantern({
  frameColor = palette.orange,
  glassColor = palette.cream,
  flameColor = palette.orangeDark,
}) {
  return (
    <>
      <Circle cy={-50} r={7} fill="none" stroke={frameColor} strokeWidth={4} />
      <RoundedPath d="M-30-24 0-44 30-24z" fill={frameColor} radius={2.5} />
      <Stroke d="M-24-20h48l-6 52h-36z" color={frameColor} width={5} fill={glassColor} />
      <Path d="M0-9c9 10 10 15 10 20a10 10 0 0 1-20 0c0-5 1-10 10-20" fill={flameColor} />
      <Rect x={-14} y={34} width={28} height={7} rx={3.5} fill={frameColor} />
    </>
  );
}
