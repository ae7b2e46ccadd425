import { router } from 'expo-router';
import { EmergencyCard } from '@/components/help/EmergencyCard';
import { HelpFlowScreen } from '@/components/help/HelpFlowScreen';
import { RegionPrompt } from '@/components/help/RegionPrompt';
import { OTHER_REGION_CODE } from '@/features/settings/settings.rules';
import { useAppMode } from '@/features/startup/useAppMode';
import { goBack, openRegionPicker } from '@/utils/navigation';
import { useContactActions } from './useContactActions';
import { useHelpFlow } from './useHelpFlow';

/** A flow outside the children's area: contacts open at once, and the region can be changed. */
export function AdultHelpFlow({ flow }) {
  const { rootHref } = useAppMode();
  const { openContact } = useContactActions();
  const helpFlow = useHelpFlow(flow, { onExit: () => goBack('/help') });
  const isRegionUnsupported = helpFlow.region.regionCode === OTHER_REGION_CODE;

  return (
    <HelpFlowScreen
      helpFlow={helpFlow}
      onContact={openContact}
      onDone={() => router.dismissTo(rootHref)}
    >
      {isRegionUnsupported && !helpFlow.step.showsEmergencyNumber && (
        <EmergencyCard emergencyNumbers={[]} />
      )}
      {isRegionUnsupported && <RegionPrompt onPress={openRegionPicker} />}
    </HelpFlowScreen>
  );
}
