import { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Layer } from '../parts/Layer';
import { Stroke } from '../parts/Stroke';
import { accessories } from './accessories';
import { expressions } from './expressions';
import { hairstyles } from './hairstyles';
import { Mouth } from './Mouth';

function Eyes({ radius, isBlinking }) {
  if (isBlinking) {
    return <Stroke d="M-12 0q3 2.5 6 0M6 0q3 2.5 6 0" color={palette.ink} width={1.6} />;
  }
  return [-9, 9].map((x) => (
    <Layer key={x} x={x}>
      <Ellipse rx={radius * 0.88} ry={radius * 1.08} fill={palette.ink} />
      <Circle cx={0.8} cy={-radius * 0.25} r={radius * 0.32} fill={palette.white} />
    </Layer>
  ));
}

export function Head({ person, expression, isBlinking }) {
  const { build, skin, hair, hairstyle, accessory } = person;
  const { brows, gaze, hasTear } = expressions[expression];
  const { front, highlight } = hairstyles[hairstyle];
  return (
    <>
      <Stroke d="M-21 3v1M21 3v1" color={skin} width={8} />
      <Path d={build.face} fill={skin} />
      <Stroke d="M-14 9.5h1M13 9.5h1" color={palette.pink} width={6} opacity={build.blushOpacity} />
      <Layer y={2}>
        <Layer {...gaze}>
          <Eyes radius={build.eyeRadius} isBlinking={isBlinking} />
        </Layer>
        {build.eyelids && !isBlinking && (
          <Stroke d={build.eyelids} color={palette.ink} width={1.3} />
        )}
        <Stroke d={brows} color={palette.hairBrown} width={1.7} />
      </Layer>
      <Stroke d="M-1.5 6.5q2 2 4 0" color={palette.hairBrown} width={1.3} opacity={0.45} />
      <Path d={front} fill={hair} />
      <Stroke d={highlight} color={palette.white} width={1.6} opacity={0.22} />
      <Mouth expression={expression} y={build.mouthY} scale={build.mouthScale} />
      {hasTear && build.lifeStage === 'child' && (
        <Path d="M-12 6q4 6 0 6t0-6z" fill={palette.ice} />
      )}
      {accessories[accessory]}
    </>
  );
}
