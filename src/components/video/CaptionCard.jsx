import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useFontScale } from '@/hooks/useFontScale';
import { spacing, typography } from '@/theme';

// Reserved so that the controls below do not move when the caption changes.
const RESERVED_LINE_COUNT = 3;

export function CaptionCard({ text, tone }) {
  const textHeight = typography.bodyLarge.lineHeight * RESERVED_LINE_COUNT * useFontScale();
  return (
    <Card tone={tone} style={[styles.card, { minHeight: textHeight + spacing.large }]}>
      <AppText variant="bodyLarge" align="center">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingVertical: spacing.small },
});
