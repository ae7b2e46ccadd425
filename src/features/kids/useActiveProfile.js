import { useChildrenStore } from './children.store';
import { useChildSessionStore } from './childSession.store';

/** Returns the profile of the child session, or undefined when there is no session. */
export function useActiveProfile() {
  const profileId = useChildSessionStore((session) => session.profileId);
  return useChildrenStore(({ profiles }) => profiles.find(({ id }) => id === profileId));
}
