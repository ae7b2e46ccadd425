import { SectionHeader } from '@/components/common/SectionHeader';
import { TileGrid } from '@/components/common/TileGrid';
import { TopicTile } from './TopicTile';

export function TopicGrid({ title, topics, ageGroup, onOpen }) {
  return (
    <>
      {title && <SectionHeader title={title} />}
      <TileGrid>
        {topics.map((topic) => (
          <TopicTile
            key={topic.id}
            topic={topic}
            ageGroup={ageGroup}
            onPress={() => onOpen(topic.id)}
          />
        ))}
      </TileGrid>
    </>
  );
}
