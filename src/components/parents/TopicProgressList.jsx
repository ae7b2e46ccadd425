import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { IllustrationTile } from '@/components/common/IllustrationTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';

export function TopicProgressList({ topics }) {
  const { t } = useTranslation('parents');
  return (
    <>
      <SectionHeader title={t('setup.topics')} />
      <ListGroup>
        {topics.map((topic) => (
          <ListRow
            key={topic.id}
            leading={<IllustrationTile name={topic.illustration} tone={topic.tone} size={48} />}
            title={topic.title}
            subtitle={t('setup.topicProgress', {
              completed: topic.completedCount,
              total: topic.activities.length,
            })}
            trailing={
              topic.isRecommended && <Badge label={t('setup.recommended')} tone="warning" />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
