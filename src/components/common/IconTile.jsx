import { StyleSheet, View } from 'react-native';
import { tones } from '@/theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', size = 44 }) {
  const { fill, border } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: fill, borderColor: border }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
