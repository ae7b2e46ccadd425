import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { MediaRow } from '@/components/common/MediaRow';
import { ProgressRing } from '@/components/common/ProgressRing';
import { WrapRow } from '@/components/common/WrapRow';
import { formatFixTime } from '@/components/fixes/formatFixTime';

export function CurrentFixCard({ fix, onPress }) {
  const { t } = useTranslation('fixes');
  const isActive = fix.state === 'active';
  const doneCount = fix.doneStepIds.length;
  const totalCount = fix.steps.length;
  const ring = (
    <ProgressRing
      fraction={doneCount / totalCount}
      text={`${doneCount}/${totalCount}`}
      label={t('stepsDone', { doneCount, totalCount })}
    />
  );

  return (
    <Card hasAccent onPress={onPress}>
      <MediaRow leading={ring}>
        <AppText variant="caption" color="textSecondary">
          {isActive ? t('suggestion.current') : t('suggestion.next')}
        </AppText>
        <AppText variant="subheading">{fix.title}</AppText>
      </MediaRow>
      <WrapRow justify="space-between">
        <Badge label={formatFixTime(fix)} icon="clock" />
        <AppText variant="captionBold" color="primary">
          {isActive ? t('home.continue') : t('home.open')}
        </AppText>
      </WrapRow>
    </Card>
  );
}
