import { useEffect, useEffectEvent, useState } from 'react';
import { useSpeech } from '@/features/readAloud/useSpeech';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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
    return stopSpeech;
  }, [shouldSpeak, text, restartCount, stopSpeech]);

  useAnnouncement(isActive && !shouldSpeak && text);

  return { isAvailable, isOn, isSpeaking, toggleNarration: () => setIsOn(!isOn) };
}
