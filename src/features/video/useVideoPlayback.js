import { useEventListener } from 'expo';
import { useFocusEffect } from 'expo-router';
import { useVideoPlayer } from 'expo-video';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useNarration } from './useNarration';
import { findCaption, getHoldSeconds } from './video.rules';

const TIME_UPDATE_INTERVAL_SECONDS = 0.2;
const BUFFERING_TIMEOUT_MS = 15_000;

function configurePlayer(player) {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  player.allowsExternalPlayback = false;
  // The files have no audio track, and must not take the audio focus from the narration.
  player.audioMixingMode = 'mixWithOthers';
}

/** Plays `source` with narrated `captions`. The video waits for the voice at the end of each one. */
export function useVideoPlayback({ source, captions, onLoad, onError, onEnd }) {
  const player = useVideoPlayer(source, configurePlayer);
  const [status, setStatus] = useState(player.status);
  const [isPlaying, setIsPlaying] = useState(false);
  const [seconds, setSeconds] = useState(0);
  const [restartCount, setRestartCount] = useState(0);

  const caption = findCaption(captions, seconds);
  const isBuffering = isPlaying && status !== 'readyToPlay';
  const narration = useNarration({
    text: caption.text,
    isActive: isPlaying && !isBuffering,
    restartCount,
  });
  const maxSeconds = narration.isSpeaking ? getHoldSeconds(caption) : Infinity;
  const shouldAdvance = isPlaying && seconds < maxSeconds;

  useEffect(() => {
    if (shouldAdvance) {
      player.play();
    } else {
      player.pause();
    }
  }, [player, shouldAdvance]);

  const handleTimeout = useEffectEvent(onError);
  useEffect(() => {
    if (!isBuffering) return undefined;
    const timer = setTimeout(() => handleTimeout(), BUFFERING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isBuffering]);

  useEventListener(player, 'statusChange', (event) => {
    setStatus(event.status);
    if (event.status === 'readyToPlay') onLoad();
    if (event.status === 'error') onError();
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    setSeconds(Math.min(currentTime, maxSeconds));
    // A bundled file can become ready before the statusChange listener is attached.
    setStatus(player.status);
  });

  useEventListener(player, 'playToEnd', () => {
    if (!isPlaying) return;
    setIsPlaying(false);
    onEnd();
  });

  useAppStateChange((appState) => appState !== 'active' && setIsPlaying(false));
  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

  function restartVideo() {
    player.replay();
    setSeconds(0);
    setRestartCount(restartCount + 1);
    setIsPlaying(true);
  }

  return {
    player,
    caption,
    seconds,
    isPlaying,
    isBuffering,
    narration,
    restartVideo,
    togglePlayback: () => setIsPlaying(!isPlaying),
  };
}
