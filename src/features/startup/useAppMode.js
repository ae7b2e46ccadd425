import { useActiveProfile } from '@/features/kids/useActiveProfile';
import { useSettingsStore } from '@/features/settings/settings.store';

const ROOT_HREFS = { child: '/kids', adult: '/', onboarding: '/onboarding' };

/** Returns which of the three exclusive route groups is open, and that group's first screen. */
export function useAppMode() {
  const isChildSession = useActiveProfile() !== undefined;
  const isOnboarded = useSettingsStore((settings) => settings.onboardedAt !== null);
  const unlockedMode = isOnboarded ? 'adult' : 'onboarding';
  const mode = isChildSession ? 'child' : unlockedMode;
  return { mode, rootHref: ROOT_HREFS[mode] };
}
