import { Layer } from '../parts/Layer';
import { Flick } from './Flick';
import { Person } from './Person';
import { Stranger } from './Stranger';

const HOVER_Y = 108;

/** Places any character in a scene. People follow `framing`; the others hover at a fixed height. */
export function Character({ name, x, offsetY = 0, framing, isMirrored, ...appearance }) {
  if (name === 'flick') {
    return (
      <Layer x={x} y={HOVER_Y + offsetY} scale={0.72} isMirrored={isMirrored}>
        <Flick {...appearance} />
      </Layer>
    );
  }
  if (name === 'stranger') {
    return (
      <Layer x={x} y={HOVER_Y + offsetY}>
        <Stranger />
      </Layer>
    );
  }
  return (
    <Layer x={x} y={framing.floorY + offsetY} scale={framing.scale} isMirrored={isMirrored}>
      <Person name={name} {...appearance} />
    </Layer>
  );
}
