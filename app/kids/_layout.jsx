import { Stack } from 'expo-router';
import { useStackOptions } from '@/hooks/useStackOptions';

export const unstable_settings = { anchor: 'index' };

export default function KidsLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
