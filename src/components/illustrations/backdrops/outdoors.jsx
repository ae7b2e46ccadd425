import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { PlacedObject } from '../objects/PlacedObject';
import { palette } from '../palette';
import { Bush } from '../parts/Bush';
import { Glow } from '../parts/Glow';
import { RoundedPath } from '../parts/RoundedPath';
import { Stroke } from '../parts/Stroke';
import { Sky } from './Sky';
import { StreetLamp } from './StreetLamp';

export const outdoorDrawings = {
  playground: (
    <>
      <Sky topColor={palette.indigo} horizonColor={palette.plumLight} />
      <Path d="M0 146q80-22 160-6t160-6v66H0z" fill={palette.forestDark} />
      <Ellipse cx={160} cy={186} rx={170} ry={24} fill={palette.tealDark} />
      {/* Swing */}
      <Stroke d="M36 72v66M62 72v66" color={palette.steel} width={1.5} />
      <Stroke d="M6 164 18 70h62l12 94" color={palette.redDark} width={5} />
      <Stroke d="M33 139h32" color={palette.gold} width={5} />
      {/* Slide */}
      <Stroke d="M278 164V82M306 164V82M278 112h28M278 130h28M278 148h28" color={palette.denim} />
      <RoundedPath d="M272 82l20-20 20 20z" fill={palette.redDark} />
      <Path d="M278 106c-44 0-48 50-92 50v8h92z" fill={palette.denimDark} />
      <Stroke d="M278 106c-44 0-48 52-92 52" color={palette.denim} width={6} />
      <Bush x={150} y={146} scale={0.8} />
    </>
  ),
  park: (
    <>
      <Sky topColor={palette.denimDark} horizonColor={palette.tealDark} />
      <PlacedObject name="moon" x={236} y={34} size={30} />
      <Path d="M0 132q70-30 150-2t170-12v82H0z" fill={palette.forestDark} />
      <Path d="M0 164q160-26 320 0v36H0z" fill={palette.forest} />
      <Path d="M60 200q50-34 100-49h22q-8 24 48 49z" fill={palette.sand} opacity={0.2} />
      {/* Tree */}
      <Stroke d="M34 164V90M34 124l16-18" color={palette.brownDark} width={9} />
      <Circle cx={14} cy={84} r={28} fill={palette.forestDark} />
      <Circle cx={58} cy={82} r={26} fill={palette.forestDark} />
      <Circle cx={34} cy={62} r={32} fill={palette.forest} />
      {/* Bench */}
      <Stroke
        d="M208 134h52M208 143h52M204 152h60M212 152v12M256 152v12"
        color={palette.brown}
        width={5}
      />
      <Bush x={106} y={154} scale={0.8} />
      <StreetLamp x={296} />
    </>
  ),
  'night-sky': (
    <>
      <Sky topColor={palette.midnight} horizonColor={palette.indigoLight} />
      <Glow x={272} y={42} radius={52} color={palette.sky} intensity={0.35} />
      <PlacedObject name="moon" x={272} y={42} size={44} />
      <Stroke
        d="M18 58h50M36 49h20M222 102h58M240 93h24"
        color={palette.indigoLight}
        width={12}
        opacity={0.7}
      />
      <Path d="M0 152q60-28 140-4t180-12v64H0z" fill={palette.indigo} />
      {/* Distant houses */}
      <Path
        d="M20 160v-22l12-10 12 10v22zM52 160v-16l10-8 10 8v16zM270 160v-24l13-10 13 10v24z"
        fill={palette.indigoDark}
      />
      <Stroke d="M32 143v2M62 148v1M283 141v2" color={palette.yellow} />
      <Path d="M0 164q160-18 320 0v36H0z" fill={palette.indigoDark} />
    </>
  ),
  'game-world': (
    <>
      <Sky topColor={palette.indigo} horizonColor={palette.purpleDark} />
      <Path
        d="M0 164v-44h24v-20h28v20h24v24h40v-16h32v16h56v-28h26V92h30v24h28v20h32v28z"
        fill={palette.indigoLight}
      />
      {/* Platforms */}
      <Rect x={10} y={62} width={60} height={16} rx={3} fill={palette.brownDark} />
      <Rect x={8} y={58} width={64} height={8} rx={3} fill={palette.greenDark} />
      <Rect x={250} y={54} width={60} height={16} rx={3} fill={palette.brownDark} />
      <Rect x={248} y={50} width={64} height={8} rx={3} fill={palette.greenDark} />
      <PlacedObject name="gem" x={280} y={34} size={24} />
      <Stroke d="M24 44v2M40 40v2M56 44v2" color={palette.yellow} width={9} />
      {/* Ground */}
      <Rect x={0} y={164} width={320} height={36} fill={palette.brownDark} />
      <Rect x={0} y={160} width={320} height={10} fill={palette.greenDark} />
      <Path d="M0 173h320" stroke={palette.greenDark} strokeWidth={7} strokeDasharray="16" />
      <Path d="M10 190h310" stroke={palette.brown} strokeWidth={6} strokeDasharray="10 34" />
    </>
  ),
};
