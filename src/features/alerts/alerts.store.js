import { z } from 'zod/v3';
import { zAlertList } from '@/lib/api/schemas.gen';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { zTimestamp } from '@/lib/storage/storedValue';

/** The last successful reply, with the region and time of its request. */
export const useAlertsStore = createPersistedStore({
  name: 'alerts',
  schema: z.object({
    cache: zAlertList.extend({ regionCode: z.string(), fetchedAt: zTimestamp }).nullable(),
  }),
  defaults: { cache: null },
});

export function saveAlertList(regionCode, alertList) {
  useAlertsStore.setState({
    cache: { ...alertList, regionCode, fetchedAt: new Date().toISOString() },
  });
}
