import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing, typography } from '@/theme';

// Reserved so that the controls below do not move when the caption changes.
const RESERVED_LINE_COUNT = 3;

export function CaptionCard({ text, tone }) {
  // At large text, a smaller base size keeps more of the caption on screen with the picture.
  const variant = useIsLargeText() ? 'caption' : 'bodyLarge';
  const textHeight = typography[variant].lineHeight * RESERVED_LINE_COUNT * useFontScale();
  return (
    <Card tone={tone} style={[styles.card, { minHeight: textHeight + spacing.large }]}>
      <AppText variant={variant} align="center">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', padding: spacing.small },
});
