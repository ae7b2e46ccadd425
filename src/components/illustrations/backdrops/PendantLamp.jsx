import { Circle, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Glow } from '../parts/Glow';
import { Layer } from '../parts/Layer';
import { Stroke } from '../parts/Stroke';

/** Hangs from the top of the scene, with its bulb at (`x`, `y`). */
export function PendantLamp({ x, y }) {
  return (
    <Layer x={x} y={y}>
      <Glow y={8} radius={54} intensity={0.45} />
      <Stroke d={`M0 0V${-y}`} color={palette.slateLight} width={1.5} />
      <Circle r={5} fill={palette.cream} />
      <Path d="M-14 0a14 13 0 0 1 28 0z" fill={palette.orangeDark} />
    </Layer>
  );
}
