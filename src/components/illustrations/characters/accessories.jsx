import { Path } from 'react-native-svg';
import { palette } from '../palette';
import { Stroke } from '../parts/Stroke';

/** Details drawn over the hair, relative to the centre of the face. */
export const accessories = {
  freckles: (
    <>
      <Stroke
        d="M-15 8h.1M-12 10h.1M-16 11h.1M15 8h.1M12 10h.1M16 11h.1"
        color={palette.tan}
        width={1.3}
      />
    </>
  ),
  hairClip: (
    <>
      <Stroke d="M12-18l7 5" color={palette.yellow} width={3.5} />
    </>
  ),
  glasses: (
    <>
      <Stroke
        d="M-15.5 2a6.5 6 0 1 0 13 0a6.5 6 0 1 0-13 0M2.5 2a6.5 6 0 1 0 13 0a6.5 6 0 1 0-13 0M-2.5 1h5M-20 0l4 1M20 0l-4 1"
        color={palette.indigo}
        width={1.4}
      />
    </>
  ),
  earrings: (
    <>
      <Stroke
        d="M-25 13a4 4.5 0 1 0 8 0a4 4.5 0 1 0-8 0M17 13a4 4.5 0 1 0 8 0a4 4.5 0 1 0-8 0"
        color={palette.yellow}
        width={1.5}
      />
    </>
  ),
  beanie: (
    <>
      <Path d="M-23-17q1-19 23-19t23 19z" fill={palette.orangeDark} />
      <Stroke d="M-22-15q22-8 44 0" color={palette.orange} width={9} />
    </>
  ),
};
