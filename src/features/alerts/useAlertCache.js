import { useRegion } from '@/features/settings/useRegion';
import { useAlertsStore } from './alerts.store';

/** Returns the stored reply for the user's region, or null. Another region's is never returned. */
export function useAlertCache() {
  const { regionCode } = useRegion();
  return useAlertsStore(({ cache }) => (cache?.regionCode === regionCode ? cache : null));
}
