import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

export function SituationCard({ flow, onPress }) {
  const isLargeText = useIsLargeText();
  // The heading variant caps its font scale, which keeps each title's words whole.
  const titleProps = isLargeText
    ? { variant: 'heading' }
    : { variant: 'subheading', style: styles.title };
  return (
    <Card onPress={onPress} style={isLargeText && styles.narrowPadding}>
      <MediaRow
        leading={<IconTile icon={flow.icon} tone={flow.tone} size={56} />}
        trailing={<Chevron />}
      >
        <AppText {...titleProps}>{flow.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {flow.summary}
        </AppText>
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 19, lineHeight: 25 },
  narrowPadding: { paddingHorizontal: spacing.small },
});
