import { getGroupContent } from '@/content/kids';
import { isActivityCompleted } from './children.rules';
import { recordActivityCompletion, useChildrenStore } from './children.store';
import { useActiveChild } from './useActiveChild';

/** `activity` is undefined when `activityId` is unknown or belongs to another age group. */
export function useActivity(activityId) {
  const { profile, ageGroup } = useActiveChild();
  return {
    activity: getGroupContent(ageGroup.id).activities.find(({ id }) => id === activityId),
    ageGroup,
    isCompleted: useChildrenStore(({ progress }) =>
      isActivityCompleted(progress, profile.id, activityId),
    ),
    completeActivity: () => recordActivityCompletion(profile.id, activityId),
  };
}
