import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { goBack } from '@/utils/navigation';
import { useGuide } from './useGuide';

/** Renders `screen` with the `guide` that the route's `guideId` names, or the not-found state. */
export function GuideRoute({ screen: Screen }) {
  const { t } = useTranslation('guides');
  const guide = useGuide(useLocalSearchParams().guideId);
  if (!guide)
    return <NotFoundScreen title={t('notFound.guide')} onBack={() => goBack('/guides')} />;
  return <Screen key={guide.id} guide={guide} />;
}
