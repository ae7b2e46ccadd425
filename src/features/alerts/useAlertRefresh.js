import { useEffect, useRef } from 'react';
import { useScheduledRefresh } from '@/hooks/useScheduledRefresh';
import { ALERT_REFRESH_INTERVAL_MS } from './alerts.rules';
import { useAlertsQuery } from './useAlertsQuery';

/** Fetches alerts at most once an hour from the last success, and on every change of region. */
export function useAlertRefresh() {
  const { regionCode, cache, query } = useAlertsQuery();
  const previousRegionCode = useRef(regionCode);

  useScheduledRefresh(query, {
    lastSuccessAt: cache?.fetchedAt,
    intervalMs: ALERT_REFRESH_INTERVAL_MS,
  });

  useEffect(() => {
    if (previousRegionCode.current !== regionCode) query.refetch({ cancelRefetch: false });
    previousRegionCode.current = regionCode;
  }, [regionCode, query]);
}
