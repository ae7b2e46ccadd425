import { useVoices } from '@/features/readAloud/useVoices';
import { useSettingsStore } from './settings.store';
import { useRegion } from './useRegion';

export function useSettingsSummary() {
  const { ttsEnabled, ttsRate } = useSettingsStore();
  const { voice } = useVoices();
  return { region: useRegion(), hasVoice: voice !== undefined, ttsEnabled, ttsRate };
}
