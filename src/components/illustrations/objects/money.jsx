import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { RoundedPath } from '../parts/RoundedPath';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export const moneyDrawings = {
  gem: (
    <>
      <RoundedPath d="M29 20h42l19 23-40 44-40-44z" fill={palette.blue} />
      <Path d="M28 17h44l21 26H7z" fill={palette.sky} />
      <Path d="M50 17 33 43h34z" fill={palette.ice} />
      <Path d="M33 43h34L50 90z" fill={palette.sky} />
      <Path d="M67 43h26L50 90z" fill={palette.blueDark} />
      <Sparkle x={87} y={15} radius={9} color={palette.white} />
      <Sparkle x={14} y={74} radius={6} />
    </>
  ),
  coins: (
    <>
      <Stroke d="M16 80h36M14 56h36M18 32h36" color={palette.gold} width={12} />
      <Stroke d="M19 68h36M17 44h36M15 20h36" color={palette.yellow} width={12} />
      <Circle cx={68} cy={63} r={27} fill={palette.orangeDark} />
      <Circle cx={67} cy={61} r={25} fill={palette.yellow} />
      <Circle cx={67} cy={61} r={18} fill={palette.gold} />
      <Sparkle x={67} y={61} radius={12} />
    </>
  ),
  'bank-card': (
    <>
      <Rect x={5} y={20} width={90} height={60} rx={10} fill={palette.blue} />
      <Path d="M95 38v32q0 10-10 10H38q20-38 57-42z" fill={palette.blueDark} />
      <Rect x={15} y={35} width={19} height={15} rx={4} fill={palette.yellow} />
      <Stroke d="M16 65h11M34 65h11M52 65h8" color={palette.white} />
      <Stroke d="M76 31q4 6 0 12M83 28q6 9 0 18" color={palette.ice} width={3} />
      <Circle cx={80} cy={66} r={6} fill={palette.coral} />
    </>
  ),
  ticket: (
    <>
      <Path
        d="M13 24h74q8 0 8 8v9a9 9 0 0 0 0 18v9q0 8-8 8H13q-8 0-8-8v-9a9 9 0 0 0 0-18v-9q0-8 8-8z"
        fill={palette.orange}
      />
      <Stroke d="M70 30v42" color={palette.brown} width={3} strokeDasharray="3 7" />
      <RoundedPath
        d="M41 37l4 9 9 1-7 6 2 10-8-5-8 5 2-10-7-6 9-1z"
        fill={palette.white}
        radius={1.5}
      />
    </>
  ),
  briefcase: (
    <>
      <Stroke d="M36 30v-7q0-6 6-6h16q6 0 6 6v7" color={palette.sand} width={6} />
      <Rect x={8} y={29} width={84} height={57} rx={10} fill={palette.brown} />
      <Path d="M8 39q0-10 10-10h64q10 0 10 10v12q-42 18-84 0z" fill={palette.tan} />
      <Rect x={42} y={51} width={16} height={17} rx={4} fill={palette.yellow} />
    </>
  ),
  chart: (
    <>
      <Rect x={12} y={62} width={20} height={27} rx={5} fill={palette.mint} />
      <Rect x={40} y={50} width={20} height={39} rx={5} fill={palette.green} />
      <Rect x={68} y={36} width={20} height={53} rx={5} fill={palette.greenDark} />
      <Stroke d="M14 46l20-16 14 6 32-22M67 12l14 1-3 14" color={palette.yellow} width={5} />
    </>
  ),
  parcel: (
    <>
      <RoundedPath d="M50 11 87 28v44L50 90 13 72V28z" fill={palette.tan} radius={2} />
      <Path d="M50 46 89 27v46L50 92z" fill={palette.brown} opacity={0.55} />
      <RoundedPath d="M50 11 87 28 50 45 13 28z" fill={palette.sand} radius={2} />
      <Path d="M27 19l11-5 39 19v19l-11 5V38z" fill={palette.cream} />
      <Stroke d="M21 62l13 6" color={palette.paper} width={5} />
    </>
  ),
};
