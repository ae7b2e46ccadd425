import { getAgeGroup } from './children.rules';
import { useActiveProfile } from './useActiveProfile';

/** For screens under kids/, which render only during a child session. */
export function useActiveChild() {
  const profile = useActiveProfile();
  return { profile, ageGroup: getAgeGroup(profile.ageGroup) };
}
