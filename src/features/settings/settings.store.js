import { getLocales } from 'expo-localization';
import { z } from 'zod/v3';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { zTimestamp } from '@/lib/storage/storedValue';
import { getRegion, SPEECH_RATES } from './settings.rules';

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  schema: z.object({
    regionCode: z.string().transform((regionCode) => getRegion(regionCode).regionCode),
    ttsEnabled: z.boolean(),
    ttsRate: z.number().min(SPEECH_RATES.at(0)).max(SPEECH_RATES.at(-1)),
    ttsVoiceId: z.string().nullable(),
    onboardedAt: zTimestamp.nullable(),
  }),
  defaults: {
    regionCode: getRegion(getLocales()[0].regionCode).regionCode,
    ttsEnabled: true,
    ttsRate: 1,
    ttsVoiceId: null,
    onboardedAt: null,
  },
});

export function updateSettings(changes) {
  useSettingsStore.setState(changes);
}

export function completeOnboarding() {
  updateSettings({ onboardedAt: new Date().toISOString() });
}
