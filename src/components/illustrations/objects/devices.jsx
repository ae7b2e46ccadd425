import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { RoundedPath } from '../parts/RoundedPath';
import { Stroke } from '../parts/Stroke';

export const deviceDrawings = {
  phone: (
    <>
      <Rect x={24} y={5} width={52} height={90} rx={12} fill={palette.steel} />
      <Rect x={28} y={9} width={44} height={82} rx={8} fill={palette.ice} />
      <Stroke d="M45 15h10" color={palette.steel} width={3} />
      <Rect x={33} y={26} width={27} height={14} rx={6} fill={palette.white} />
      <Rect x={40} y={45} width={27} height={14} rx={6} fill={palette.blue} />
      <Rect x={33} y={64} width={21} height={14} rx={6} fill={palette.white} />
      <Stroke d="M43 86h14" color={palette.steel} width={2} />
    </>
  ),
  tablet: (
    <>
      <Rect x={5} y={17} width={90} height={66} rx={11} fill={palette.purple} />
      <Rect x={12} y={24} width={76} height={52} rx={5} fill={palette.ice} />
      <Path d="M12 66q18-16 36-3t40-5v13q0 5-5 5H17q-5 0-5-5z" fill={palette.sky} />
      <Circle cx={50} cy={48} r={15} fill={palette.white} />
      <RoundedPath d="M46 42l11 6-11 6z" fill={palette.coral} radius={1.5} />
    </>
  ),
  laptop: (
    <>
      <Rect x={13} y={18} width={74} height={54} rx={8} fill={palette.steel} />
      <Rect x={18} y={23} width={64} height={43} rx={4} fill={palette.ice} />
      <Rect x={24} y={30} width={22} height={20} rx={4} fill={palette.blue} />
      <Stroke d="M53 34h22M53 44h15M26 58h48" color={palette.white} />
      <Path d="M3 71h94q0 12-12 12H15Q3 83 3 71z" fill={palette.silver} />
      <Stroke d="M42 73h16" color={palette.steel} />
    </>
  ),
  controller: (
    <>
      <Path
        d="M30 25h40q17 0 22 23l4 19q2 14-11 14q-8 0-18-15H33Q23 81 15 81Q2 81 4 67l4-19q5-23 22-23z"
        fill={palette.violet}
      />
      <Stroke d="M24 24h10M66 24h10" color={palette.purple} width={7} />
      <Stroke d="M28 39v16M20 47h16" color={palette.ink} width={6} />
      <Circle cx={72} cy={39} r={4.5} fill={palette.yellow} />
      <Circle cx={80} cy={47} r={4.5} fill={palette.pink} />
      <Circle cx={64} cy={47} r={4.5} fill={palette.white} />
      <Circle cx={72} cy={55} r={4.5} fill={palette.green} />
    </>
  ),
  camera: (
    <>
      <RoundedPath d="M33 30l5-11h24l5 11z" fill={palette.teal} />
      <Rect x={15} y={20} width={12} height={10} rx={3} fill={palette.coral} />
      <Rect x={7} y={27} width={86} height={57} rx={12} fill={palette.tealLight} />
      <Rect x={7} y={44} width={86} height={24} fill={palette.teal} />
      <Circle cx={50} cy={56} r={22} fill={palette.paper} />
      <Circle cx={50} cy={56} r={15} fill={palette.ink} />
      <Circle cx={55} cy={51} r={4.5} fill={palette.sky} />
      <Circle cx={82} cy={36} r={4} fill={palette.yellow} />
    </>
  ),
  photo: (
    <>
      <Rect
        x={14}
        y={14}
        width={70}
        height={74}
        rx={7}
        fill={palette.violet}
        transform="rotate(-10 50 50)"
      />
      <Rect x={16} y={13} width={70} height={76} rx={7} fill={palette.paper} />
      <Rect x={22} y={19} width={58} height={52} rx={4} fill={palette.sky} />
      <Circle cx={66} cy={33} r={7} fill={palette.yellow} />
      <Path d="M44 71l18-22 18 18v4z" fill={palette.greenDark} />
      <Path d="M22 71V60l18-21 27 32z" fill={palette.green} />
    </>
  ),
  robot: (
    <>
      <Stroke d="M50 24V12" color={palette.steel} />
      <Circle cx={50} cy={10} r={6} fill={palette.coral} />
      <Rect x={6} y={42} width={88} height={20} rx={7} fill={palette.steel} />
      <Rect x={30} y={76} width={40} height={18} rx={7} fill={palette.steel} />
      <Rect x={15} y={23} width={70} height={57} rx={18} fill={palette.silver} />
      <Rect x={23} y={33} width={54} height={36} rx={13} fill={palette.ink} />
      <Stroke d="M38 46v4M62 46v4" color={palette.tealLight} width={8} />
      <Stroke d="M44 59q6 5 12 0" color={palette.tealLight} width={3} />
    </>
  ),
  cloud: (
    <>
      <Path d="M27 78a21 21 0 0 1-3-42a27 27 0 0 1 51 3a19.5 19.5 0 0 1 0 39z" fill={palette.ice} />
      <Stroke d="M50 66V42M39 52l11-11 11 11" color={palette.blue} width={6} />
    </>
  ),
  'cloud-offline': (
    <>
      <Path
        d="M27 78a21 21 0 0 1-3-42a27 27 0 0 1 51 3a19.5 19.5 0 0 1 0 39z"
        fill={palette.steel}
      />
      <Stroke d="M32 50q18-15 36 0M41 59q9-7 18 0M50 68h.1" color={palette.paper} width={5} />
      <Stroke d="M20 16l62 70" color={palette.yellow} width={7} />
    </>
  ),
  link: (
    <>
      <Stroke
        d="M45 31l11-11a17 17 0 0 1 24 24L66 58a17 17 0 0 1-24 0"
        color={palette.sky}
        width={10}
      />
      <Stroke
        d="M55 69 44 80a17 17 0 0 1-24-24l14-14a17 17 0 0 1 24 0"
        color={palette.violet}
        width={10}
      />
      <Stroke d="M22 22l6 6M36 12l2 8M78 78l-6-6M64 88l-2-8" color={palette.yellow} />
    </>
  ),
};
