import { G } from 'react-native-svg';

/** Moves its children's origin to (`x`, `y`), then rotates and scales them around it. */
export function Layer({ x = 0, y = 0, scale = 1, rotation = 0, opacity, children }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`} opacity={opacity}>
      {children}
    </G>
  );
}
