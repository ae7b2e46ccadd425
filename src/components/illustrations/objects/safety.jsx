import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { RoundedPath } from '../parts/RoundedPath';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export const safetyDrawings = {
  key: (
    <>
      <Stroke d="M46 50h42M70 52v14M85 52v18" color={palette.gold} width={10} />
      <Stroke d="M46 48h42" color={palette.yellow} width={9} />
      <Stroke d="M10 49a19 19 0 1 0 38 0a19 19 0 1 0-38 0" color={palette.yellow} width={12} />
      <Stroke d="M13 40a18 18 0 0 1 12-9" color={palette.white} width={3} opacity={0.7} />
      <Sparkle x={72} y={24} />
    </>
  ),
  padlock: (
    <>
      <Stroke d="M32 46V31a18 18 0 0 1 36 0v15" color={palette.silver} width={10} />
      <Rect x={17} y={42} width={66} height={50} rx={13} fill={palette.gold} />
      <Rect x={17} y={42} width={66} height={44} rx={13} fill={palette.yellow} />
      <Circle cx={50} cy={60} r={7} fill={palette.ink} />
      <Stroke d="M50 62v12" color={palette.ink} width={6} />
      <Stroke d="M25 58v-3q0-5 5-5" color={palette.white} width={3} opacity={0.7} />
    </>
  ),
  shield: (
    <>
      <RoundedPath
        d="M50 9q16 11 33 12v27q0 30-33 44Q17 78 17 48V21q17-1 33-12z"
        fill={palette.green}
      />
      <Path d="M50 6q17 11 36 12v30q0 32-36 47z" fill={palette.greenDark} opacity={0.5} />
      <Stroke d="M35 50l11 11 20-23" color={palette.white} width={8} />
    </>
  ),
  magnifier: (
    <>
      <Stroke d="M63 63l23 23" color={palette.orange} width={13} />
      <Circle cx={42} cy={42} r={33} fill={palette.violet} />
      <Circle cx={42} cy={42} r={24} fill={palette.ice} />
      <Stroke d="M27 40a16 16 0 0 1 13-13" color={palette.white} width={5} />
    </>
  ),
  mask: (
    <>
      <Stroke d="M10 44q-7 12-4 28M90 44q7 12 4 28" color={palette.pink} width={3} />
      <Path
        d="M6 30q22-7 44 4q22-11 44-4q2 40-25 42q-11 0-19-10q-8 10-19 10Q4 70 6 30z"
        fill={palette.violet}
      />
      <Path d="M50 34q22-11 44-4q2 40-25 42q-11 0-19-10z" fill={palette.purple} opacity={0.5} />
      <RoundedPath
        d="M20 47q11-7 20 6q-14 7-20-6zM80 47q-11-7-20 6q14 7 20-6z"
        fill={palette.ink}
        radius={1.5}
      />
      <Sparkle x={50} y={20} color={palette.yellow} />
    </>
  ),
  warning: (
    <>
      <RoundedPath d="M50 16 88 82H12z" fill={palette.gold} radius={7} />
      <RoundedPath d="M50 14 87 78H13z" fill={palette.yellow} radius={7} />
      <Stroke d="M50 35v21M50 71h.1" color={palette.ink} width={9} />
    </>
  ),
  'stop-sign': (
    <>
      <RoundedPath d="M34 10h32l24 24v32L66 90H34L10 66V34z" fill={palette.paper} />
      <RoundedPath d="M36 15h28l21 21v28L64 85H36L15 64V36z" fill={palette.red} radius={2.5} />
      <Stroke
        d="M40 52V34M48 50V28M56 50V30M64 54V38M39 63l-9-11"
        color={palette.white}
        width={7}
      />
      <Path d="M36.5 48h31v11q0 15-15 15q-11 0-16-10z" fill={palette.white} />
    </>
  ),
  eye: (
    <>
      <Stroke d="M50 22V12M27 28l-5-8M73 28l5-8" color={palette.violet} width={5} />
      <RoundedPath d="M8 56q42-48 84 0q-42 46-84 0z" fill={palette.paper} />
      <Circle cx={50} cy={55} r={19} fill={palette.blue} />
      <Circle cx={50} cy={55} r={10} fill={palette.ink} />
      <Circle cx={57} cy={48} r={4.5} fill={palette.white} />
    </>
  ),
  hook: (
    <>
      <Stroke d="M60 3v14" color={palette.silver} width={3} />
      <Stroke d="M53 23a7 7 0 1 0 14 0a7 7 0 1 0-14 0" color={palette.orange} width={5} />
      <Stroke d="M60 32v38a19 19 0 0 1-38 0V56l11 10" color={palette.orange} width={8} />
    </>
  ),
  'question-mark': (
    <>
      <Circle cx={50} cy={50} r={42} fill={palette.purple} />
      <Circle cx={48} cy={47} r={38} fill={palette.violet} />
      <Stroke d="M36 38a14 14 0 1 1 21 12q-7 4-7 9M50 73h.1" color={palette.white} width={9} />
    </>
  ),
  tick: (
    <>
      <Circle cx={50} cy={50} r={42} fill={palette.greenDark} />
      <Circle cx={48} cy={47} r={38} fill={palette.green} />
      <Stroke d="M31 51l13 13 25-28" color={palette.white} width={10} />
    </>
  ),
  checklist: (
    <>
      <Rect x={17} y={12} width={66} height={82} rx={10} fill={palette.tan} />
      <Rect x={23} y={19} width={54} height={68} rx={5} fill={palette.paper} />
      <Rect x={36} y={6} width={28} height={16} rx={6} fill={palette.steel} />
      <Stroke d="M30 37l4 4 7-8M30 55l4 4 7-8" color={palette.greenDark} />
      <Stroke d="M49 38h20M49 56h20M49 74h14" color={palette.silver} width={5} />
      <Circle cx={35} cy={74} r={4.5} fill={palette.silver} />
    </>
  ),
  bell: (
    <>
      <Circle cx={50} cy={82} r={10} fill={palette.orangeDark} />
      <Circle cx={50} cy={14} r={6} fill={palette.gold} />
      <RoundedPath d="M17 74q10-9 10-29a23 25 0 0 1 46 0q0 20 10 29z" fill={palette.yellow} />
      <Stroke d="M17 75h66" color={palette.gold} width={7} />
      <Stroke d="M36 42q1-10 8-13" color={palette.white} opacity={0.7} />
      <Stroke d="M10 40q0-13 9-21M90 40q0-13-9-21" color={palette.orange} />
    </>
  ),
  clock: (
    <>
      <Stroke d="M28 82l-6 9M72 82l6 9" color={palette.steel} width={6} />
      <Stroke d="M14 24q4-11 16-13M86 24q-4-11-16-13" color={palette.yellow} width={10} />
      <Circle cx={50} cy={53} r={37} fill={palette.coral} />
      <Circle cx={50} cy={53} r={29} fill={palette.paper} />
      <Stroke d="M50 36v17l12 8" color={palette.ink} width={5} />
      <Stroke d="M26 53h2M72 53h2M50 75v2" color={palette.steel} width={3} />
    </>
  ),
};
