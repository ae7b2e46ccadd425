import { Path, Rect } from 'react-native-svg';
import { PlacedObject } from '../objects/PlacedObject';
import { palette } from '../palette';
import { Layer } from '../parts/Layer';
import { Stroke } from '../parts/Stroke';

/** A curtained window of 60 by 66 units, with the origin at its top left corner. */
export function NightWindow({ x, y, curtainColor }) {
  return (
    <Layer x={x} y={y}>
      <Rect
        width={60}
        height={66}
        rx={6}
        fill={palette.midnight}
        stroke={palette.slateLight}
        strokeWidth={3}
      />
      <PlacedObject name="moon" x={33} y={26} size={24} />
      <Stroke d="M18 48h.1M42 52h.1M29 57h.1" color={palette.ice} width={1.6} />
      <Path d="M-7-3h22q0 28-13 44l3 30H-7zM67-3H45q0 28 13 44l-3 30h12z" fill={curtainColor} />
      <Stroke d="M-10-3h80" color={palette.brown} width={3} />
    </Layer>
  );
}
