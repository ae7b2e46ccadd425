import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { RestorePreview } from '@/components/settings/RestorePreview';
import { useRestore } from '@/features/backup/useRestore';
import { goBack } from '@/utils/navigation';

export default function RestoreScreen() {
  const { t } = useTranslation('settings');
  const { preview, error, chooseFile, confirmRestore } = useRestore();

  const footer = preview ? (
    <>
      <AppButton label={t('restore.confirm')} onPress={confirmRestore} />
      <AppButton label={t('restore.chooseAnotherFile')} variant="secondary" onPress={chooseFile} />
    </>
  ) : (
    <AppButton label={t('restore.chooseFile')} icon="folder" onPress={chooseFile} />
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('restore.title')} onBack={() => goBack('/settings')} />}
      footer={footer}
      pageKey={error ?? preview?.exportedAt}
    >
      {error && (
        <Notice
          isAnnounced
          icon="alert-triangle"
          tone="warning"
          title={t('restore.nothingChanged')}
          text={t(`restore.errors.${error}`)}
        />
      )}
      {preview ? (
        <RestorePreview {...preview} />
      ) : (
        <EmptyState
          illustration={<ObjectIllustration name="parcel" size={104} />}
          title={t('restore.introTitle')}
          text={t('restore.introText')}
        />
      )}
    </ScreenContainer>
  );
}
