import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/theme';

const SECONDS_PER_MINUTE = 60;

function formatPosition(seconds) {
  const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
  const remainingSeconds = Math.floor(seconds % SECONDS_PER_MINUTE);
  return `${minutes}:${String(remainingSeconds).padStart(2, '0')}`;
}

export function VideoProgress({ seconds, durationSeconds, tone }) {
  const { t } = useTranslation('video');
  return (
    <View style={styles.container}>
      <ProgressBar fraction={seconds / durationSeconds} label={t('progress')} tone={tone} />
      <WrapRow justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {formatPosition(seconds)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatPosition(durationSeconds)}
        </AppText>
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny },
});
