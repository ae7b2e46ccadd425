import { Circle } from 'react-native-svg';
import { PlacedObject } from '../objects/PlacedObject';
import { palette } from '../palette';
import { Glow } from '../parts/Glow';
import { Layer } from '../parts/Layer';

/** An object on a dark disc, which separates it from the backdrop's furniture. */
export function SceneObject({ name, size, ...placement }) {
  return (
    <Layer {...placement}>
      <Glow radius={size * 1.05} color={palette.violet} intensity={0.9} />
      <Circle
        r={size * 0.69}
        fill={palette.indigoDark}
        stroke={palette.purpleDark}
        strokeWidth={1.5}
      />
      <PlacedObject name={name} size={size} />
    </Layer>
  );
}
