import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { FixChecklist } from '@/features/fixes/FixChecklist';
import { FixCompletion } from '@/features/fixes/FixCompletion';
import { useFixes } from '@/features/fixes/useFixes';
import { goBack } from '@/utils/navigation';

export default function FixScreen() {
  const { t } = useTranslation('fixes');
  const { fixId } = useLocalSearchParams();
  const fix = useFixes().find(({ id }) => id === fixId);
  const [completedFixId, setCompletedFixId] = useState(null);
  const closeFix = () => goBack('/fixes');

  if (!fix) return <NotFoundScreen title={t('detail.notFoundTitle')} onBack={closeFix} />;
  if (completedFixId === fixId)
    return <FixCompletion fix={fix} onBack={() => setCompletedFixId(null)} />;
  return <FixChecklist fix={fix} onComplete={() => setCompletedFixId(fixId)} onBack={closeFix} />;
}
