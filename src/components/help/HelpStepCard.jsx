import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { IconTile } from '@/components/common/IconTile';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/theme';

/** One step. Its heading takes screen-reader focus when `step` changes. */
export function HelpStepCard({ step, positionLabel }) {
  return (
    <Card hasAccent style={styles.card}>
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
      <AppText variant="bodyLarge">{step.text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter },
});
