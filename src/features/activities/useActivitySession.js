import { useState } from 'react';
import { useActivity } from '@/features/kids/useActivity';
import { playResultHaptic } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';

/** Switches between an activity's player and its reward. `activity` is undefined for a bad id. */
export function useActivitySession(activityId) {
  const { activity, ageGroup, isCompleted, completeActivity } = useActivity(activityId);
  const [isRepeat, setIsRepeat] = useState(isCompleted);
  const [isRewardVisible, setIsRewardVisible] = useState(false);

  function showReward() {
    completeActivity();
    playResultHaptic(true);
    setIsRewardVisible(true);
  }

  function replayActivity() {
    setIsRepeat(true);
    setIsRewardVisible(false);
  }

  return {
    activity,
    ageGroup,
    isRepeat,
    isRewardVisible,
    completeActivity,
    showReward,
    replayActivity,
    closeActivity: () => goBack('/kids'),
  };
}
