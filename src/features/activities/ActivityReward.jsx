import { useTranslation } from 'react-i18next';
import { RewardScreen } from '@/components/activities/reward/RewardScreen';
import { getGroupContent } from '@/content/kids';
import { useActivityReadAloud } from './useActivityReadAloud';

export function ActivityReward({ activity, ageGroup, isRepeat, onReplay, onDone }) {
  const { t } = useTranslation('activities');
  const rewardKind = ageGroup.hasMascot ? 'star' : 'badge';
  const title = t(`reward.${rewardKind}.${isRepeat ? 'repeat' : 'first'}`);
  const readAloud = useActivityReadAloud(ageGroup, [title, activity.takeaway]);
  const topic = getGroupContent(ageGroup.id).topics.find(({ id }) => id === activity.topicId);

  return (
    <RewardScreen
      activity={activity}
      title={title}
      badgeIllustration={activity.illustration ?? topic.illustration}
      readAloud={readAloud}
      onReplay={onReplay}
      onDone={onDone}
    />
  );
}
