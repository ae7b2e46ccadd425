import familyVideo from '@/content/kids/familyVideo.json';
import { useIsOnline } from '@/hooks/useIsOnline';
import { countActivities } from './children.rules';
import { useActiveChild } from './useActiveChild';
import { useActivity } from './useActivity';
import { useTopicSummaries } from './useTopicSummaries';

export function useKidsHome() {
  const { profile, ageGroup } = useActiveChild();
  const topics = useTopicSummaries(profile);
  const { isCompleted } = useActivity(familyVideo.id);
  return {
    nickname: profile.nickname,
    ageGroup,
    recommendedTopics: topics.filter((topic) => topic.isRecommended),
    otherTopics: topics.filter((topic) => !topic.isRecommended),
    activityCounts: countActivities(topics),
    familyVideo: { ...familyVideo, isCompleted },
    isOnline: useIsOnline(),
  };
}
