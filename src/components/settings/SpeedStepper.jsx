import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StepBar } from '@/components/common/StepBar';

/** Steps through `rates` with two buttons, which are easier than a slider for unsteady hands. */
export function SpeedStepper({ rates, rateIndex, onChange }) {
  const { t } = useTranslation('settings');
  const speed = t('readAloud.speedValue', {
    name: t(`readAloud.speeds.${rateIndex}`),
    rate: rates[rateIndex],
  });
  return (
    <Card>
      <SectionHeader title={t('readAloud.speed')} detail={speed} />
      <StepBar completed={rateIndex + 1} total={rates.length} label={speed} tone="accent" />
      <ButtonRow>
        <AppButton
          label={t('readAloud.slower')}
          icon="minus"
          variant="secondary"
          disabled={rateIndex === 0}
          onPress={() => onChange(rates[rateIndex - 1])}
        />
        <AppButton
          label={t('readAloud.faster')}
          icon="plus"
          variant="secondary"
          disabled={rateIndex === rates.length - 1}
          onPress={() => onChange(rates[rateIndex + 1])}
        />
      </ButtonRow>
    </Card>
  );
}
