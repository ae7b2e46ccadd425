import { Ellipse, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Layer } from '../parts/Layer';
import { Stroke } from '../parts/Stroke';
import { expressions } from './expressions';

export function Mouth({ expression, ...placement }) {
  const { mouth, isMouthOpen, hasTeeth } = expressions[expression];
  return (
    <Layer {...placement}>
      <Stroke d={mouth} color={palette.ink} width={1.8} fill={isMouthOpen ? palette.ink : 'none'} />
      {isMouthOpen && <Ellipse cy={3.7} rx={2.5} ry={1.4} fill={palette.pink} />}
      {hasTeeth && <Path d="M-5.5-1.5q5.5 1.3 11 0l-.8 2.3q-4.7 1-9.4 0z" fill={palette.white} />}
    </Layer>
  );
}
