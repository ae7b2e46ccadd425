import { G } from 'react-native-svg';

/** Moves its children's origin to (`x`, `y`), then rotates, scales and mirrors them around it. */
export function Layer({ x = 0, y = 0, scale = 1, rotation = 0, isMirrored, opacity, children }) {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})`}
      opacity={opacity}
    >
      {children}
    </G>
  );
}
