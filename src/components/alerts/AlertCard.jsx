import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { spacing } from '@/theme';
import { AlertMetadata } from './AlertMetadata';

// The minimum length keeps an abbreviation such as "U.S." from ending the summary early.
const OPENING_SENTENCES_PATTERN = /^.{40,}?[a-z][.!?](?=\s+[A-Z])/;

export function AlertCard({ alert, onPress }) {
  const summary = alert.body.match(OPENING_SENTENCES_PATTERN)?.[0] ?? alert.body;
  return (
    <Card onPress={onPress} style={styles.card}>
      <AlertMetadata alert={alert} />
      <AppText variant="subheading">{alert.title}</AppText>
      <AppText color="textSecondary">{summary}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.small } });
