import { useMemo } from 'react';
import { useSettingsStore } from '@/features/settings/settings.store';
import { rankVoices, selectVoice } from './readAloud.rules';
import { useReadAloudStore } from './readAloud.store';

/** Returns the usable `voices`, best first, and the current `voice`: undefined when there is none. */
export function useVoices() {
  const installedVoices = useReadAloudStore((state) => state.voices);
  const { regionCode, ttsVoiceId } = useSettingsStore();
  const voices = useMemo(
    () => rankVoices(installedVoices, regionCode),
    [installedVoices, regionCode],
  );
  return { voices, voice: selectVoice(voices, ttsVoiceId) };
}
