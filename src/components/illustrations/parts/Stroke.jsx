import { Path } from 'react-native-svg';

/** An unfilled path with round caps and joins. */
export function Stroke({ color, width = 4, ...pathProps }) {
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}
