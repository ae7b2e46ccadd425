import { useState } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/providers/ServicesContext';
import { selectUnavailableReason } from './video.rules';

/** Resolves a bundled (`source`) or streamed (`assetName`) video, and tracks whether it loads. */
export function useVideoSource({ source, assetName }) {
  const { alertsSource } = useServices();
  const isOnline = useIsOnline();
  const [loadState, setLoadState] = useState('loading');
  const isStreamed = assetName !== undefined;

  return {
    source: isStreamed ? alertsSource.getAssetUrl(assetName) : source,
    unavailableReason: selectUnavailableReason({ isStreamed, isOnline, loadState }),
    markLoaded: () => setLoadState('loaded'),
    markFailed: () => setLoadState('failed'),
    retryLoad: () => setLoadState('loading'),
  };
}
