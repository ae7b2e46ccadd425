import { useState } from 'react';
import { useRegion } from '@/features/settings/useRegion';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getConnectionProblem } from './alerts.rules';
import { useAlerts } from './useAlerts';
import { useAlertsQuery } from './useAlertsQuery';

export function useAlertList() {
  const { cache, query } = useAlertsQuery();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const problem = getConnectionProblem({ isOnline, hasRequestFailed: query.isError });

  async function refreshAlerts() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    alerts: useAlerts(),
    region: useRegion(),
    savedAt: cache?.fetchedAt,
    updatedAt: cache?.updatedAt,
    problem,
    isLoading: cache === null && (problem === null || isRefreshing),
    isRefreshing,
    refreshAlerts,
  };
}
