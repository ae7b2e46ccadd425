import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

/** Back keeps its width on a question, so that a second tap on Next cannot hit it. */
export function HelpStepButtons({ step, onBack, onNext, onDone }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={!isLargeText && styles.backCell}>
        <AppButton label={t('back')} variant="secondary" onPress={onBack} />
      </View>
      <View style={!isLargeText && styles.forwardCell}>
        {step.nextStepId && (
          <AppButton label={t('next')} trailingIcon="arrow-right" onPress={onNext} />
        )}
        {step.ending && <AppButton label={t('done')} icon="check" onPress={onDone} />}
        {step.choices && !isLargeText && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('help:step.answerHint')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  column: { flexDirection: 'column-reverse', gap: spacing.medium },
  backCell: { flex: 1 },
  forwardCell: { flex: 2 },
});
