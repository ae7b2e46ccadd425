import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { spacing } from '@/theme';

export function WelcomeHeader() {
  const { t } = useTranslation('onboarding');
  return (
    <View style={styles.header}>
      <PorchIllustration />
      <Heading variant="display" align="center">
        {t('common:appName')}
      </Heading>
      <AppText color="textSecondary" align="center">
        {t('tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.small, paddingVertical: spacing.small },
});
