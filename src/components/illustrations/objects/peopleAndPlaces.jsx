import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { RoundedPath } from '../parts/RoundedPath';
import { Stroke } from '../parts/Stroke';

export const peopleAndPlaceDrawings = {
  'trusted-adult': (
    <>
      <Path d="M8 92V72a27 27 0 0 1 54 0v20z" fill={palette.green} />
      <Circle cx={35} cy={25} r={18} fill={palette.hairBrown} />
      <Circle cx={35} cy={29} r={15} fill={palette.skinLight} />
      <Path d="M19 27q3-18 19-16q12 2 13 15q-12-2-18-9q-5 8-14 10z" fill={palette.hairBrown} />
      <Stroke d="M52 60q20 4 34 16" color={palette.greenDark} width={10} />
      <Path d="M51 92v-7a19 19 0 0 1 38 0v7z" fill={palette.yellow} />
      <Circle cx={87} cy={77} r={5.5} fill={palette.skinLight} />
      <Stroke d="M59 41h.1M81 41h.1" color={palette.brownDark} width={13} />
      <Circle cx={70} cy={51} r={14} fill={palette.brownDark} />
      <Ellipse cx={70} cy={55} rx={12.5} ry={11.5} fill={palette.skinBrown} />
      <Stroke d="M29 30h.1M41 30h.1M65 54h.1M75 54h.1" color={palette.ink} width={3.5} />
      <Stroke d="M31 36q4 4 8 0M67 59q3 3 6 0" color={palette.ink} width={2} />
    </>
  ),
  friends: (
    <>
      <Path d="M5 88V78a23 23 0 0 1 46 0v10z" fill={palette.coral} />
      <Path d="M49 88V78a23 23 0 0 1 46 0v10z" fill={palette.sky} />
      <Circle cx={29} cy={33} r={19} fill={palette.hairGinger} />
      <Ellipse cx={29} cy={39} rx={16} ry={15} fill={palette.skinPale} />
      <Circle cx={71} cy={32} r={20} fill={palette.brownDark} />
      <Ellipse cx={71} cy={39} rx={16} ry={15} fill={palette.skinBrown} />
      <Stroke d="M23 38h.1M35 38h.1M65 38h.1M77 38h.1" color={palette.ink} />
      <Stroke d="M24 45q5 5 10 0M66 45q5 5 10 0" color={palette.ink} width={2} />
      <Path d="M50 84C30 72 41 56 50 66c9-10 20 6 0 18z" fill={palette.white} />
    </>
  ),
  footprints: (
    <>
      <Path
        d="M17 55q-2-19 13-19t12 21q-3 10-2 22q0 12-10 12t-10-12q0-10-3-24z"
        fill={palette.tealLight}
      />
      <Stroke d="M38 27h.1" color={palette.tealLight} width={11} />
      <Stroke d="M27 26h.1M18 30h.1M12 37h.1" color={palette.tealLight} width={7} />
      <Path
        d="M83 40q2-19-13-19T58 42q3 10 2 22q0 12 10 12t10-12q0-10 3-24z"
        fill={palette.violet}
      />
      <Stroke d="M62 12h.1" color={palette.violet} width={11} />
      <Stroke d="M73 11h.1M82 15h.1M88 22h.1" color={palette.violet} width={7} />
    </>
  ),
  'map-pin': (
    <>
      <Ellipse cx={50} cy={86} rx={30} ry={8} fill={palette.teal} />
      <Path d="M50 88Q19 56 19 37a31 31 0 0 1 62 0q0 19-31 51z" fill={palette.coral} />
      <Path d="M50 88q31-32 31-51q0-17-14-26q14 30-17 77z" fill={palette.red} />
      <Circle cx={50} cy={37} r={12} fill={palette.white} />
    </>
  ),
  house: (
    <>
      <Rect x={67} y={15} width={12} height={24} rx={2} fill={palette.redDark} />
      <RoundedPath d="M20 48 50 21l30 27v39H20z" fill={palette.cream} />
      <Stroke d="M9 51 50 14l41 37" color={palette.coral} width={10} />
      <Path d="M29 90V68a10 10 0 0 1 20 0v22z" fill={palette.teal} />
      <Rect x={57} y={57} width={17} height={17} rx={4} fill={palette.orange} />
      <Circle cx={50} cy={40} r={5} fill={palette.orange} />
    </>
  ),
  school: (
    <>
      <Stroke d="M50 24V5" color={palette.silver} width={3} />
      <Path d="M51 4h17l-4 5 4 5H51z" fill={palette.green} />
      <Rect x={5} y={50} width={90} height={40} rx={5} fill={palette.coral} />
      <Stroke d="M6 50h88" color={palette.redDark} width={7} />
      <RoundedPath d="M33 40 50 25l17 15v47H33z" fill={palette.cream} />
      <Circle cx={50} cy={47} r={8} fill={palette.white} />
      <Stroke d="M50 42v5h4" color={palette.ink} width={2} />
      <Path d="M41 90V73a9 9 0 0 1 18 0v17z" fill={palette.blueDark} />
      <RoundedPath d="M14 63h8v12h-8zM78 63h8v12h-8z" fill={palette.ice} radius={2} />
    </>
  ),
};
