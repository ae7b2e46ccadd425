import { router, Stack } from 'expo-router';
import { ChildErrorBoundary } from '@/features/crash/ChildErrorBoundary';
import { getAgeGroup } from '@/features/kids/children.rules';
import { SafeguardingFrame } from '@/features/kids/SafeguardingFrame';
import { useActiveProfile } from '@/features/kids/useActiveProfile';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStackOptions } from '@/hooks/useStackOptions';

export const unstable_settings = { anchor: 'index', screenErrorBoundary: ChildErrorBoundary };

export default function KidsLayout() {
  const profile = useActiveProfile();
  const stackOptions = useStackOptions();
  // On the first screen, Android's default action would close the app.
  useHardwareBack(() => router.canGoBack() && router.back());
  if (!profile) return null;

  return (
    <SafeguardingFrame>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={getAgeGroup(profile.ageGroup).audience === 'older'}>
          <Stack.Screen name="help/threat" />
        </Stack.Protected>
      </Stack>
    </SafeguardingFrame>
  );
}
