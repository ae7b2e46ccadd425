import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

/** The footer of an unfinished fix. `onSwitch` is called after a confirmation. */
export function FixActions({ state, onStart, onMarkDone, onPause, onSwitch }) {
  const { t } = useTranslation('fixes');
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSwitch() {
    setIsConfirming(false);
    onSwitch();
  }

  if (state !== 'active') {
    return (
      <ButtonRow>
        {state === 'not_started' && (
          <AppButton label={t('detail.alreadyDone')} variant="secondary" onPress={onMarkDone} />
        )}
        <AppButton label={t(`startAction.${state}`)} onPress={onStart} />
      </ButtonRow>
    );
  }
  return (
    <>
      <ButtonRow>
        <AppButton label={t('detail.pause')} variant="secondary" onPress={onPause} />
        <AppButton
          label={t('detail.switch')}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmDialog
          icon="repeat"
          title={t('leaveDialog.title')}
          text={t('leaveDialog.text')}
          confirmLabel={t('leaveDialog.confirm')}
          cancelLabel={t('leaveDialog.cancel')}
          onConfirm={confirmSwitch}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
