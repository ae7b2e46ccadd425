import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { HeroPanel } from './HeroPanel';

export function ChallengeInvitation({ ageGroup, onStart }) {
  const { t } = useTranslation('kids');
  const { hasMascot, audience: context } = ageGroup;
  return (
    <HeroPanel ageGroup={ageGroup}>
      <Heading>{t('home.challengeTitle', { context })}</Heading>
      {!hasMascot && <AppText>{t('home.challengeText')}</AppText>}
      <AppButton
        label={t('home.challengeAction', { context })}
        icon={hasMascot ? 'play' : 'zap'}
        tone={hasMascot ? 'warning' : 'info'}
        onPress={onStart}
      />
    </HeroPanel>
  );
}
