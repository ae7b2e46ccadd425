import { Stack } from 'expo-router';
import { useAlertRefresh } from '@/features/alerts/useAlertRefresh';
import { useGuideUpdates } from '@/features/guides/useGuideUpdates';
import { useStackOptions } from '@/hooks/useStackOptions';

export { AdultErrorBoundary as ErrorBoundary } from '@/features/crash/AdultErrorBoundary';

export const unstable_settings = { anchor: '(tabs)' };

export default function AdultLayout() {
  useAlertRefresh();
  useGuideUpdates();
  return <Stack screenOptions={useStackOptions()} />;
}
