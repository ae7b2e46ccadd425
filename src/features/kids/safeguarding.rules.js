import { selectChildHelplines } from '@/features/help/helplines.rules';

/**
 * Returns a support line that can be called at every age in `ageGroup`, or undefined. One that
 * is always open is preferred, because the bar does not show opening hours.
 */
export function selectBarHelpline(regionCode, { minAge, maxAge }) {
  const candidates = selectChildHelplines({ regionCode, minAge, maxAge }).filter(
    (helpline) =>
      helpline.category === 'child-support' &&
      helpline.phone &&
      (helpline.minAge ?? minAge) <= minAge &&
      (helpline.maxAge ?? maxAge) >= maxAge,
  );
  return candidates.find(({ hours }) => hours?.startsWith('24 hours')) ?? candidates[0];
}
