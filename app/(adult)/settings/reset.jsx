import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { Heading } from '@/components/common/Heading';
import { Notice } from '@/components/common/Notice';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextField } from '@/components/common/TextField';
import { useReset } from '@/features/settings/useReset';
import { goBack } from '@/utils/navigation';

export default function ResetScreen() {
  const { t } = useTranslation('settings');
  const { word, typedText, error, changeText, confirmReset } = useReset();

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('reset.title')} onBack={() => goBack('/settings')} />}
    >
      <Heading variant="title">{t('reset.heading')}</Heading>
      <Notice
        icon="trash-2"
        tone="danger"
        title={t('reset.warning')}
        text={t('reset.explanation')}
      />
      <TextField
        label={t('reset.fieldLabel', { word })}
        value={typedText}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeText}
      />
      <AppButton label={t('reset.confirm')} tone="danger" onPress={confirmReset} />
    </ScreenContainer>
  );
}
