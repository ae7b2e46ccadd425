import { useEffect } from 'react';
import { useServices } from '@/providers/ServicesContext';
import { useReadAloudStore } from './readAloud.store';

const RETRY_DELAYS_MS = [500, 2000, 8000];

/** Loads the voice list. It is retried because it is empty until the speech engine has started. */
export function useVoiceDiscovery() {
  const { speech } = useServices();

  useEffect(() => {
    let retryTimer;

    async function loadVoices(retryIndex) {
      const voices = await speech.getVoices().catch(() => []);
      useReadAloudStore.setState({ voices });
      if (voices.length === 0 && retryIndex < RETRY_DELAYS_MS.length) {
        retryTimer = setTimeout(() => loadVoices(retryIndex + 1), RETRY_DELAYS_MS[retryIndex]);
      }
    }

    loadVoices(0);
    return () => clearTimeout(retryTimer);
  }, [speech]);
}
