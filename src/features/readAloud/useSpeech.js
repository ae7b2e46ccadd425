import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { useSettingsStore } from '@/features/settings/settings.store';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/providers/ServicesContext';
import { splitIntoUtterances } from './readAloud.rules';
import { getActiveRequest, setActiveRequest, useReadAloudStore } from './readAloud.store';
import { useVoices } from './useVoices';

/** Speaks in the user's voice and speed. Speech stops when the screen or the app loses focus. */
export function useSpeech() {
  const { speech } = useServices();
  const { ttsEnabled, ttsRate } = useSettingsStore();
  const { voice } = useVoices();
  const speakerId = useId();
  const isSpeaking = useReadAloudStore(
    ({ activeRequest }) => activeRequest?.speakerId === speakerId,
  );
  const isAvailable = ttsEnabled && voice !== undefined;

  // A screen loses focus after the next one has started its narration, so it stops only its own.
  const stopSpeech = useCallback(() => {
    if (getActiveRequest()?.speakerId !== speakerId) return;
    setActiveRequest(null);
    speech.stopSpeech();
  }, [speakerId, speech]);

  /** Replaces any speech in progress. `overrides` may hold `voiceId` and `rate`. */
  function speakText(text, overrides) {
    const utterances = splitIntoUtterances(text);
    if (!isAvailable || utterances.length === 0) return;
    const request = { speakerId };
    let remainingCount = utterances.length;

    // The end events of replaced speech arrive late, and must not end the newer request.
    function handleUtteranceEnd() {
      remainingCount -= 1;
      if (remainingCount === 0 && getActiveRequest() === request) setActiveRequest(null);
    }

    setActiveRequest(request);
    speech.stopSpeech();
    const options = {
      voiceId: voice.identifier,
      rate: ttsRate,
      ...overrides,
      onEnd: handleUtteranceEnd,
    };
    for (const utterance of utterances) speech.speakText(utterance, options);
  }

  useFocusEffect(useCallback(() => stopSpeech, [stopSpeech]));
  useAppStateChange((appState) => appState !== 'active' && stopSpeech());

  return { isAvailable, isSpeaking, speakText, stopSpeech };
}
