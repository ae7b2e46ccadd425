import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { palette } from '@/components/illustrations/palette';
import { radii } from '@/theme';

export function Avatar({ size }) {
  return (
    <LinearGradient
      colors={[palette.sky, palette.purple]}
      style={[styles.avatar, { width: size, height: size }]}
    >
      <Icon name="user" size={size / 2} color="background" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
