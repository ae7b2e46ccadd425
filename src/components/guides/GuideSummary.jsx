import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { MediaRow } from '@/components/common/MediaRow';
import { GuideIllustration } from '@/components/illustrations/GuideIllustration';
import { spacing } from '@/theme';
import { GuideStatusBadge } from './GuideStatusBadge';

export function GuideSummary({ readingState }) {
  const { t } = useTranslation('guides');
  const { guide } = readingState;
  return (
    <>
      <MediaRow leading={<GuideIllustration guideId={guide.id} size={104} />}>
        <Heading style={styles.title}>{guide.title}</Heading>
        <GuideStatusBadge readingState={readingState} />
      </MediaRow>
      <Card hasAccent style={styles.summary}>
        <Heading variant="subheading" color="primaryLight">
          {t('overview.summary')}
        </Heading>
        <AppText>{guide.summary}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.tiny },
  summary: { gap: spacing.small },
});
