import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { RadioGroup } from '@/components/common/RadioGroup';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextField } from '@/components/common/TextField';
import ageGroups from '@/content/ageGroups.json';
import { useProfileForm } from './useProfileForm';

export function ProfileForm({ profile }) {
  const { t } = useTranslation('parents');
  const form = useProfileForm(profile);
  const ageOptions = ageGroups.map((ageGroup) => ({
    value: ageGroup.id,
    label: t('form.ageOption', ageGroup),
    description: ageGroup.name,
  }));

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={profile ? t('form.editTitle') : t('setup.add')}
          onBack={form.requestClose}
        />
      }
      footer={<AppButton label={t('form.save')} onPress={form.submitForm} />}
      pageKey={form.failedSubmitCount}
    >
      <Stack.Screen options={{ gestureEnabled: !form.hasChanges }} />
      <TextField
        label={t('form.nickname')}
        value={form.nickname}
        error={form.errors.nickname}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={form.setNickname}
      />
      <AppText variant="caption" color="textSecondary">
        {t('form.nicknameHint')}
      </AppText>
      <AppText variant="bodyBold">{t('form.age')}</AppText>
      {form.errors.ageGroup && (
        <Notice isAnnounced icon="alert-circle" tone="warning" text={form.errors.ageGroup} />
      )}
      <RadioGroup
        label={t('form.age')}
        options={ageOptions}
        value={form.ageGroup}
        onChange={form.setAgeGroup}
      />
      {form.isAgeGroupChanged && <Notice isAnnounced text={t('form.ageChangeNote')} />}
      {form.isConfirmingDiscard && (
        <ConfirmDialog
          icon="edit-2"
          title={t('form.discardTitle')}
          text={t('form.discardText')}
          confirmLabel={t('form.discardConfirm')}
          cancelLabel={t('form.discardCancel')}
          onConfirm={form.confirmDiscard}
          onCancel={form.cancelDiscard}
        />
      )}
    </ScreenContainer>
  );
}
