import { Circle } from 'react-native-svg';
import { palette } from '../palette';
import { Layer } from '../parts/Layer';
import { Stroke } from '../parts/Stroke';

const FINGERS = 'M-3-1l-1.5-6M-1-2l-.4-7M1.4-2l.6-6.5M3.2 0l1.8-5.5M-3 2l-4.5-2.5';

/** Draws one entry of `poses`. `children` are held in the hand. */
export function Arm({ joints, person, isLeft, children }) {
  const { elbowX, elbowY, handX, handY, isHandOpen, handScale } = joints;
  const sleeve = `M0 0L${elbowX} ${elbowY}L${handX} ${handY}`;
  return (
    <Layer x={isLeft ? -14 : 14} y={7} isMirrored={isLeft}>
      <Stroke d={sleeve} color={palette.ink} width={11} opacity={0.14} />
      <Stroke d={sleeve} color={person.top} width={9.5} />
      <Layer x={handX} y={handY} scale={handScale}>
        {children}
        <Circle r={5} fill={person.skin} />
        {isHandOpen && <Stroke d={FINGERS} color={person.skin} width={2.6} />}
      </Layer>
    </Layer>
  );
}
