import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PracticeScreen } from '@/components/practice/PracticeScreen';
import { closePart } from '@/features/guides/guideNavigation';
import { GuideRoute } from '@/features/guides/GuideRoute';
import { useGuidePractice } from '@/features/guides/useGuidePractice';

export default function GuidePracticeRoute() {
  return <GuideRoute screen={GuidePracticeScreen} />;
}

function GuidePracticeScreen({ guide }) {
  const { t } = useTranslation('guides');
  const { practice, itemNumber, itemCount, isLastItem, readAloud, finishItem } =
    useGuidePractice(guide);
  const position = t('practice.position', { number: itemNumber, total: itemCount });

  return (
    <PracticeScreen
      practice={practice}
      header={
        <ScreenHeader title={position} readAloud={readAloud} onBack={() => closePart(guide.id)} />
      }
      nextLabel={isLastItem ? t('practice.startQuiz') : t('practice.next')}
      onNext={finishItem}
    />
  );
}
