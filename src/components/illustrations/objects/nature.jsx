import { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from '../palette';
import { RoundedPath } from '../parts/RoundedPath';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export const natureDrawings = {
  moon: (
    <>
      <RoundedPath
        d="M46 12a39 39 0 1 0 41 53A35 35 0 0 1 46 12z"
        fill={palette.cream}
        radius={2}
      />
      <Circle cx={26} cy={54} r={5} fill={palette.sand} />
      <Circle cx={44} cy={74} r={3.5} fill={palette.sand} />
      <Sparkle x={74} y={28} radius={11} color={palette.yellow} />
    </>
  ),
  tree: (
    <>
      <Stroke d="M50 90V52" color={palette.brown} width={11} />
      <Circle cx={29} cy={48} r={20} fill={palette.greenDark} />
      <Circle cx={71} cy={48} r={20} fill={palette.greenDark} />
      <Circle cx={50} cy={34} r={28} fill={palette.green} />
      <Stroke d="M50 70V50M50 62l11-10" color={palette.brown} width={5} />
      <Stroke d="M36 28h.1M62 24h.1M75 50h.1M24 50h.1" color={palette.coral} width={8} />
    </>
  ),
  dog: (
    <>
      <Ellipse cx={50} cy={52} rx={32} ry={35} fill={palette.sand} />
      <Path
        d="M31 18Q6 16 5 52q1 15 12 12q10-6 14-46zM69 18q25-2 26 34q-1 15-12 12q-10-6-14-46z"
        fill={palette.brown}
      />
      <Ellipse cx={63} cy={44} rx={10} ry={11} fill={palette.tan} />
      <Ellipse cx={50} cy={68} rx={19} ry={16} fill={palette.cream} />
      <Stroke d="M50 76v7" color={palette.pink} width={10} />
      <Stroke d="M38 45h.1M62 45h.1" color={palette.ink} width={8} />
      <Ellipse cx={50} cy={60} rx={7} ry={5} fill={palette.ink} />
      <Stroke d="M39 71q7 6 11-3q4 9 11 3M50 62v6" color={palette.ink} width={2.5} />
    </>
  ),
  cat: (
    <>
      <RoundedPath d="M17 46V14l26 16zM83 46V14L57 30z" fill={palette.orange} radius={4} />
      <Path d="M21 36V21l13 8zM79 36V21l-13 8z" fill={palette.pinkLight} />
      <Ellipse cx={50} cy={56} rx={38} ry={31} fill={palette.orange} />
      <Stroke d="M50 28v10M40 29l2 7M60 29l-2 7" color={palette.orangeDark} />
      <Ellipse cx={50} cy={70} rx={15} ry={11} fill={palette.cream} />
      <Stroke d="M35 53v3M65 53v3" color={palette.ink} width={8} />
      <RoundedPath d="M47 63h6l-3 3z" fill={palette.pinkDark} radius={1.5} />
      <Stroke d="M42 72q6 4 8-4q2 8 8 4" color={palette.ink} width={2} />
      <Stroke d="M4 60l19 3M5 73l18-3M96 60l-19 3M95 73l-18-3" color={palette.cream} width={2} />
    </>
  ),
  fish: (
    <>
      <RoundedPath d="M68 52l23-18q-5 18 0 36zM36 32q12-16 25-8l-3 12z" fill={palette.coral} />
      <Ellipse cx={43} cy={53} rx={34} ry={25} fill={palette.orange} />
      <Stroke d="M47 31q9 22 0 44M63 37q5 16 0 32" color={palette.cream} width={5} />
      <Circle cx={26} cy={47} r={7} fill={palette.white} />
      <Circle cx={25} cy={47} r={3.5} fill={palette.ink} />
      <Stroke d="M16 61q5 4 10 1" color={palette.ink} width={2.5} />
      <Circle cx={11} cy={24} r={5} fill={palette.sky} />
      <Circle cx={21} cy={12} r={3} fill={palette.sky} />
    </>
  ),
};
