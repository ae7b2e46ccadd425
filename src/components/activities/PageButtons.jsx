import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ActivityButton } from './ActivityButton';
import { FinishButton } from './FinishButton';

/** Back and Next for page `progress.current`, counted from 1. The last page has Finish. */
export function PageButtons({ progress, onPrevious, onNext, onFinish }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {progress.current > 1 && (
        <ActivityButton
          variant="secondary"
          icon="arrow-left"
          label={t('back')}
          onPress={onPrevious}
        />
      )}
      {progress.current < progress.total ? (
        <ActivityButton trailingIcon="arrow-right" label={t('next')} onPress={onNext} />
      ) : (
        <FinishButton onPress={onFinish} />
      )}
    </ButtonRow>
  );
}
