import { Layer } from '../parts/Layer';
import { objectDrawings } from '.';

/** Draws an object inside a larger picture, centred on (`x`, `y`). */
export function PlacedObject({ name, size, ...placement }) {
  return (
    <Layer {...placement} scale={size / 100}>
      <Layer x={-50} y={-50}>
        {objectDrawings[name]}
      </Layer>
    </Layer>
  );
}
