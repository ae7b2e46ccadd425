import { Path } from 'react-native-svg';
import { palette } from '../palette';
import { Layer } from '../parts/Layer';
import { RoundedPath } from '../parts/RoundedPath';

/** The origin is the centre of the pot's base. */
export function Plant(placement) {
  return (
    <Layer {...placement}>
      <Path d="M0-16q-22-4-20-28q18 6 20 28q2-22 20-28q2 24-20 28z" fill={palette.forest} />
      <Path d="M0-16q-13-22 0-42q13 20 0 42z" fill={palette.greenDark} />
      <RoundedPath d="M-10-17h20L7-2H-7z" fill={palette.brown} radius={2} />
    </Layer>
  );
}
