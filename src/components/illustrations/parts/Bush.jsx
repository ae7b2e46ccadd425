import { Path } from 'react-native-svg';
import { palette } from '../palette';
import { Layer } from './Layer';
import { Stroke } from './Stroke';

/** The origin is the centre of its base. */
export function Bush(placement) {
  return (
    <Layer {...placement}>
      <Path d="M-24 0a12 12 0 0 1 4-20a16 16 0 0 1 31-3L16 0z" fill={palette.forestDark} />
      <Path d="M-4 0a13 13 0 1 1 22-13a8 8 0 0 1 6 13z" fill={palette.forest} />
      <Stroke d="M-12-19h.1M-2-28h.1M9-13h.1M-17-8h.1" color={palette.pink} width={3} />
    </Layer>
  );
}
