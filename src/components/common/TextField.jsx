import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, minHeights, radii, spacing, typography } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A labelled input with its error below. `isLabelHidden` keeps the label for screen readers only. */
export function TextField({ label, isLabelHidden = false, icon, error, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="bodyBold">{label}</AppText>}
      <View style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...inputProps}
        />
      </View>
      {error && (
        <AppText variant="captionBold" color="warning">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.card,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.warning },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minHeights.button,
    paddingVertical: spacing.medium,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
