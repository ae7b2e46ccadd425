import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { CurrentGuideContext } from '@/features/guides/CurrentGuideContext';
import { useGuide } from '@/features/guides/useGuide';
import { useStackOptions } from '@/hooks/useStackOptions';
import { goBack } from '@/utils/navigation';

export default function GuideLayout() {
  const { t } = useTranslation('guides');
  const { guideId } = useLocalSearchParams();
  const guide = useGuide(guideId);
  const stackOptions = useStackOptions();

  if (!guide)
    return <NotFoundScreen title={t('notFound.guide')} onBack={() => goBack('/guides')} />;
  return (
    <CurrentGuideContext key={guide.id} value={guide}>
      <Stack screenOptions={stackOptions} />
    </CurrentGuideContext>
  );
}
