import { getGroupContent } from '@/content/kids';
import { summarizeTopics } from './children.rules';
import { useChildrenStore } from './children.store';

/** Returns the topics of `profile` with its progress, or none when `profile` is undefined. */
export function useTopicSummaries(profile) {
  const progress = useChildrenStore((state) => state.progress);
  return profile ? summarizeTopics(getGroupContent(profile.ageGroup), profile, progress) : [];
}
