import { router, useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { AdultHelpFlow } from '@/features/help/AdultHelpFlow';
import { findFlow } from '@/features/help/helpFlows.rules';

export default function HelpStepsScreen() {
  const { situation } = useLocalSearchParams();
  const flow = findFlow(situation);
  if (!flow) return <NotFoundScreen onBack={() => router.dismissTo('/help')} />;
  return <AdultHelpFlow key={situation} flow={flow} />;
}
