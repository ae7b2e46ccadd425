import { Circle, Path, Rect } from 'react-native-svg';
import { PlacedObject } from './objects/PlacedObject';
import { palette } from './palette';
import { RoundedPath } from './parts/RoundedPath';
import { Sparkle } from './parts/Sparkle';
import { Stroke } from './parts/Stroke';

/** SVG elements by guide id. Each fits a box of 100 by 100 units. */
export const guideDrawings = {
  phishing: (
    <>
      <PlacedObject name="envelope" x={50} y={62} size={70} />
      <Stroke d="M57 -4v42a9 9 0 0 1-18 0v-5l5 4" color={palette.orange} width={4.5} />
    </>
  ),
  'fake-websites': (
    <>
      <Rect x={15} y={22} width={70} height={57} rx={9} fill={palette.lilac} />
      <Path d="M15 36v-5q0-9 9-9h52q9 0 9 9v5z" fill={palette.purple} />
      <Stroke d="M23 29h.1M30 29h.1M40 29h36" color={palette.lilac} />
      <Path
        d="M27 48q11-4 23 2q12-6 23-2q1 20-13 21q-6 0-10-5q-4 5-10 5q-14-1-13-21z"
        fill={palette.indigo}
      />
      <RoundedPath
        d="M35 56q5-3 9 3q-7 3-9-3zM65 56q-5-3-9 3q7 3 9-3z"
        fill={palette.white}
        radius={1}
      />
    </>
  ),
  investment: (
    <>
      <Rect x={19} y={60} width={16} height={22} rx={4} fill={palette.mint} />
      <Rect x={41} y={45} width={16} height={37} rx={4} fill={palette.green} />
      <Stroke
        d="M68 19h8q4 0 4 4v54q0 4-4 4h-8q-4 0-4-4V23q0-4 4-4z"
        color={palette.yellow}
        width={3}
        strokeDasharray="5 6"
      />
      <Stroke d="M20 44l27-21M37 22h11v11" color={palette.mint} />
    </>
  ),
  'remote-access': (
    <>
      <PlacedObject name="laptop" x={47} y={48} size={76} />
      <Stroke
        d="M57 44v34l9-8 7 14 8-4-7-13 12-1z"
        color={palette.indigo}
        width={3}
        fill={palette.orange}
      />
    </>
  ),
  'fake-invoices': (
    <>
      <RoundedPath
        d="M28 17h44v67l-7.3-5-7.3 5-7.4-5-7.4 5-7.3-5-7.3 5z"
        fill={palette.cream}
        radius={2}
      />
      <Stroke d="M36 30h28M36 40h18" color={palette.tan} />
      <Rect x={34} y={51} width={32} height={13} rx={4} fill={palette.coral} />
      <PlacedObject name="warning" x={73} y={71} size={34} />
    </>
  ),
  'online-shopping': (
    <>
      <Stroke d="M38 40V29a12 12 0 0 1 24 0v11" color={palette.cream} width={4.5} />
      <RoundedPath d="M27 38h46l5 42H22z" fill={palette.orange} radius={4} />
      <Stroke d="M39 47a11 11 0 0 0 22 0" color={palette.orangeDark} />
      <Circle cx={73} cy={71} r={15} fill={palette.purple} />
      <Stroke d="M67 77l12-12" color={palette.white} width={3} />
      <Stroke d="M68 66h.1M78 76h.1" color={palette.white} width={5.5} />
    </>
  ),
  impersonation: (
    <>
      <RoundedPath d="M18 35 48 17l30 18z" fill={palette.ice} />
      <Stroke d="M27 46v24M48 46v24M69 46v24" color={palette.sky} width={9} />
      <Stroke d="M19 78h58" color={palette.ice} width={8} />
      <PlacedObject name="mask" x={68} y={67} size={46} rotation={-12} />
    </>
  ),
  romance: (
    <>
      <PlacedObject name="heart" x={46} y={48} size={66} />
      <Path d="M63 55h15q10 0 10 10v17H63q-10 0-10-10v-7q0-10 10-10z" fill={palette.paper} />
      <Stroke d="M63 69h.1M71 69h.1M79 69h.1" color={palette.pinkDark} width={5} />
    </>
  ),
  'family-emergency': (
    <>
      <Rect x={18} y={15} width={42} height={70} rx={10} fill={palette.steel} />
      <Rect x={22} y={19} width={34} height={62} rx={6} fill={palette.ice} />
      <Circle cx={39} cy={37} r={8} fill={palette.skinBrown} />
      <Path d="M27 58a12 11 0 0 1 24 0z" fill={palette.purple} />
      <Circle cx={31} cy={71} r={5} fill={palette.red} />
      <Circle cx={47} cy={71} r={5} fill={palette.greenDark} />
      <Stroke d="M68 43v14M76 32v36M84 41v18" color={palette.orange} width={4.5} />
    </>
  ),
  jobs: (
    <>
      <PlacedObject name="briefcase" x={47} y={47} size={72} />
      <Circle cx={74} cy={72} r={14} fill={palette.gold} />
      <Circle cx={73} cy={71} r={12} fill={palette.yellow} />
      <Sparkle x={73} y={71} radius={8} color={palette.orangeDark} />
    </>
  ),
  prizes: (
    <>
      <PlacedObject name="gift" x={50} y={53} size={68} />
      <Sparkle x={18} y={24} color={palette.yellow} />
      <Sparkle x={84} y={30} radius={5} color={palette.pink} />
      <Sparkle x={14} y={66} radius={4} color={palette.green} />
      <Sparkle x={86} y={72} radius={5} />
    </>
  ),
  'qr-codes': (
    <>
      <Rect x={22} y={22} width={56} height={56} rx={7} fill={palette.paper} />
      <Stroke
        d="M30 30h13v13H30zM57 30h13v13H57zM30 57h13v13H30zM51 51h8v8M70 52v7M52 70h7M67 67h3v3M30 50h8M50 31v6"
        color={palette.ink}
      />
      <Stroke
        d="M14 30v-9q0-7 7-7h9M70 14h9q7 0 7 7v9M86 70v9q0 7-7 7h-9M30 86h-9q-7 0-7-7v-9"
        color={palette.green}
        width={3.5}
      />
    </>
  ),
  'selling-renting': (
    <>
      <PlacedObject name="house" x={46} y={45} size={68} />
      <PlacedObject name="key" x={68} y={75} size={44} rotation={-18} />
    </>
  ),
  recovery: (
    <>
      <Stroke d="M24 50a26 26 0 1 0 52 0a26 26 0 1 0-52 0" color={palette.paper} width={16} />
      <Circle
        cx={50}
        cy={50}
        r={26}
        fill="none"
        strokeWidth={16}
        strokeDasharray={20.4}
        transform="rotate(22.5 50 50)"
        stroke={palette.coral}
      />
      <Circle cx={50} cy={50} r={12} fill={palette.yellow} />
      <Sparkle x={50} y={50} color={palette.orangeDark} />
    </>
  ),
};
