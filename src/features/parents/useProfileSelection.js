import { router } from 'expo-router';
import { create } from 'zustand';
import { useChildrenStore } from '@/features/kids/children.store';
import { startChildSession } from '@/features/kids/childSession.store';

const useSelectedProfileId = create(() => null);

export function selectProfile(profileId) {
  useSelectedProfileId.setState(profileId);
}

/** Returns the `profile` that the parents' screens show; it is undefined when there is none. */
export function useProfileSelection() {
  const profiles = useChildrenStore((state) => state.profiles);
  const selectedProfileId = useSelectedProfileId();
  const profile = profiles.find(({ id }) => id === selectedProfileId) ?? profiles[0];

  function openChildrenArea() {
    if (profile) startChildSession(profile.id);
    else router.navigate('/parents/children/new');
  }

  return { profiles, profile, selectProfile, openChildrenArea };
}
