import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { spacing } from '@/theme';

export function FixCountBar({ fixCounts }) {
  const { t } = useTranslation('fixes');
  const label = t('fixesDone', fixCounts);
  return (
    <View style={styles.container}>
      <AppText variant="captionBold">{label}</AppText>
      <ProgressBar
        fraction={fixCounts.doneCount / fixCounts.totalCount}
        label={t('title')}
        tone="success"
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.small } });
