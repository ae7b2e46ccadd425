import { useEffect, useEffectEvent, useState } from 'react';
import { useSpeech } from '@/features/readAloud/useSpeech';
import { useAnnouncement } from '@/hooks/useAnnouncement';

// The video waits for the voice, so an engine that never reports the end must not stall it.
const CAPTION_TIMEOUT_MS = 20_000;

/**
 * Speaks each new `text` while `isActive`, and again when `restartCount` changes. Android cannot
 * pause speech, so a caption restarts after a pause. Without a voice, screen readers get the text.
 */
export function useNarration({ text, isActive, restartCount }) {
  const { isAvailable, isSpeaking, speakText, stopSpeech } = useSpeech();
  const [isOn, setIsOn] = useState(true);
  const shouldSpeak = isActive && isAvailable && isOn;
  const speakCaption = useEffectEvent(speakText);

  useEffect(() => {
    if (shouldSpeak) speakCaption(text);
    const timer = setTimeout(stopSpeech, CAPTION_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      stopSpeech();
    };
  }, [shouldSpeak, text, restartCount, stopSpeech]);

  useAnnouncement(isActive && !shouldSpeak && text);

  return { isAvailable, isOn, isSpeaking, toggleNarration: () => setIsOn(!isOn) };
}
