import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { IllustrationTile } from '@/components/common/IllustrationTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { HeroPanel } from './HeroPanel';

export function ChallengeResult({ ageGroup, topics, onOpen }) {
  const { t } = useTranslation('kids');
  const context = ageGroup.audience;
  return (
    <>
      <HeroPanel ageGroup={ageGroup}>
        <Heading focusKey="result">{t('challenge.resultTitle', { context })}</Heading>
        <AppText>{t('challenge.resultText', { context })}</AppText>
      </HeroPanel>
      <ListGroup>
        {topics.map((topic) => (
          <ListRow
            key={topic.id}
            leading={<IllustrationTile name={topic.illustration} tone={topic.tone} size={72} />}
            title={topic.title}
            subtitle={topic.summary}
            onPress={() => onOpen(topic.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
