import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { PillButton } from './PillButton';
import { WrapRow } from './WrapRow';

export function TabHeader({ title, subtitle, onGetHelp }) {
  const { t } = useTranslation();
  return (
    <View>
      <WrapRow justify="space-between">
        <Heading variant="title">{title}</Heading>
        <PillButton label={t('getHelp')} icon="life-buoy" onPress={onGetHelp} />
      </WrapRow>
      {subtitle && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
