import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { MediaRow } from '@/components/common/MediaRow';

export function RecoveryFacts({ facts }) {
  const { t } = useTranslation('help');
  return (
    <Card>
      <Heading variant="subheading">{t('ending.factsTitle')}</Heading>
      {facts.map((fact) => (
        <MediaRow key={fact.title} align="flex-start" leading={<Icon name="clock" color="info" />}>
          <AppText variant="bodyBold" color="info">
            {fact.title}
          </AppText>
          <AppText color="textSecondary">{fact.text}</AppText>
        </MediaRow>
      ))}
    </Card>
  );
}
