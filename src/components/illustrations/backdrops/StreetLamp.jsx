import { palette } from '../palette';
import { Glow } from '../parts/Glow';
import { Lantern } from '../parts/Lantern';
import { Layer } from '../parts/Layer';
import { Stroke } from '../parts/Stroke';

export function StreetLamp({ x }) {
  return (
    <Layer x={x} y={58}>
      <Glow radius={52} />
      <Stroke d="M0 10v98M-4 108h8" color={palette.slateLight} />
      <Layer scale={0.28}>
        <Lantern frameColor={palette.slateLight} />
      </Layer>
    </Layer>
  );
}
