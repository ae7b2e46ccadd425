import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/common/Icon';
import { palette } from '@/components/illustrations/palette';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { radii } from '@/theme';
import { useShakeAngle } from './useShakeAngle';

const EMPTY_SCALE = 0.8;
const CLOSED_SHACKLE_OFFSET = 14;

/** A padlock that fills and grows with `progress`, and closes when it is complete. */
export function StrengthLock({ progress, shakeKey }) {
  const fillFraction = useAnimatedFraction(progress.current / progress.total);
  const closedFraction = useAnimatedFraction(progress.isComplete ? 1 : 0);
  const shakeAngle = useShakeAngle(shakeKey);

  const lockStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(fillFraction.get(), [0, 1], [EMPTY_SCALE, 1]) },
      { rotate: `${shakeAngle.get()}deg` },
    ],
  }));
  const shackleStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: closedFraction.get() * CLOSED_SHACKLE_OFFSET }],
  }));
  const fillStyle = useAnimatedStyle(() => ({ height: `${fillFraction.get() * 100}%` }));

  return (
    <Animated.View aria-hidden style={[styles.lock, lockStyle]}>
      <Animated.View style={shackleStyle}>
        <View style={styles.shackleArch} />
        <View style={styles.shackleLeg} />
      </Animated.View>
      <View style={styles.body}>
        <Animated.View
          style={[styles.fill, progress.isComplete && styles.completeFill, fillStyle]}
        />
        <View style={styles.keyhole}>
          <Icon name={progress.isComplete ? 'check' : 'key'} size={18} />
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lock: { alignItems: 'center' },
  shackleArch: {
    width: 50,
    height: 28,
    borderWidth: 9,
    borderBottomWidth: 0,
    borderTopLeftRadius: 25,
    borderTopRightRadius: 25,
    borderColor: palette.silver,
  },
  shackleLeg: { width: 9, height: 12, backgroundColor: palette.silver },
  body: {
    width: 76,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: palette.steel,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: palette.yellow },
  completeFill: { backgroundColor: palette.green },
  keyhole: { padding: 7, borderRadius: radii.pill, backgroundColor: palette.ink },
});
