import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { MediaRow } from '@/components/common/MediaRow';
import { PillButton } from '@/components/common/PillButton';

/** `onRestart` is called after a confirmation. */
export function ResumedNotice({ onRestart }) {
  const { t } = useTranslation('quickCheck');
  const [isConfirming, setIsConfirming] = useState(false);
  const restartButton = (
    <PillButton label={t('restart.action')} tone="info" onPress={() => setIsConfirming(true)} />
  );

  return (
    <Card tone="info">
      <MediaRow trailing={restartButton}>
        <AppText>{t('resumed')}</AppText>
      </MediaRow>
      {isConfirming && (
        <ConfirmDialog
          icon="rotate-ccw"
          title={t('restart.title')}
          text={t('restart.text')}
          confirmLabel={t('restart.confirm')}
          onConfirm={onRestart}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
