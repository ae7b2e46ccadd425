import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { useActiveChild } from './useActiveChild';
import { useTopicSummaries } from './useTopicSummaries';

/** `topic` is undefined when `topicId` is unknown or belongs to another age group. */
export function useTopic(topicId) {
  const { profile, ageGroup } = useActiveChild();
  const topic = useTopicSummaries(profile).find(({ id }) => id === topicId);
  const readAloud = useReadAloud([topic?.title, topic?.summary].join('\n'), {
    isAutomatic: ageGroup.isNarrated,
  });
  return { topic, ageGroup, readAloud };
}
