import { useEffect, useEffectEvent } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinLines } from '@/utils/joinLines';
import { useActivityReadAloud } from './useActivityReadAloud';

/**
 * The behaviour that all players share: it reads `narration` aloud, sends `announcement` to screen
 * readers, and calls `onReachEnd` when `progress` is full. Returns the props of ActivityHeader.
 */
export function usePlayer(playerProps, { progress, narration, announcement = [] }) {
  const { activity, ageGroup, onReachEnd, onBack } = playerProps;
  const readAloud = useActivityReadAloud(ageGroup, narration);
  useAnnouncement(joinLines(announcement));

  const hasEnded = progress.current === progress.total;
  const handleEnd = useEffectEvent(onReachEnd);
  useEffect(() => {
    if (hasEnded) handleEnd();
  }, [hasEnded]);

  return { title: activity.title, progress, readAloud, onBack };
}
