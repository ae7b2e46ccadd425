import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { RadioGroup } from '@/components/common/RadioGroup';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useRegionPicker } from '@/features/settings/useRegionPicker';

export default function RegionScreen() {
  const { t } = useTranslation('settings');
  const { options, regionCode, selectRegion, closePicker } = useRegionPicker();
  return (
    <ScreenContainer
      header={<ScreenHeader title={t('region.title')} onBack={closePicker} />}
      footer={<AppButton label={t('common:done')} onPress={closePicker} />}
    >
      <Heading variant="title">{t('region.question')}</Heading>
      <AppText color="textSecondary">{t('region.explanation')}</AppText>
      <RadioGroup
        label={t('region.question')}
        options={options}
        value={regionCode}
        onChange={selectRegion}
      />
    </ScreenContainer>
  );
}
