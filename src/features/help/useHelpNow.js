import { mainFlows, secondaryFlows } from '@/content/helpFlows';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { useRegion } from '@/features/settings/useRegion';
import { useAppMode } from '@/features/startup/useAppMode';
import { goBack } from '@/utils/navigation';
import { createHelpNowSpeech } from './helpSpeech';
import { useContactActions } from './useContactActions';

export function useHelpNow() {
  const region = useRegion();
  const { rootHref } = useAppMode();
  const { openContact } = useContactActions();
  const flows = [...mainFlows, ...secondaryFlows];
  const readAloud = useReadAloud(createHelpNowSpeech({ flows, region }));

  return {
    mainFlows,
    secondaryFlows,
    region,
    readAloud,
    openContact,
    closeHelp: () => goBack(rootHref),
  };
}
