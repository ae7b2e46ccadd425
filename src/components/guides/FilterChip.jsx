import { StyleSheet } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { colors, minHeights, spacing } from '@/theme';

// At large text, a label wraps instead of outgrowing a 320-point screen.
const MAX_CHIP_WIDTH = 320;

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
    maxWidth: MAX_CHIP_WIDTH,
    minHeight: minHeights.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    borderRadius: minHeights.control / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
});
