import { z } from 'zod/v3';
import ageGroups from '@/content/ageGroups.json';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { zTimestamp } from '@/lib/storage/storedValue';
import { applyProfileChanges, getNicknameError, isActivityCompleted } from './children.rules';

const zChildProfile = z.object({
  id: z.string(),
  nickname: z.string().refine((nickname) => getNicknameError(nickname) === null),
  ageGroup: z.enum(ageGroups.map(({ id }) => id)),
  recommendedTopicIds: z.array(z.string()),
  createdAt: zTimestamp,
});

const zKidProgress = z.object({
  profileId: z.string(),
  activityId: z.string(),
  completedAt: zTimestamp,
});

export const useChildrenStore = createPersistedStore({
  name: 'children',
  schema: z.object({ profiles: z.array(zChildProfile), progress: z.array(zKidProgress) }),
  defaults: { profiles: [], progress: [] },
});

/** Updates the profile with `profileId`, or adds it. `changes` holds `nickname` and `ageGroup`. */
export function saveProfile(profileId, changes) {
  useChildrenStore.setState(({ profiles }) => {
    const isNew = !profiles.some(({ id }) => id === profileId);
    const allProfiles = isNew
      ? [...profiles, { id: profileId, createdAt: new Date().toISOString() }]
      : profiles;
    return {
      profiles: allProfiles.map((profile) =>
        profile.id === profileId ? applyProfileChanges(profile, changes) : profile,
      ),
    };
  });
}

export function saveRecommendedTopics(profileId, recommendedTopicIds) {
  useChildrenStore.setState(({ profiles }) => ({
    profiles: profiles.map((profile) =>
      profile.id === profileId ? { ...profile, recommendedTopicIds } : profile,
    ),
  }));
}

export function deleteProfile(profileId) {
  useChildrenStore.setState(({ profiles, progress }) => ({
    profiles: profiles.filter(({ id }) => id !== profileId),
    progress: progress.filter((record) => record.profileId !== profileId),
  }));
}

export function recordActivityCompletion(profileId, activityId) {
  const { progress } = useChildrenStore.getState();
  if (isActivityCompleted(progress, profileId, activityId)) return;
  const record = { profileId, activityId, completedAt: new Date().toISOString() };
  useChildrenStore.setState({ progress: [...progress, record] });
}
