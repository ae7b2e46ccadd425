import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { MediaRow } from '@/components/common/MediaRow';
import { GuideIllustration } from '@/components/illustrations/GuideIllustration';
import { spacing } from '@/theme';
import { GuideStatusBadge } from './GuideStatusBadge';

export function GuideCard({ readingState, illustrationSize = 88, onPress }) {
  const { guide } = readingState;
  return (
    <Card onPress={onPress} style={styles.card}>
      <MediaRow
        leading={<GuideIllustration guideId={guide.id} size={illustrationSize} />}
        trailing={<Chevron />}
      >
        <AppText variant="subheading" style={styles.title}>
          {guide.title}
        </AppText>
        <GuideStatusBadge readingState={readingState} />
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.medium },
  title: { marginBottom: spacing.tiny },
});
