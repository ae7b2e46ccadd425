import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { RoundedPath } from '../parts/RoundedPath';
import { Stroke } from '../parts/Stroke';

export const messageDrawings = {
  'chat-bubbles': (
    <>
      <Path d="M20 13h32q15 0 15 15v12q0 15-15 15H9q-4 0-4-4V28q0-15 15-15z" fill={palette.ice} />
      <Path d="M33 46C14 34 25 19 33 29c8-10 19 5 0 17z" fill={palette.pink} />
      <Path d="M51 45h29q15 0 15 15v23q0 4-4 4H51q-15 0-15-15V60q0-15 15-15z" fill={palette.blue} />
      <Stroke d="M54 64q12 12 24 0" color={palette.white} width={5} />
    </>
  ),
  'angry-bubble': (
    <>
      <RoundedPath
        d="M50 12l10 9 14-5 3 13 14 5-7 12 7 13-14 4-3 13-14-4-10 8-9-8-23 16 5-24-14-5 7-13-7-12 14-5 3-13 14 5z"
        fill={palette.red}
        radius={2.5}
      />
      <Stroke d="M33 35l11 6M67 35l-11 6M40 62q10-9 20 0" color={palette.ink} />
      <Stroke d="M39 47h.1M61 47h.1" color={palette.ink} width={6} />
    </>
  ),
  heart: (
    <>
      <Path d="M50 89C-14 48 18-8 50 28C82-8 114 48 50 89z" fill={palette.pink} />
      <Path d="M50 89C92 62 93 29 77 19q12 33-27 70z" fill={palette.pinkDark} opacity={0.6} />
      <Stroke d="M22 38q1-9 9-10" color={palette.white} width={5} opacity={0.7} />
    </>
  ),
  envelope: (
    <>
      <Rect x={7} y={20} width={86} height={62} rx={10} fill={palette.ice} />
      <Stroke d="M13 76l27-25M87 76 60 51" color={palette.sky} width={3} />
      <Stroke d="M13 27l37 30 37-30" color={palette.blueDark} width={5} />
    </>
  ),
  megaphone: (
    <>
      <Stroke d="M29 62l6 21" color={palette.steel} width={11} />
      <Rect x={6} y={37} width={26} height={27} rx={9} fill={palette.coral} />
      <RoundedPath d="M30 39q22-4 38-20v62Q52 66 30 62z" fill={palette.paper} />
      <Stroke d="M70 17v66" color={palette.coral} width={8} />
      <Stroke d="M83 34l9-6M85 50h10M83 66l9 6" color={palette.yellow} width={5} />
    </>
  ),
  newspaper: (
    <>
      <Rect x={62} y={30} width={32} height={55} rx={9} fill={palette.silver} />
      <Path d="M13 15h61q6 0 6 6v56q0 8 6 8H17Q7 85 7 75V21q0-6 6-6z" fill={palette.paper} />
      <Stroke d="M19 28h49" color={palette.ink} width={7} />
      <Rect x={16} y={40} width={26} height={23} rx={4} fill={palette.blue} />
      <Stroke d="M50 43h19M50 52h19M50 61h13M18 73h51" color={palette.steel} width={3.5} />
    </>
  ),
  book: (
    <>
      <Rect x={4} y={25} width={92} height={59} rx={7} fill={palette.purple} />
      <Path d="M50 26Q32 13 11 19v55q22-5 39 6z" fill={palette.paper} />
      <Path d="M50 26q18-13 39-7v55q-22-5-39 6z" fill={palette.lilac} />
      <Stroke
        d="M19 33q12-1 23 4M19 45q12-1 23 4M19 57q12-1 23 4M58 49q11-5 23-4M58 61q11-5 23-4"
        color={palette.violet}
        width={3}
      />
      <Path d="M68 18.5l11-1V38l-5.5-4-5.5 5z" fill={palette.coral} />
    </>
  ),
  'id-card': (
    <>
      <Rect x={5} y={19} width={90} height={63} rx={10} fill={palette.paper} />
      <Path d="M5 33v-4q0-10 10-10h70q10 0 10 10v4z" fill={palette.blue} />
      <Rect x={13} y={41} width={31} height={33} rx={6} fill={palette.ice} />
      <Circle cx={28.5} cy={53} r={7} fill={palette.skinBrown} />
      <Path d="M17 74a11.5 12 0 0 1 23 0z" fill={palette.purple} />
      <Stroke d="M54 47h30" color={palette.slate} width={5} />
      <Stroke d="M54 58h24M54 68h16" color={palette.silver} />
    </>
  ),
};
