import { Path } from 'react-native-svg';

/** A filled path that is expanded by `radius`, which rounds its corners. */
export function RoundedPath({ fill, radius = 3, ...pathProps }) {
  return (
    <Path
      fill={fill}
      stroke={fill}
      strokeWidth={radius * 2}
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}
