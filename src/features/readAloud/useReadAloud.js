import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/providers/ServicesContext';
import { showToast } from '@/utils/toast';
import { useReadAloudStore } from './readAloud.store';
import { useSpeech } from './useSpeech';

// The iOS silent switch mutes speech, and an app cannot read its position.
function showSilentModeHintOnce() {
  if (Platform.OS !== 'ios' || useReadAloudStore.getState().hasShownSilentModeHint) return;
  useReadAloudStore.setState({ hasShownSilentModeHint: true });
  showToast(t('silentModeHint'), 'info');
}

/**
 * Drives the Listen button for the `text` on screen. After Listen, or from the start with
 * `isAutomatic`, each new `text` (the next step or page) is read too, until the user taps Stop.
 */
export function useReadAloud(text, { isAutomatic = false } = {}) {
  const { isAvailable, isSpeaking, speakText, stopSpeech } = useSpeech();
  const isFocused = useIsFocused();
  const { accessibility } = useServices();
  // Automatic narration would talk over a screen reader.
  const [isListening, setIsListening] = useState(
    isAutomatic && !accessibility.getIsScreenReaderOn(),
  );

  const handleTextChange = useEffectEvent(() => {
    if (isListening && isFocused) speakText(text);
  });

  useEffect(() => {
    handleTextChange();
    return stopSpeech;
  }, [text, isAvailable, stopSpeech]);

  function toggleSpeech() {
    setIsListening(!isSpeaking);
    if (isSpeaking) {
      stopSpeech();
    } else {
      showSilentModeHintOnce();
      speakText(text);
    }
  }

  return { isAvailable, isSpeaking, toggleSpeech };
}
