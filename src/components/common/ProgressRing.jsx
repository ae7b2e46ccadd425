import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { useFontScale } from '@/hooks/useFontScale';
import { colors, maxFontScales } from '@/theme';
import { AppText } from './AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const CIRCLE = { cx: 50, cy: 50, r: 45, fill: 'none', strokeWidth: 9 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const SIZES = {
  small: { diameter: 60, variant: 'subheading' },
  large: { diameter: 112, variant: 'display' },
};

/** A ring that fills to `fraction` (0 to 1) around a short `text`, and grows with that text. */
export function ProgressRing({ fraction, text, label, tone = 'primary', size = 'small' }) {
  const { diameter, variant } = SIZES[size];
  const fontScale = Math.min(useFontScale(), maxFontScales[variant] ?? Infinity);
  const scaledDiameter = diameter * Math.max(1, fontScale);
  const animatedFraction = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: scaledDiameter, height: scaledDiameter }]}
    >
      <Svg viewBox="0 0 100 100" width={scaledDiameter} height={scaledDiameter} style={styles.arcs}>
        <Circle {...CIRCLE} stroke={colors.progressTrack} />
        {fraction > 0 && (
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <AppText variant={variant}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
