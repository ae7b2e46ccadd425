import { Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { RoundedPath } from '../parts/RoundedPath';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

/** Details drawn over the torso, which spans x from -18 to 18 and y from 0 to 52. */
export const outfits = {
  dungarees: (
    <>
      <Stroke d="M-9 2v18M9 2v18" color={palette.blueDark} width={5} />
      <Path d="M-12 17h24v15q1 5 6 6v15h-36V38q5-1 6-6z" fill={palette.blueDark} />
      <Stroke d="M-8 21h.1M8 21h.1" color={palette.white} width={3.5} />
      <Rect x={-6} y={28} width={12} height={9} rx={3} fill={palette.blue} />
    </>
  ),
  stripes: (
    <>
      <Stroke d="M-16 17h32M-16 29h32M-16 41h32" color={palette.mint} width={4.5} />
    </>
  ),
  dress: (
    <>
      <RoundedPath d="M-16 26h32l8 33h-48z" fill={palette.pink} radius={2} />
      <Stroke d="M-22 55h44" color={palette.pinkLight} width={3} />
      <Path d="M-12 1q2 15 12 5q10 10 12-5z" fill={palette.white} />
    </>
  ),
  starPrint: (
    <>
      <Sparkle x={0} y={26} radius={12} color={palette.white} />
      <Stroke d="M-16 50h32" color={palette.orangeDark} />
    </>
  ),
  jacket: (
    <>
      <Path d="M-7 0q7 9 14 0l1 52H-8z" fill={palette.paper} />
      <Path d="M-7 0l-6 3 1 10 5-2zM7 0l6 3-1 10-5-2z" fill={palette.ink} opacity={0.25} />
      <Stroke
        d="M-8 11v40M8 11v40M-15 38l3-5M15 38l-3-5"
        color={palette.ink}
        width={1.2}
        opacity={0.3}
      />
      <Stroke d="M-4 6q4 13 8 0" color={palette.gold} width={0.9} />
    </>
  ),
  hoodie: (
    <>
      <Stroke d="M-10 3.6q10 10 20 0" color={palette.ink} width={6} opacity={0.25} />
      <Stroke d="M-4 9v13M4 9v10" color={palette.paper} width={1.4} />
      <Path d="M-9 32H9l4 13h-26z" fill={palette.ink} opacity={0.18} />
      <Stroke d="M-16 50h32" color={palette.ink} width={3} opacity={0.18} />
    </>
  ),
  headphones: (
    <>
      <Rect x={-18} y={24} width={36} height={8} fill={palette.paper} />
      <Rect x={-18} y={32} width={36} height={3} fill={palette.slateDark} />
      <Stroke d="M-9 0q9 14 18 0" color={palette.slateDark} width={3} />
      <Stroke d="M-11 -1l3 6M11 -1 8 5" color={palette.silver} width={7} />
    </>
  ),
  shoulderBag: (
    <>
      <Stroke d="M13 4-12 44" color={palette.cream} width={2.5} />
      <Rect x={-19} y={40} width={18} height={14} rx={4} fill={palette.sand} />
    </>
  ),
  cardigan: (
    <>
      <Path d="M-8 0q8 9 16 0L0 25z" fill={palette.cream} />
      <Stroke d="M-9 1 0 25 9 1M0 25v26" color={palette.ink} width={1.4} opacity={0.22} />
      <Stroke d="M3 30h.1M3 37h.1M3 44h.1" color={palette.cream} width={2.5} />
    </>
  ),
  collar: (
    <>
      <RoundedPath d="M-7 -1 0 6l-6 4-4-9zM7 -1 0 6l6 4 4-9z" fill={palette.paper} radius={0.7} />
      <Stroke d="M-16 26l5-4 6 4 5-4 5 4 6-4 5 4" color={palette.paper} width={1.8} opacity={0.6} />
      <Stroke d="M-16 50h32" color={palette.ink} width={3} opacity={0.18} />
    </>
  ),
  lanyard: (
    <>
      <Stroke d="M-7 1 0 25 7 1" color={palette.orangeDark} width={2} />
      <Rect x={-5} y={24} width={10} height={13} rx={2} fill={palette.white} />
      <Stroke d="M-2 33h4M0 28.5h.1" color={palette.blueDark} width={2.2} />
    </>
  ),
};
