import { CrashScreen } from '@/components/common/CrashScreen';
import { useContactActions } from '@/features/help/useContactActions';
import { useRegion } from '@/features/settings/useRegion';
import { useAppMode } from '@/features/startup/useAppMode';
import { goBack, openHelp } from '@/utils/navigation';

export function AdultErrorBoundary({ retry }) {
  const { emergencyNumbers } = useRegion();
  const { openContact } = useContactActions();
  const { rootHref } = useAppMode();
  return (
    <CrashScreen
      emergencyNumbers={emergencyNumbers}
      onContact={openContact}
      onGetHelp={openHelp}
      onRetry={retry}
      onBack={() => goBack(rootHref)}
    />
  );
}
