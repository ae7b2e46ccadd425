import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { IllustrationTile } from '@/components/common/IllustrationTile';
import { MediaRow } from '@/components/common/MediaRow';
import { WrapRow } from '@/components/common/WrapRow';

const APPEARANCES_BY_TYPE = {
  topic: { icon: 'book-open', tone: 'info', illustration: 'book' },
  game: { icon: 'target', tone: 'primary', illustration: 'controller' },
  story: { icon: 'git-branch', tone: 'accent' },
  video: { icon: 'play-circle', tone: 'success' },
};

export function ActivityCard({ activity, ageGroup, needsInternet = false, onPress }) {
  const { t } = useTranslation('kids');
  const { icon, tone, illustration = activity.illustration } = APPEARANCES_BY_TYPE[activity.type];
  return (
    <Card onPress={onPress}>
      <MediaRow
        leading={
          <IllustrationTile name={illustration} tone={tone} size={ageGroup.hasMascot ? 76 : 56} />
        }
        trailing={<Chevron />}
      >
        <AppText variant="subheading">{activity.title}</AppText>
        <WrapRow>
          <Badge label={t(`activity.types.${activity.type}`)} icon={icon} tone={tone} />
          {needsInternet && (
            <Badge label={t('activity.needsInternet')} icon="wifi-off" tone="warning" />
          )}
          {activity.isCompleted && (
            <Badge
              label={t('activity.completed', { context: ageGroup.audience })}
              icon={ageGroup.hasMascot ? 'star' : 'award'}
              tone="warning"
            />
          )}
        </WrapRow>
      </MediaRow>
    </Card>
  );
}
