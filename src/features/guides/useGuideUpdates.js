import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/providers/ServicesContext';
import { isRefreshDue } from '@/utils/isRefreshDue';
import { GUIDE_CHECK_INTERVAL_MS } from './guideUpdates.rules';
import { useGuideUpdatesStore } from './guideUpdates.store';
import { updateGuides } from './updateGuides';

/**
 * Checks for newer guides at launch, on return to the foreground and on reconnection, at most once
 * a day from the server's last reply.
 */
export function useGuideUpdates() {
  const services = useServices();
  const isOnline = useIsOnline();
  const { refetch } = useQuery({
    queryKey: ['guides'],
    queryFn: () => updateGuides(services),
    // The stored `checkedAt` decides when to fetch, because the daily limit must survive a restart.
    enabled: false,
  });

  function updateIfDue() {
    const { checkedAt } = useGuideUpdatesStore.getState();
    const isDue = isRefreshDue({
      lastSuccessAt: checkedAt,
      intervalMs: GUIDE_CHECK_INTERVAL_MS,
      now: Date.now(),
    });
    if (isOnline && isDue) refetch({ cancelRefetch: false });
  }

  const handleConnectionChange = useEffectEvent(updateIfDue);
  useEffect(() => handleConnectionChange(), [isOnline]);
  useAppStateChange((appState) => appState === 'active' && updateIfDue());
}
