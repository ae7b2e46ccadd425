import { useState } from 'react';
import { countActivities, getAgeGroup } from '@/features/kids/children.rules';
import { deleteProfile } from '@/features/kids/children.store';
import { useTopicSummaries } from '@/features/kids/useTopicSummaries';
import { useProfileSelection } from './useProfileSelection';

export function useKidsSetup() {
  const selection = useProfileSelection();
  const topics = useTopicSummaries(selection.profile);
  const [profileToDelete, setProfileToDelete] = useState(null);

  return {
    ...selection,
    ageGroup: getAgeGroup(selection.profile?.ageGroup),
    topics,
    activityCounts: countActivities(topics),
    profileToDelete,
    requestDeletion: () => setProfileToDelete(selection.profile),
    cancelDeletion: () => setProfileToDelete(null),
    confirmDeletion() {
      deleteProfile(profileToDelete.id);
      setProfileToDelete(null);
    },
  };
}
