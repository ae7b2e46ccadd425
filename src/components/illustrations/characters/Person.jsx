import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Glow } from '../parts/Glow';
import { Layer } from '../parts/Layer';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';
import { Arm } from './Arm';
import { expressions } from './expressions';
import { hairstyles } from './hairstyles';
import { Head } from './Head';
import { outfits } from './outfits';
import { people } from './people';
import { poses } from './poses';

const TORSO_HEIGHT = 52;

const heldDevices = {
  phone: (
    <Layer x={2} y={-12} rotation={8}>
      <Glow radius={30} color={palette.sky} />
      <Rect x={-7.5} y={-13} width={15} height={26} rx={3.5} fill={palette.midnight} />
      <Rect x={-6} y={-11.5} width={12} height={23} rx={2.4} fill={palette.ice} />
      <Stroke d="M-3-7h3M0-2h3" color={palette.blue} width={3} />
    </Layer>
  ),
  tablet: (
    <Layer x={-21} y={-3}>
      <Glow y={-10} radius={42} color={palette.sky} intensity={0.4} />
      <Rect x={-20} y={-15} width={40} height={30} rx={5} fill={palette.ice} />
      <Circle cx={-15} cy={-10} r={1.5} fill={palette.steel} />
      <Sparkle x={0} y={0} radius={6} color={palette.sky} />
    </Layer>
  ),
};

function Leg({ person, isLeft, rotation }) {
  const length = person.build.legLength;
  return (
    <Layer x={isLeft ? -9 : 9} y={TORSO_HEIGHT} rotation={rotation} isMirrored={isLeft}>
      <Path d={`M-9.5-4h18L6 ${length - 6}H-6z`} fill={person.trousers} />
      <Path d={`M-7 ${length}v-5q0-4 6-4q13 0 13 9z`} fill={person.shoes} />
    </Layer>
  );
}

/** The origin is between the feet. `arms`, `strideAngle` and `isBlinking` are for animation. */
export function Person({
  name,
  expression,
  pose,
  arms = poses[pose],
  strideAngle = 0,
  isBlinking,
}) {
  const person = people[name];
  const { scale, legLength, headY, headScale } = person.build;
  const backHair = hairstyles[person.hairstyle].back;
  const headPlacement = { y: headY, scale: headScale, rotation: expressions[expression].headTilt };
  return (
    <Layer y={-(TORSO_HEIGHT + legLength) * scale} scale={scale}>
      {/* Separates dark hair from a dark backdrop. */}
      <Glow y={headY} radius={56 * headScale} color={palette.lilac} intensity={0.36} />
      <Ellipse
        cy={TORSO_HEIGHT + legLength}
        rx={30}
        ry={4.5}
        fill={palette.midnight}
        opacity={0.4}
      />
      {backHair && (
        <Layer {...headPlacement}>
          <Path d={backHair} fill={person.hair} />
        </Layer>
      )}
      <Leg person={person} rotation={strideAngle} isLeft />
      <Leg person={person} rotation={-strideAngle} />
      <Path d="M-18 12q0-12 12-12H6q12 0 12 12v37q0 4-4 4h-28q-4 0-4-4z" fill={person.top} />
      <Stroke d="M0-8v7" color={person.skin} width={12} />
      <Path d="M-6-6H6v4q-6 4-12 0z" fill={palette.hairBrown} opacity={0.22} />
      {outfits[person.outfit]}
      <Arm joints={arms.rightArm} person={person}>
        {heldDevices[pose]}
      </Arm>
      <Arm joints={arms.leftArm} person={person} isLeft />
      <Layer {...headPlacement}>
        <Head person={person} expression={expression} isBlinking={isBlinking} />
      </Layer>
    </Layer>
  );
}
