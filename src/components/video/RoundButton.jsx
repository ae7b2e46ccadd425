import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors, minHeights, radii, spacing } from '@/theme';

const PRIMARY_DIAMETER = 76;

/** An icon in a circle with its label beneath. `variant` is 'primary' or 'secondary'. */
export function RoundButton({ label, icon, variant, tone, ...pressableProps }) {
  const isPrimary = variant === 'primary';
  const circleStyle = isPrimary
    ? [styles.primary, { backgroundColor: colors[tone] }]
    : styles.secondary;
  return (
    <AppPressable style={styles.button} {...pressableProps}>
      <View style={[styles.circle, circleStyle]}>
        <Icon name={icon} size={isPrimary ? 32 : 24} color={isPrimary ? 'onPrimary' : tone} />
      </View>
      <AppText variant="captionBold" align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.tiny },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  primary: { width: PRIMARY_DIAMETER },
  secondary: {
    width: minHeights.button,
    marginVertical: (PRIMARY_DIAMETER - minHeights.button) / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
});
