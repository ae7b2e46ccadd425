import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ActivityButton } from '../ActivityButton';
import { FinishButton } from '../FinishButton';

export function SpotButtons({ practice, isLastItem, onNext, onFinish }) {
  const { t } = useTranslation('activities');
  if (practice.isComplete && isLastItem) return <FinishButton onPress={onFinish} />;
  if (practice.isComplete) {
    return <ActivityButton trailingIcon="arrow-right" label={t('common:next')} onPress={onNext} />;
  }
  return (
    <ButtonRow>
      {!practice.isCountVisible && (
        <ActivityButton
          variant="secondary"
          icon="thumbs-up"
          label={t('spot.markFine')}
          onPress={practice.markGenuine}
        />
      )}
      <ActivityButton
        variant="secondary"
        icon="eye"
        label={t('spot.reveal')}
        onPress={practice.revealSigns}
      />
    </ButtonRow>
  );
}
