import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { PrivacyBadges } from '@/components/onboarding/PrivacyBadges';
import { WelcomeHeader } from '@/components/onboarding/WelcomeHeader';
import { ReadAloudSwitch } from '@/components/settings/ReadAloudSwitch';
import { RegionRow } from '@/components/settings/RegionRow';
import { completeOnboarding, updateSettings } from '@/features/settings/settings.store';
import { useSettingsSummary } from '@/features/settings/useSettingsSummary';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { openHelp, openRegionPicker } from '@/utils/navigation';

export default function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const { region, hasVoice, ttsEnabled } = useSettingsSummary();

  // At large text the footer scrolls out of sight, so the way to Help moves to the top.
  const isLargeText = useIsLargeText();
  const helpButton = (
    <AppButton label={t('helpNow')} variant="secondary" icon="life-buoy" onPress={openHelp} />
  );

  const footer = (
    <>
      <AppButton label={t('start')} onPress={completeOnboarding} />
      {!isLargeText && helpButton}
    </>
  );

  return (
    <ScreenContainer header={isLargeText && helpButton} footer={footer}>
      <WelcomeHeader />
      <ListGroup>
        <RegionRow region={region} onPress={openRegionPicker} />
        {hasVoice && (
          <ReadAloudSwitch
            isOn={ttsEnabled}
            onChange={(isOn) => updateSettings({ ttsEnabled: isOn })}
          />
        )}
      </ListGroup>
      <PrivacyBadges />
    </ScreenContainer>
  );
}
