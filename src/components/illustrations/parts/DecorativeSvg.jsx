import { View } from 'react-native';
import { Svg } from 'react-native-svg';

/** A square drawing that screen readers skip. */
export function DecorativeSvg({ size, viewBox, children }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
