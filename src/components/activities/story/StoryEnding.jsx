import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';
import { useAgeGroup } from '../AgeGroupContext';
import { SpringInView } from '../SpringInView';

export function StoryEnding({ title, foundCount, endingCount }) {
  const { t } = useTranslation('activities');
  const { tone } = useAgeGroup();
  return (
    <SpringInView>
      <Card tone={tone}>
        <MediaRow leading={<IconTile icon="flag" tone={tone} />}>
          <Heading variant="subheading">{title}</Heading>
          <AppText color="textSecondary">
            {t('story.endingsFound', { foundCount, endingCount })}
          </AppText>
        </MediaRow>
      </Card>
    </SpringInView>
  );
}
