import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useSettingsStore } from '@/features/settings/settings.store';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/providers/ServicesContext';
import { splitIntoUtterances } from './readAloud.rules';
import { useVoices } from './useVoices';

/** Speaks in the user's voice and speed. Speech stops when the screen or the app loses focus. */
export function useSpeech() {
  const { speech } = useServices();
  const { ttsEnabled, ttsRate } = useSettingsStore();
  const { voice } = useVoices();
  const [isSpeaking, setIsSpeaking] = useState(false);
  // The end event of replaced speech arrives late, so each event is matched to its own request.
  const activeRequest = useRef(null);
  const isAvailable = ttsEnabled && voice !== undefined;

  const stopSpeech = useCallback(() => {
    if (activeRequest.current === null) return;
    activeRequest.current = null;
    setIsSpeaking(false);
    speech.stopSpeech();
  }, [speech]);

  /** Replaces any speech in progress. `overrides` may hold `voiceId` and `rate`. */
  function speakText(text, overrides) {
    const utterances = splitIntoUtterances(text);
    if (!isAvailable || utterances.length === 0) return;
    const request = { remainingCount: utterances.length };

    function handleUtteranceEnd() {
      request.remainingCount -= 1;
      if (request.remainingCount > 0 || activeRequest.current !== request) return;
      activeRequest.current = null;
      setIsSpeaking(false);
    }

    activeRequest.current = request;
    setIsSpeaking(true);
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
