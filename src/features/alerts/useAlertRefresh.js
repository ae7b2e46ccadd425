import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isRefreshDue } from '@/utils/isRefreshDue';
import { ALERT_REFRESH_INTERVAL_MS } from './alerts.rules';
import { useAlertsQuery } from './useAlertsQuery';

/**
 * Fetches alerts at launch, on return to the foreground and on reconnection, at most once an hour
 * from the last success. A change of region always fetches.
 */
export function useAlertRefresh() {
  const { regionCode, cache, query } = useAlertsQuery();
  const isOnline = useIsOnline();
  const previousRegionCode = useRef(regionCode);
  const hasCache = cache !== null;

  function refreshIfDue() {
    const hasRegionChanged = previousRegionCode.current !== regionCode;
    previousRegionCode.current = regionCode;
    const isDue = isRefreshDue({
      lastSuccessAt: cache?.fetchedAt,
      intervalMs: ALERT_REFRESH_INTERVAL_MS,
      now: Date.now(),
    });
    if (hasRegionChanged || (isOnline && isDue)) query.refetch({ cancelRefetch: false });
  }

  const handleChange = useEffectEvent(refreshIfDue);
  useEffect(() => handleChange(), [regionCode, isOnline, hasCache]);
  useAppStateChange((appState) => appState === 'active' && refreshIfDue());
}
