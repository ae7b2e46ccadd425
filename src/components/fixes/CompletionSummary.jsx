import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { FadeInView } from '@/components/common/FadeInView';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { colors, radii, spacing, tones } from '@/theme';

export function CompletionSummary({ fix }) {
  const { t } = useTranslation('fixes');
  return (
    <FadeInView style={styles.summary}>
      <View style={[styles.ring, { backgroundColor: tones.success.fill }]}>
        <View style={[styles.ring, { backgroundColor: tones.success.border }]}>
          <View style={styles.checkmark}>
            <Icon name="check" size={44} color="onPrimary" />
          </View>
        </View>
      </View>
      <Heading variant="title" align="center" focusKey={fix.id}>
        {t('completion.title')}
      </Heading>
      <AppText color="textSecondary" align="center">
        {fix.outcome}
      </AppText>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.medium },
  ring: { padding: spacing.card, borderRadius: radii.pill },
  checkmark: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});
