import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { spacing } from '@/theme';

export function AdviceCard({ text }) {
  const { t } = useTranslation('messageCheck');
  return (
    <Card hasAccent style={styles.card}>
      <Heading variant="subheading">{t('result.advice')}</Heading>
      <AppText>{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.tiny } });
