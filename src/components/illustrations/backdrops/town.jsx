import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Bush } from '../parts/Bush';
import { RoundedPath } from '../parts/RoundedPath';
import { Stroke } from '../parts/Stroke';
import { PendantLamp } from './PendantLamp';
import { Plant } from './Plant';
import { Room } from './Room';
import { Sky } from './Sky';
import { StreetLamp } from './StreetLamp';

export const townDrawings = {
  classroom: (
    <>
      <Room wallColor={palette.slate} floorColor={palette.slateDark} />
      {/* Bunting */}
      <Stroke d="M0 6q160 22 320 0" color={palette.steel} width={1} />
      <Path
        d="M22 9l16 2-9 13zM122 16h16l-8 14zM232 15l16-1-7 14z"
        fill={palette.coral}
        opacity={0.7}
      />
      <Path
        d="M72 14l16 1-9 13zM180 17h16l-8 13zM282 11l16-2-6 14z"
        fill={palette.yellow}
        opacity={0.7}
      />
      {/* Board */}
      <Rect x={78} y={40} width={164} height={82} rx={6} fill={palette.brown} />
      <Rect x={83} y={45} width={154} height={72} rx={3} fill={palette.forestDark} />
      <Stroke
        d="M96 62h44M96 76h30M96 90h38M190 98l16-32 16 32z"
        color={palette.mint}
        width={2}
        opacity={0.45}
      />
      {/* Clock */}
      <Circle cx={282} cy={56} r={15} fill={palette.silver} />
      <Stroke d="M282 47v9l6 4" color={palette.slateDark} width={2} />
      {/* Bookcase and desk */}
      <Rect x={6} y={92} width={52} height={74} rx={4} fill={palette.brownDark} />
      <Stroke d="M16 102v20M32 106v16M24 138v20" color={palette.teal} width={6} />
      <Stroke d="M24 104v18M42 104l5 18M16 140v18M33 140v18" color={palette.plumLight} width={6} />
      <Stroke d="M8 128h48M250 134h64" color={palette.brown} width={5} />
      <Stroke d="M257 138v30M307 138v30" color={palette.slateLight} width={3} />
      <Plant x={296} y={132} scale={0.5} />
    </>
  ),
  cafe: (
    <>
      <Room wallColor={palette.plum} floorColor={palette.plumDark} />
      {/* Window with a skyline */}
      <Rect x={14} y={38} width={120} height={84} rx={8} fill={palette.plumLight} />
      <Rect x={18} y={42} width={112} height={76} rx={5} fill={palette.indigoDark} />
      <Path d="M22 118V84h20V68h22v28h16V76h24v14h22v28z" fill={palette.indigoLight} />
      <Stroke d="M50 78h4M50 90h4M88 86h4M29 96h4M112 100h4" color={palette.yellow} width={3} />
      {/* Menu and counter */}
      <Rect x={232} y={40} width={70} height={52} rx={5} fill={palette.plumDark} />
      <Stroke
        d="M242 54h30M242 66h24M242 78h34M287 54h5M287 66h5M287 78h5"
        color={palette.sand}
        width={2}
        opacity={0.6}
      />
      <Rect x={206} y={124} width={114} height={42} fill={palette.brownDark} />
      <Stroke d="M204 122h116" color={palette.tan} width={6} />
      <Rect x={278} y={98} width={32} height={22} rx={4} fill={palette.steel} />
      <Stroke d="M285 114h18M287 104h.1M294 104h.1" color={palette.slateDark} />
      <Path d="M222 108h13l-2 11h-9zM242 108h13l-2 11h-9z" fill={palette.cream} />
      {/* Table */}
      <Stroke d="M52 138v30M42 169h20" color={palette.plumLight} />
      <Stroke d="M24 136h56" color={palette.tan} width={5} />
      <PendantLamp x={160} y={28} />
      <PendantLamp x={204} y={42} />
    </>
  ),
  bus: (
    <>
      <Room wallColor={palette.slate} floorColor={palette.slateDark} />
      {/* Windows with a skyline */}
      <Rect x={0} y={34} width={320} height={72} fill={palette.indigoDark} />
      <Path
        d="M0 106V78h26V62h26v26h22V70h30v36h18V66h28v18h24V56h26v34h30V72h28v12h24V64h38v42z"
        fill={palette.indigoLight}
      />
      <Stroke
        d="M35 74h5M84 82h5M132 78h5M184 68h5M184 82h5M240 84h5M296 76h5"
        color={palette.yellow}
        width={3}
      />
      <Stroke d="M0 34h320M0 106h320M104 34v72M216 34v72" color={palette.slateLight} width={7} />
      {/* Seats */}
      <RoundedPath
        d="M16 122h28v34H16zM62 122h28v34H62zM230 122h28v34h-28zM276 122h28v34h-28z"
        fill={palette.denim}
        radius={7}
      />
      <Stroke d="M12 158h82M226 158h82" color={palette.blueDark} width={11} />
      {/* Handrails */}
      <Stroke d="M0 16h320M112 16v152M208 16v152" color={palette.gold} width={3.5} />
      <Stroke
        d="M40 18v10l-6 10h12l-6-10M280 18v10l-6 10h12l-6-10"
        color={palette.steel}
        width={2}
      />
    </>
  ),
  street: (
    <>
      <Sky topColor={palette.indigoDark} horizonColor={palette.plumLight} />
      <Path d="M60 160V70h40V50h36v44h44V62h40v98z" fill={palette.indigo} />
      {/* Shop */}
      <Rect x={0} y={56} width={88} height={106} fill={palette.slateDark} />
      <Rect x={10} y={116} width={44} height={34} rx={3} fill={palette.gold} opacity={0.6} />
      <Rect x={62} y={116} width={18} height={46} rx={2} fill={palette.tealDark} />
      <RoundedPath d="M0 98h86l5 13H0z" fill={palette.redDark} radius={2} />
      <RoundedPath d="M14 70h12v14H14zM58 70h12v14H58z" fill={palette.slateLight} radius={2} />
      {/* Flats */}
      <Rect x={226} y={40} width={94} height={122} fill={palette.denimDark} />
      <RoundedPath d="M242 56h12v16h-12zM288 92h12v16h-12z" fill={palette.gold} radius={2} />
      <RoundedPath
        d="M288 56h12v16h-12zM242 92h12v16h-12zM262 128h20v32h-20z"
        fill={palette.denim}
        radius={2}
      />
      {/* Pavement */}
      <Rect x={0} y={160} width={320} height={40} fill={palette.slate} />
      <Stroke
        d="M0 176h320M60 160l-12 40M160 160v40M260 160l12 40"
        color={palette.slateDark}
        width={1.2}
      />
      <Bush x={128} y={161} scale={0.8} />
      <StreetLamp x={204} />
    </>
  ),
};
