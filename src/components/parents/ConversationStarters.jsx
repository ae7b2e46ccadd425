import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { MediaRow } from '@/components/common/MediaRow';

export function ConversationStarters({ starters }) {
  const { t } = useTranslation('parents');
  return (
    <Card hasAccent>
      <Heading variant="subheading">{t('articles.starters')}</Heading>
      {starters.map((starter) => (
        <MediaRow
          key={starter}
          align="flex-start"
          leading={<Icon name="message-circle" color="primary" />}
        >
          <AppText>{starter}</AppText>
        </MediaRow>
      ))}
    </Card>
  );
}
