import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StepBar } from '@/components/common/StepBar';
import { spacing } from '@/theme';
import { useAgeGroup } from './AgeGroupContext';

export function ActivityHeader({ progress, ...headerProps }) {
  const { t } = useTranslation('activities');
  const { tone } = useAgeGroup();
  return (
    <View style={styles.header}>
      <ScreenHeader {...headerProps} />
      <StepBar
        completed={progress.current}
        total={progress.total}
        tone={tone}
        label={t('progress', progress)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.medium } });
