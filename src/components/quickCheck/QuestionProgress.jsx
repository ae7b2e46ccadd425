import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { WrapRow } from '@/components/common/WrapRow';
import { AreaBadge } from '@/components/fixes/AreaBadge';
import { spacing } from '@/theme';

export function QuestionProgress({ areaId, position }) {
  const { t } = useTranslation('quickCheck');
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={position.number / position.total} label={t('title')} />
      <WrapRow justify="space-between">
        <AreaBadge areaId={areaId} />
        <AppText variant="caption" color="textSecondary">
          {t('position', position)}
        </AppText>
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.gap, paddingTop: spacing.medium } });
