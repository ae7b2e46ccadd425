import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';

export function RegionRow({ region, onPress }) {
  const { t } = useTranslation('settings');
  const changeLabel = (
    <AppText variant="bodyBold" color="primary">
      {t('region.change')}
    </AppText>
  );
  return (
    <ListRow
      icon="map-pin"
      title={region.name}
      subtitle={t('region.purpose')}
      trailing={changeLabel}
      onPress={onPress}
    />
  );
}
