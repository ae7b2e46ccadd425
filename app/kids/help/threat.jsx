import { HelpFlowScreen } from '@/components/help/HelpFlowScreen';
import { under18ThreatFlow } from '@/content/helpFlows';
import { useHelpFlow } from '@/features/help/useHelpFlow';
import { useChildContact } from '@/features/kids/ChildContactContext';
import { useActiveChild } from '@/features/kids/useActiveChild';
import { goBack } from '@/utils/navigation';

export default function ChildThreatFlowScreen() {
  const { ageGroup } = useActiveChild();
  const closeFlow = () => goBack('/kids/help');
  const helpFlow = useHelpFlow(under18ThreatFlow, { onExit: closeFlow, childAgeRange: ageGroup });
  return <HelpFlowScreen helpFlow={helpFlow} onContact={useChildContact()} onDone={closeFlow} />;
}
