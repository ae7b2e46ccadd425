import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { ScoreResult } from '@/features/quickCheck/ScoreResult';
import { useCheckResult } from '@/features/quickCheck/useCheckResult';
import { goBack } from '@/utils/navigation';

export default function ScoreResultScreen() {
  const { t } = useTranslation('quickCheck');
  const { resultId } = useLocalSearchParams();
  const result = useCheckResult(resultId);
  const closeResult = () => goBack('/');

  if (!result) return <NotFoundScreen title={t('result.notFoundTitle')} onBack={closeResult} />;
  return <ScoreResult result={result} onBack={closeResult} />;
}
