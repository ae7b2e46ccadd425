import { StyleSheet } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, minHeights, spacing, tones } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A compact button for headers and rows. `isTinted` fills it with its `tone`. */
export function PillButton({
  label,
  icon,
  tone = 'primary',
  labelColor = tone,
  isTinted = false,
  style,
  ...pressableProps
}) {
  const isLargeText = useIsLargeText();
  const tint = { backgroundColor: tones[tone].fill, borderColor: tones[tone].border };
  return (
    <AppPressable style={[styles.pill, isTinted && tint, style]} {...pressableProps}>
      {icon && !isLargeText && <Icon name={icon} size={19} color={tone} />}
      <AppText variant="captionBold" color={labelColor}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: minHeights.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tiny,
    borderRadius: minHeights.control / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
});
