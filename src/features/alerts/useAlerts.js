import { useMemo } from 'react';
import { selectRegionAlerts } from './alerts.rules';
import { useAlertsQuery } from './useAlertsQuery';

/** Returns the saved alerts of the user's region, newest first. */
export function useAlerts() {
  const { regionCode, cache } = useAlertsQuery();
  return useMemo(() => selectRegionAlerts(cache?.alerts ?? [], regionCode), [cache, regionCode]);
}
