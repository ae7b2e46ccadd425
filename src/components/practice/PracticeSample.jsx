import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/theme';
import { CallSample } from './CallSample';
import { EmailSample } from './EmailSample';
import { MessageSample } from './MessageSample';
import { WebsiteSample } from './WebsiteSample';

const SAMPLE_COMPONENTS = {
  email: EmailSample,
  sms: MessageSample,
  website: WebsiteSample,
  call: CallSample,
};

/** Draws the item of `practice` as an email, message, web page or call made of tappable phrases. */
export function PracticeSample({ practice, bodyVariant }) {
  const { t } = useTranslation('practice');
  const { kind } = practice.item;
  const Sample = SAMPLE_COMPONENTS[kind];
  return (
    <Card style={styles.card}>
      <WrapRow justify="space-between" style={styles.titleBar}>
        <AppText variant="label" color="textSecondary">
          {t(`kind.${kind}`)}
        </AppText>
        <Badge label={t('example')} />
      </WrapRow>
      <Sample practice={practice} bodyVariant={bodyVariant} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  titleBar: { paddingLeft: spacing.card, paddingRight: spacing.small, paddingTop: spacing.small },
});
