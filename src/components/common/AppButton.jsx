import { StyleSheet } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, minHeights, radii, spacing } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  text: 'textPrimary',
  disabled: 'textSecondary',
};

/**
 * `variant` is 'primary', 'secondary' or 'text'. `tone` colours the fill of a primary button and
 * the icons of the others.
 */
export function AppButton({
  label,
  variant = 'primary',
  tone = 'primary',
  icon,
  trailingIcon,
  disabled,
  style,
  ...pressableProps
}) {
  const hasIcons = !useIsLargeText();
  const appearance = disabled ? 'disabled' : variant;
  const labelColor = LABEL_COLORS[appearance];
  const iconColor = labelColor === 'textPrimary' ? tone : labelColor;
  const fill = appearance === 'primary' ? { backgroundColor: colors[tone] } : styles[appearance];

  return (
    <AppPressable disabled={disabled} style={[styles.button, fill, style]} {...pressableProps}>
      {hasIcons && icon && <Icon name={icon} color={iconColor} />}
      <AppText variant="button" color={labelColor} align="center">
        {label}
      </AppText>
      {hasIcons && trailingIcon && <Icon name={trailingIcon} color={iconColor} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: minHeights.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.medium,
    borderRadius: radii.button,
  },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  disabled: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
});
