import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { MediaRow } from '@/components/common/MediaRow';
import { PillButton } from '@/components/common/PillButton';
import { spacing } from '@/theme';

/** A call button for each of `emergencyNumbers`, or a general note when there is none. */
export function EmergencyCard({ emergencyNumbers, onContact }) {
  const { t } = useTranslation('help');
  const hasNumbers = emergencyNumbers.length > 0;

  const callButtons = hasNumbers && (
    <View style={styles.buttons}>
      {emergencyNumbers.map((number) => (
        <PillButton
          key={number}
          label={t('emergency.call', { number })}
          icon="phone"
          tone="danger"
          onPress={() => onContact({ name: t('emergency.name'), method: 'phone', address: number })}
        />
      ))}
    </View>
  );

  return (
    <Card tone="danger" style={styles.card}>
      <MediaRow trailing={callButtons}>
        <AppText>{t('emergency.question')}</AppText>
        {!hasNumbers && (
          <AppText variant="bodyBold" color="danger">
            {t('emergency.unknownNumber')}
          </AppText>
        )}
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.medium },
  buttons: { maxWidth: '100%', gap: spacing.small },
});
