import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { MediaRow } from '@/components/common/MediaRow';
import { colors, spacing, tones } from '@/theme';

export function FixStepRow({ text, menuPath, isDone, isCurrent, onToggle }) {
  const checkbox = (
    <View style={[styles.checkbox, isDone && styles.checkedCheckbox]}>
      {isDone && <Icon name="check" size={20} color="onPrimary" />}
    </View>
  );
  return (
    <Card
      role="checkbox"
      aria-checked={isDone}
      onPress={onToggle}
      style={isCurrent && styles.currentStep}
    >
      <MediaRow leading={checkbox}>
        <AppText color={isDone ? 'textSecondary' : 'textPrimary'}>{text}</AppText>
        {menuPath && (
          <AppText
            variant="captionBold"
            color={isDone ? 'textSecondary' : 'info'}
            style={styles.menuPath}
          >
            {menuPath.join(' › ')}
          </AppText>
        )}
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  currentStep: { borderColor: colors.primary, backgroundColor: tones.primary.fill },
  checkbox: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkedCheckbox: { borderColor: colors.success, backgroundColor: colors.success },
  menuPath: { paddingTop: spacing.tiny },
});
