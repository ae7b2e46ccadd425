import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Layer } from '../parts/Layer';
import { RoundedPath } from '../parts/RoundedPath';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export const playDrawings = {
  ball: (
    <>
      <Circle cx={50} cy={50} r={41} fill={palette.paper} />
      <Stroke
        d="M50 36V18M63 46l18-6M58 61l11 15M42 61 31 76M37 46l-18-6"
        color={palette.silver}
        width={3}
      />
      <RoundedPath d="M50 36l14 10-5 16H41l-5-16z" fill={palette.slate} radius={1.5} />
      <Path
        d="M37 11q13-4 26 0L50 22zM83 26q8 10 8 24L77 41zM83 74q-7 11-20 15l3-17zM17 74q7 11 20 15l-3-17zM17 26Q9 36 9 50l14-9z"
        fill={palette.slate}
      />
    </>
  ),
  cake: (
    <>
      <Rect x={14} y={46} width={72} height={40} rx={8} fill={palette.tan} />
      <Rect x={14} y={70} width={72} height={6} fill={palette.cream} />
      <Path
        d="M14 54q0-12 12-12h48q12 0 12 12v4q-9 11-18 0q-9 11-18 0q-9 11-18 0q-9 11-18 0z"
        fill={palette.pink}
      />
      <Stroke d="M32 41V29M50 41V25M68 41V29" color={palette.ice} width={5} />
      <Stroke d="M32 19v-2M50 15v-2M68 19v-2" color={palette.yellow} width={8} />
      <Stroke d="M8 88h84" color={palette.paper} width={6} />
    </>
  ),
  pizza: (
    <>
      <RoundedPath d="M18 25q32-14 64 0L50 91z" fill={palette.yellow} />
      <Stroke d="M16 22q34-17 68 0" color={palette.tan} width={13} />
      <Stroke d="M39 38h.1M62 42h.1M48 63h.1" color={palette.red} width={14} />
      <Stroke d="M52 29l3 2M37 52l3-1M58 56l2-3" color={palette.greenDark} width={3} />
    </>
  ),
  rocket: (
    <>
      <Layer x={52} y={48} rotation={40}>
        <Path d="M-10 26q-3 16 10 30q13-14 10-30z" fill={palette.orange} />
        <Path d="M-5 26q-1 10 5 18q6-8 5-18z" fill={palette.yellow} />
        <RoundedPath
          d="M-15 4q-14 10-12 28l15-8zM15 4q14 10 12 28l-15-8z"
          fill={palette.coral}
          radius={2}
        />
        <Path d="M0-52q29 27 14 80h-28Q-29-25 0-52z" fill={palette.paper} />
        <Path d="M0-52q11 10 15 24h-30q4-14 15-24z" fill={palette.coral} />
        <Circle cx={0} cy={-8} r={10} fill={palette.steel} />
        <Circle cx={0} cy={-8} r={7} fill={palette.sky} />
      </Layer>
      <Sparkle x={18} y={20} />
      <Sparkle x={84} y={80} radius={5} />
    </>
  ),
  palette: (
    <>
      <Path
        d="M52 11q40 1 42 33q0 18-21 17q-12 0-8 11q5 17-17 17Q8 86 6 51Q9 13 52 11z"
        fill={palette.sand}
      />
      <Circle cx={27} cy={43} r={8} fill={palette.red} />
      <Circle cx={46} cy={28} r={8} fill={palette.white} />
      <Circle cx={70} cy={35} r={8} fill={palette.blue} />
      <Circle cx={28} cy={66} r={8} fill={palette.greenDark} />
      <Circle cx={49} cy={73} r={6} fill={palette.brownDark} />
    </>
  ),
  music: (
    <>
      <Stroke d="M38 74V26M82 64V16" color={palette.violet} width={7} />
      <RoundedPath d="M38 24 82 13v14L38 38z" fill={palette.violet} radius={3.5} />
      <Ellipse cx={26} cy={76} rx={15} ry={12} fill={palette.pink} />
      <Ellipse cx={70} cy={66} rx={15} ry={12} fill={palette.pink} />
      <Sparkle x={15} y={30} />
    </>
  ),
};
