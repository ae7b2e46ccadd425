import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { ProgressBar } from '@/components/common/ProgressBar';
import { HeroPanel } from './HeroPanel';

export function RewardSummary({ ageGroup, completed, total }) {
  const { t } = useTranslation('kids');
  const context = ageGroup.audience;
  const title = t('home.rewards', { context, completed, total });
  return (
    <HeroPanel ageGroup={ageGroup}>
      <Heading>{title}</Heading>
      <ProgressBar
        fraction={completed / total}
        label={title}
        tone={ageGroup.hasMascot ? 'warning' : 'info'}
      />
      <AppText>{t(completed === total ? 'home.allDone' : 'home.rewardsHint', { context })}</AppText>
    </HeroPanel>
  );
}
