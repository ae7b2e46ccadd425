import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';

export function LinkDomains({ domains }) {
  const { t } = useTranslation('messageCheck');
  return (
    <Card>
      <Heading variant="subheading">{t('result.links.title', { count: domains.length })}</Heading>
      <MediaRow leading={<IconTile icon="globe" tone="info" />}>
        {domains.map((domain) => (
          <AppText key={domain} variant="bodyBold">
            {domain}
          </AppText>
        ))}
      </MediaRow>
      <AppText variant="caption" color="textSecondary">
        {t('result.links.text')}
      </AppText>
    </Card>
  );
}
