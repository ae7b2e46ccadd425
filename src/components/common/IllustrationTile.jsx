import { StyleSheet, View } from 'react-native';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { radii, tones } from '@/theme';

/** An ObjectIllustration on a tinted square. */
export function IllustrationTile({ name, tone = 'accent', size = 60 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <ObjectIllustration name={name} size={size * 0.78} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
});
