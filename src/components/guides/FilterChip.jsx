import { StyleSheet } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { colors, minHeights, radii, spacing } from '@/theme';

export function FilterChip({ label, isSelected, onPress }) {
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: minHeights.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
});
