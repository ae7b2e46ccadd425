import { useState } from 'react';
import { useAlerts } from '@/features/alerts/useAlerts';
import { useFixSummary } from '@/features/fixes/useFixSummary';
import { useGuideSuggestions } from '@/features/guides/useGuideSuggestions';
import { useScoreSummary } from '@/features/quickCheck/useScoreSummary';
import { useRegion } from '@/features/settings/useRegion';
import { useStorageFault } from '@/features/storage/useStorageFault';
import { useAppStateChange } from '@/hooks/useAppStateChange';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export function useHome() {
  const [dayPeriod, setDayPeriod] = useState(getDayPeriod);
  useAppStateChange(() => setDayPeriod(getDayPeriod()));
  const [newestAlert] = useAlerts();

  return {
    dayPeriod,
    newestAlert,
    region: useRegion(),
    storage: useStorageFault(),
    fixes: useFixSummary(),
    score: useScoreSummary(),
    guideSuggestions: useGuideSuggestions(),
  };
}
