import { useTranslation } from 'react-i18next';
import { useVoices } from '@/features/readAloud/useVoices';
import { getSpeechRateIndex } from './settings.rules';
import { useSettingsStore } from './settings.store';
import { useRegion } from './useRegion';

export function useSettingsSummary() {
  const { t } = useTranslation('settings');
  const { ttsEnabled, ttsRate } = useSettingsStore();
  const hasVoice = useVoices().voice !== undefined;

  function describeReadAloud() {
    if (!hasVoice) return t('readAloud.summaryUnavailable');
    if (!ttsEnabled) return t('readAloud.summaryOff');
    const speed = t(`readAloud.speeds.${getSpeechRateIndex(ttsRate)}`).toLowerCase();
    return t('readAloud.summaryOn', { speed });
  }

  return { region: useRegion(), hasVoice, ttsEnabled, readAloudSummary: describeReadAloud() };
}
