import { useMemo } from 'react';
import { selectRegionAlerts } from './alerts.rules';
import { useAlertCache } from './useAlertCache';

/** Returns the saved alerts of the user's region, newest first. */
export function useAlerts() {
  const cache = useAlertCache();
  return useMemo(() => (cache ? selectRegionAlerts(cache.alerts, cache.regionCode) : []), [cache]);
}
