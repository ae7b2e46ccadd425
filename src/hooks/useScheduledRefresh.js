import { useEffect, useEffectEvent } from 'react';
import { isRefreshDue } from '@/utils/isRefreshDue';
import { useAppStateChange } from './useAppStateChange';
import { useIsOnline } from './useIsOnline';

/**
 * Refetches `query` at launch, on return to the foreground and on reconnection, unless it succeeded
 * within `intervalMs`. The caller stores `lastSuccessAt`, so that the limit survives a restart.
 */
export function useScheduledRefresh(query, { lastSuccessAt, intervalMs }) {
  const isOnline = useIsOnline();

  function refreshIfDue() {
    if (isOnline && isRefreshDue({ lastSuccessAt, intervalMs, now: Date.now() })) {
      query.refetch({ cancelRefetch: false });
    }
  }

  const handleChange = useEffectEvent(refreshIfDue);
  useEffect(() => handleChange(), [isOnline, lastSuccessAt]);
  useAppStateChange((appState) => appState === 'active' && refreshIfDue());
}
