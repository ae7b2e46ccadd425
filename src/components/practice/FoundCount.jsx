import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { StepBar } from '@/components/common/StepBar';
import { WrapRow } from '@/components/common/WrapRow';

export function FoundCount({ foundCount, signCount }) {
  const { t } = useTranslation('practice');
  return (
    <WrapRow>
      <AppText variant="bodyBold">{t('foundCount', { foundCount, signCount })}</AppText>
      <View style={styles.bar}>
        <StepBar
          completed={foundCount}
          total={signCount}
          tone="warning"
          label={t('foundProgress')}
        />
      </View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 1, flexBasis: '40%' } });
