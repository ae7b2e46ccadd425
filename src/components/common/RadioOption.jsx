import { StyleSheet, View } from 'react-native';
import { colors, minHeights, tones } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { MediaRow } from './MediaRow';

export function RadioOption({ label, description, illustration, isSelected, onPress }) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <MediaRow
        trailing={illustration}
        leading={<View style={[styles.indicator, isSelected && styles.selectedIndicator]} />}
      >
        <AppText variant={illustration ? 'bodyLarge' : 'body'}>{label}</AppText>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: minHeights.button, justifyContent: 'center' },
  selectedOption: { borderColor: colors.primary, backgroundColor: tones.primary.fill },
  indicator: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  selectedIndicator: { borderWidth: 8, borderColor: colors.primary },
});
