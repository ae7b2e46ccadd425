import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { MediaRow } from '@/components/common/MediaRow';
import { ProgressRing } from '@/components/common/ProgressRing';

export function ProfileCard({ profile, ageGroup, activityCounts, onEdit, onDelete }) {
  const { t } = useTranslation('parents');
  const { completed, total } = activityCounts;
  const progress = t('setup.progress', activityCounts);
  return (
    <Card hasAccent>
      <MediaRow
        leading={
          <ProgressRing
            fraction={completed / total}
            text={completed}
            label={progress}
            tone={ageGroup.tone}
          />
        }
      >
        <Heading>{profile.nickname}</Heading>
        <AppText variant="caption" color="textSecondary">
          {t('setup.ageGroup', ageGroup)}
        </AppText>
        <AppText variant="captionBold">{progress}</AppText>
      </MediaRow>
      {profile.recommendedTopicIds.length === 0 && (
        <Badge label={t('setup.challengePending')} icon="flag" />
      )}
      <ButtonRow>
        <AppButton label={t('setup.edit')} icon="edit-2" variant="secondary" onPress={onEdit} />
        <AppButton
          label={t('setup.delete')}
          icon="trash-2"
          variant="secondary"
          tone="danger"
          onPress={onDelete}
        />
      </ButtonRow>
    </Card>
  );
}
