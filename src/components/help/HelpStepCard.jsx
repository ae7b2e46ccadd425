import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { IconTile } from '@/components/common/IconTile';
import { WrapRow } from '@/components/common/WrapRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

/** One step. Its heading takes screen-reader focus when `step` changes. */
export function HelpStepCard({ step, positionLabel }) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      <WrapRow justify="space-between">
        {step.icon && (
          <IconTile icon={step.icon} tone={step.ending ? 'success' : 'primary'} size={64} />
        )}
        <AppText variant="caption" color="textSecondary">
          {positionLabel}
        </AppText>
      </WrapRow>
      <Heading variant={step.choices ? 'heading' : 'title'} focusKey={step.id}>
        {step.title}
      </Heading>
      <AppText variant={isLargeText ? 'body' : 'bodyLarge'}>{step.text}</AppText>
    </>
  );

  // At large text the card's padding would split ordinary words across lines.
  if (isLargeText) return <View style={styles.fullWidth}>{content}</View>;
  return (
    <Card hasAccent style={styles.card}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter },
  fullWidth: { gap: spacing.medium },
});
