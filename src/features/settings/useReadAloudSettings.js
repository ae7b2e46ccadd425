import { useTranslation } from 'react-i18next';
import { getVoiceRegionCode } from '@/features/readAloud/readAloud.rules';
import { useSpeech } from '@/features/readAloud/useSpeech';
import { useVoices } from '@/features/readAloud/useVoices';
import { findRegion, getSpeechRateIndex, SPEECH_RATES } from './settings.rules';
import { updateSettings, useSettingsStore } from './settings.store';

const MAX_LISTED_VOICES = 8;

export function useReadAloudSettings() {
  const { t } = useTranslation('settings');
  const { ttsEnabled, ttsRate } = useSettingsStore();
  const { voices, voice: currentVoice } = useVoices();
  const { speakText } = useSpeech();

  const voiceOptions = voices
    .filter((voice, index) => index < MAX_LISTED_VOICES || voice === currentVoice)
    .map((voice, index) => ({
      value: voice.identifier,
      // On Android a voice's name is its identifier, such as "en-gb-x-gba-local".
      label:
        voice.name === voice.identifier
          ? t('readAloud.numberedVoice', { number: index + 1 })
          : voice.name,
      description: findRegion(getVoiceRegionCode(voice))?.name,
    }));

  function playSample(overrides) {
    speakText(t('readAloud.sample'), overrides);
  }

  return {
    isEnabled: ttsEnabled,
    rates: SPEECH_RATES,
    rateIndex: getSpeechRateIndex(ttsRate),
    voiceId: currentVoice?.identifier,
    voiceOptions,
    playSample: () => playSample(),
    setIsEnabled: (isEnabled) => updateSettings({ ttsEnabled: isEnabled }),
    changeRate(rate) {
      updateSettings({ ttsRate: rate });
      playSample({ rate });
    },
    changeVoice(voiceId) {
      updateSettings({ ttsVoiceId: voiceId });
      playSample({ voiceId });
    },
  };
}
