import { router } from 'expo-router';
import { CrashScreen } from '@/components/common/CrashScreen';
import { useChildContact } from '@/features/kids/ChildContactContext';
import { useRegion } from '@/features/settings/useRegion';
import { goBack } from '@/utils/navigation';

export function ChildErrorBoundary({ retry }) {
  const { emergencyNumbers } = useRegion();
  const requestContact = useChildContact();
  return (
    <CrashScreen
      emergencyNumbers={emergencyNumbers}
      onContact={requestContact}
      onGetHelp={() => router.navigate('/kids/help')}
      onRetry={retry}
      onBack={() => goBack('/kids')}
    />
  );
}
