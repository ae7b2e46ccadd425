import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { MediaRow } from '@/components/common/MediaRow';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';

export function AllFixesDoneCard() {
  const { t } = useTranslation('fixes');
  return (
    <Card tone="success">
      <MediaRow leading={<ObjectIllustration name="trophy" size={64} />}>
        <Heading>{t('allDone.title')}</Heading>
      </MediaRow>
      <AppText color="textSecondary">{t('allDone.text')}</AppText>
    </Card>
  );
}
