import { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Glow } from '../parts/Glow';
import { Layer } from '../parts/Layer';
import { Stroke } from '../parts/Stroke';
import { expressions } from './expressions';
import { Mouth } from './Mouth';

const RESTING_ARMS = 'M-14 16q-8 4-9 12M14 16q8 4 9 12';
const ARMS_BY_POSE = {
  wave: 'M-14 16q-8 4-9 12M14 16q18 0 24-16',
  cheer: 'M-14 16q-18 0-24-16M14 16q18 0 24-16',
  stop: 'M-14 16q-18 4-24-8M14 16q8 4 9 12',
};

function Eye({ x, gaze, isBlinking }) {
  if (isBlinking) {
    return <Stroke d={`M${x - 6}-15q6 5 12 0`} color={palette.ink} width={2.4} />;
  }
  return (
    <Layer x={x} y={-15}>
      <Circle r={8} fill={palette.white} />
      <Layer {...gaze}>
        <Circle cy={0.8} r={4.6} fill={palette.ink} />
        <Circle cx={1.6} cy={-1} r={1.5} fill={palette.white} />
      </Layer>
    </Layer>
  );
}

/** The firefly mascot, about 110 units tall, with the origin at its mouth. */
export function Flick({ expression, pose, isBlinking = false, wingAngle = 24 }) {
  const { brows, gaze } = expressions[expression];
  return (
    <>
      <Glow y={32} radius={49} intensity={0.9} />
      <Layer x={-8} y={16} rotation={wingAngle - 14}>
        <Ellipse cx={-24} rx={24} ry={12} fill={palette.ice} opacity={0.8} />
      </Layer>
      <Layer x={8} y={16} rotation={14 - wingAngle}>
        <Ellipse cx={24} rx={24} ry={12} fill={palette.ice} opacity={0.8} />
      </Layer>
      <Ellipse cy={32} rx={20} ry={24} fill={palette.yellow} />
      <Ellipse cy={39} rx={11} ry={12} fill={palette.cream} />
      <Path d="M-18 22q18 9 36 0l-5-12h-26z" fill={palette.purple} />
      <Stroke d={ARMS_BY_POSE[pose] ?? RESTING_ARMS} color={palette.purple} width={5.5} />
      <Stroke d="M-10-34q-4-14-14-16M10-34q4-14 14-16" color={palette.violet} width={3} />
      <Stroke d="M-25-50h.1M25-50h.1" color={palette.yellow} width={9} />
      <Ellipse cy={-12} rx={29} ry={25} fill={palette.violet} />
      <Stroke d="M-20-3h.1M20-3h.1" color={palette.pink} width={8} opacity={0.8} />
      <Eye x={-11} gaze={gaze} isBlinking={isBlinking} />
      <Eye x={11} gaze={gaze} isBlinking={isBlinking} />
      <Layer y={-17.5} scale={1.2}>
        <Stroke d={brows} color={palette.purpleDark} width={1.8} />
      </Layer>
      <Mouth expression={expression} y={0} scale={1.2} />
    </>
  );
}
