import { Stack } from 'expo-router';
import { useAlertRefresh } from '@/features/alerts/useAlertRefresh';
import { useStackOptions } from '@/hooks/useStackOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function AdultLayout() {
  useAlertRefresh();
  return <Stack screenOptions={useStackOptions()} />;
}
