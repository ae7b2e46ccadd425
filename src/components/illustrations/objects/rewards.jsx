import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { RoundedPath } from '../parts/RoundedPath';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export const rewardDrawings = {
  gift: (
    <>
      <Stroke d="M50 29C38 2 16 22 42 29M50 29C62 2 84 22 58 29" color={palette.yellow} width={6} />
      <Rect x={17} y={44} width={66} height={48} rx={8} fill={palette.violet} />
      <Rect x={17} y={46} width={66} height={8} fill={palette.purple} />
      <Rect x={11} y={30} width={78} height={19} rx={6} fill={palette.lilac} />
      <Rect x={43} y={29} width={14} height={63} rx={2} fill={palette.yellow} />
    </>
  ),
  star: (
    <>
      <RoundedPath
        d="M50 12l12 25 27 4-20 19 5 27-24-13-24 13 5-27-20-19 27-4z"
        fill={palette.yellow}
        radius={5}
      />
      <Path d="M50 54 93 40 73 61l5 30z" fill={palette.gold} opacity={0.55} />
      <Stroke d="M42 41l7-15" color={palette.white} opacity={0.7} />
    </>
  ),
  medal: (
    <>
      <RoundedPath d="M22 8h17l19 36H40z" fill={palette.blueDark} radius={2} />
      <RoundedPath d="M78 8H61L42 44h18z" fill={palette.sky} radius={2} />
      <Circle cx={50} cy={65} r={30} fill={palette.gold} />
      <Circle cx={50} cy={65} r={23} fill={palette.yellow} />
      <RoundedPath
        d="M50 52l4 9 9 1-7 6 2 9-8-5-8 5 2-9-7-6 9-1z"
        fill={palette.orangeDark}
        radius={1.5}
      />
    </>
  ),
  trophy: (
    <>
      <Stroke d="M28 22H12q-1 25 22 28M72 22h16q1 25-22 28" color={palette.gold} width={6} />
      <Rect x={44} y={58} width={12} height={20} fill={palette.gold} />
      <RoundedPath d="M28 13h44v24a22 23 0 0 1-44 0z" fill={palette.yellow} />
      <Rect x={27} y={76} width={46} height={16} rx={5} fill={palette.purple} />
      <Stroke d="M42 84h16" color={palette.cream} />
      <Sparkle x={50} y={34} radius={13} color={palette.white} />
    </>
  ),
};
