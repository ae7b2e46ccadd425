import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Glow } from '../parts/Glow';
import { Stroke } from '../parts/Stroke';

/** An anonymous profile on a screen, 104 units tall, with the origin at its centre. */
export function Stranger() {
  return (
    <>
      <Glow radius={72} color={palette.sky} intensity={0.5} />
      <Rect x={-33} y={-52} width={66} height={104} rx={12} fill={palette.steel} />
      <Rect x={-29} y={-48} width={58} height={96} rx={9} fill={palette.ice} />
      <Circle cy={-16} r={23} fill={palette.white} />
      <Circle cy={-22} r={11} fill={palette.slateLight} />
      <Path d="M-16 .5q3-10 16-10t16 10a23 23 0 0 1-32 0z" fill={palette.slateLight} />
      <Stroke d="M-3.5-25a3.5 3.5 0 1 1 5 3q-1.5 1-1.5 2M0-16h.1" color={palette.white} width={2} />
      <Circle cx={17} cy={0} r={4} fill={palette.greenDark} />
      <Rect x={-21} y={18} width={42} height={19} rx={9.5} fill={palette.blue} />
      <Stroke d="M-9 27.5h.1M0 27.5h.1M9 27.5h.1" color={palette.white} width={5} />
    </>
  );
}
