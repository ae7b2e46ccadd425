import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Bush } from '../parts/Bush';
import { Glow } from '../parts/Glow';
import { Lantern } from '../parts/Lantern';
import { Layer } from '../parts/Layer';
import { RoundedPath } from '../parts/RoundedPath';
import { Stroke } from '../parts/Stroke';
import { NightWindow } from './NightWindow';
import { PendantLamp } from './PendantLamp';
import { Plant } from './Plant';
import { Room } from './Room';
import { Sky } from './Sky';

export const homeDrawings = {
  'living-room': (
    <>
      <Room wallColor={palette.indigo} floorColor={palette.indigoDark} />
      <NightWindow x={22} y={24} curtainColor={palette.indigoLight} />
      <Ellipse cx={160} cy={185} rx={122} ry={11} fill={palette.indigoLight} opacity={0.6} />
      {/* Framed picture */}
      <Rect x={204} y={40} width={40} height={30} rx={4} fill={palette.indigoLight} />
      <Path d="M209 65l10-14 8 9 5-5 7 10z" fill={palette.purple} />
      {/* Sofa */}
      <Rect x={96} y={106} width={128} height={50} rx={18} fill={palette.tealDark} />
      <Rect x={98} y={138} width={124} height={24} rx={6} fill={palette.teal} />
      <Stroke d="M94 134v20M226 134v20" color={palette.tealDark} width={20} />
      <Stroke d="M160 112v46" color={palette.petrol} width={1.5} opacity={0.5} />
      {/* Floor lamp */}
      <Glow x={290} y={70} radius={62} intensity={0.45} />
      <Stroke d="M290 78v88M280 167h20" color={palette.brown} width={3} />
      <RoundedPath d="M281 54h18l7 24h-32z" fill={palette.sand} radius={2} />
      <Plant x={22} y={168} scale={0.85} />
    </>
  ),
  bedroom: (
    <>
      <Room wallColor={palette.denimDark} floorColor={palette.navy} />
      <NightWindow x={236} y={34} curtainColor={palette.denim} />
      <Ellipse cx={170} cy={186} rx={110} ry={10} fill={palette.denim} opacity={0.5} />
      {/* String lights */}
      <Glow x={60} y={22} radius={60} intensity={0.25} />
      <Stroke d="M0 10q50 30 104 2q52 26 108-12" color={palette.slateLight} width={1.2} />
      <Stroke
        d="M18 21h.1M52 28h.1M86 22h.1M126 22h.1M160 23h.1M192 14h.1"
        color={palette.yellow}
        width={5}
      />
      {/* Poster */}
      <Rect x={22} y={48} width={36} height={46} rx={3} fill={palette.indigoLight} />
      <Circle cx={40} cy={68} r={9} fill={palette.violet} />
      <Stroke d="M26 74l28-12" color={palette.pink} width={2} />
      {/* Bed */}
      <Rect x={6} y={108} width={11} height={62} rx={5} fill={palette.brown} />
      <Rect x={134} y={132} width={9} height={38} rx={4} fill={palette.brown} />
      <Rect x={17} y={124} width={34} height={16} rx={8} fill={palette.silver} />
      <Rect x={16} y={138} width={120} height={20} rx={3} fill={palette.slateLight} />
      <Rect x={46} y={128} width={90} height={32} rx={10} fill={palette.purpleDark} />
      {/* Bedside table */}
      <Rect x={262} y={128} width={44} height={40} rx={4} fill={palette.slate} />
      <Stroke d="M266 148h36M282 138h4M282 158h4" color={palette.slateLight} width={2} />
      <Plant x={292} y={128} scale={0.42} />
    </>
  ),
  kitchen: (
    <>
      <Room wallColor={palette.petrol} floorColor={palette.navy} />
      <NightWindow x={130} y={30} curtainColor={palette.tealDark} />
      {/* Cupboards */}
      <Rect x={8} y={22} width={42} height={46} rx={5} fill={palette.tealDark} />
      <Rect x={53} y={22} width={42} height={46} rx={5} fill={palette.tealDark} />
      <Rect x={0} y={122} width={320} height={42} fill={palette.tealDark} />
      <Stroke d="M64 126v36M128 126v36M192 126v36M256 126v36" color={palette.petrol} width={2} />
      <Stroke
        d="M44 52v8M59 52v8M57 133v8M71 133v8M185 133v8M199 133v8"
        color={palette.tealLight}
        width={2}
      />
      <Rect x={0} y={116} width={320} height={7} fill={palette.brown} />
      {/* Kettle */}
      <Path d="M16 116q0-22 13-22q9 0 12 10l7-4-5 16z" fill={palette.redDark} />
      <Stroke d="M20 96q9-13 18 0" color={palette.steel} width={2} />
      <Plant x={108} y={116} scale={0.45} />
      {/* Fridge */}
      <Rect x={262} y={48} width={56} height={120} rx={8} fill={palette.slateLight} />
      <Stroke d="M264 92h52M270 70v14M270 100v20" color={palette.slate} width={2.5} />
      <Rect x={288} y={60} width={16} height={19} rx={2} fill={palette.sand} />
      <PendantLamp x={228} y={36} />
    </>
  ),
  porch: (
    <>
      <Sky topColor={palette.midnight} horizonColor={palette.indigo} />
      <Rect x={0} y={160} width={320} height={40} fill={palette.navy} />
      {/* House front */}
      <Rect x={44} y={24} width={232} height={142} fill={palette.slateDark} />
      <Stroke
        d="M45 54h230M45 78h230M45 102h230M45 126h230M45 150h230"
        color={palette.navy}
        width={1.2}
      />
      <RoundedPath d="M50 0h220l22 24H28z" fill={palette.slate} />
      <Path d="M126 164V84a34 34 0 0 1 68 0v80z" fill={palette.slate} />
      <Path d="M131 164V84a29 29 0 0 1 58 0v80z" fill={palette.tealDark} />
      <Path d="M144 86a16 16 0 0 1 32 0z" fill={palette.cream} />
      <Circle cx={180} cy={118} r={3} fill={palette.yellow} />
      <Rect x={62} y={62} width={44} height={44} rx={5} fill={palette.gold} opacity={0.8} />
      <Stroke d="M84 62v44M62 84h44" color={palette.slateDark} width={3} />
      <Glow x={222} y={70} radius={84} intensity={0.65} />
      <Layer x={222} y={70} scale={0.4}>
        <Lantern />
      </Layer>
      <Bush x={24} y={166} />
      <Bush x={298} y={166} />
      <Rect x={36} y={162} width={248} height={8} rx={4} fill={palette.slate} />
    </>
  ),
};
