import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { RadioGroup } from '@/components/common/RadioGroup';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { ReadAloudSwitch } from '@/components/settings/ReadAloudSwitch';
import { SpeedStepper } from '@/components/settings/SpeedStepper';
import { useReadAloudSettings } from '@/features/settings/useReadAloudSettings';
import { goBack } from '@/utils/navigation';

export default function ReadAloudScreen() {
  const { t } = useTranslation('settings');
  const settings = useReadAloudSettings();
  const header = <ScreenHeader title={t('readAloud.title')} onBack={() => goBack('/settings')} />;

  if (settings.voiceOptions.length === 0) {
    return (
      <ScreenContainer header={header}>
        <EmptyState
          illustration={<ObjectIllustration name="megaphone" size={104} />}
          title={t('readAloud.unavailableTitle')}
          text={t('readAloud.unavailableText')}
        />
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer
      header={header}
      footer={
        settings.isEnabled && (
          <AppButton label={t('readAloud.playSample')} icon="play" onPress={settings.playSample} />
        )
      }
    >
      <ListGroup>
        <ReadAloudSwitch isOn={settings.isEnabled} onChange={settings.setIsEnabled} />
      </ListGroup>
      {settings.isEnabled && (
        <>
          <SpeedStepper
            rates={settings.rates}
            rateIndex={settings.rateIndex}
            onChange={settings.changeRate}
          />
          <SectionHeader title={t('readAloud.voice')} />
          <RadioGroup
            label={t('readAloud.voice')}
            options={settings.voiceOptions}
            value={settings.voiceId}
            onChange={settings.changeVoice}
          />
        </>
      )}
    </ScreenContainer>
  );
}
