import { useQuery } from '@tanstack/react-query';
import { useSettingsStore } from '@/features/settings/settings.store';
import { useRegion } from '@/features/settings/useRegion';
import { useServices } from '@/providers/ServicesContext';
import { saveAlertList } from './alerts.store';
import { useAlertCache } from './useAlertCache';

/** Returns the region's stored `cache`, or null, and the `query` whose `refetch` replaces it. */
export function useAlertsQuery() {
  const { alertsSource } = useServices();
  const { regionCode } = useRegion();
  const cache = useAlertCache();

  const query = useQuery({
    queryKey: ['alerts', regionCode],
    // useAlertRefresh decides when to fetch, because the hourly limit must survive a restart.
    enabled: false,
    async queryFn() {
      const alertList = await alertsSource.fetchAlerts(regionCode);
      const isCurrentRegion = useSettingsStore.getState().regionCode === regionCode;
      if (isCurrentRegion) saveAlertList(regionCode, alertList);
      return alertList;
    },
  });

  return { regionCode, cache, query };
}
