import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ButtonRow } from '@/components/common/ButtonRow';

export function ResultActions({ result, actions }) {
  const { t } = useTranslation('messageCheck');
  const { situation } = result.advice;

  // Someone who is being threatened needs support before a lesson.
  if (result.isThreat) {
    return <AppButton label={t('common:getHelp')} icon="life-buoy" onPress={actions.openHelp} />;
  }

  return (
    <ButtonRow>
      <AppButton
        label={situation ? t(`result.help.${situation}`) : t('common:getHelp')}
        variant="secondary"
        onPress={actions.openHelp}
      />
      {result.signs.length > 0 ? (
        <AppButton label={t('result.readGuide')} onPress={actions.openGuide} />
      ) : (
        <AppButton label={t('result.checkAnother')} onPress={actions.resetCheck} />
      )}
    </ButtonRow>
  );
}
