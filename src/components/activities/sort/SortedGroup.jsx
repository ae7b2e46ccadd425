import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { MediaRow } from '@/components/common/MediaRow';
import { WrapRow } from '@/components/common/WrapRow';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { ActivityText } from '../ActivityText';
import { SpringInView } from '../SpringInView';
import { SORT_SIDES } from './sortSides';

export function SortedGroup({ category, categoryIndex, cards }) {
  const { tone } = SORT_SIDES[categoryIndex];
  return (
    <SpringInView>
      <Card tone={tone}>
        <WrapRow>
          <Icon name={category.icon} color={tone} />
          <Heading variant="subheading" color={tone}>
            {category.label}
          </Heading>
        </WrapRow>
        {cards.map((card) => (
          <MediaRow
            key={card.id}
            leading={<ObjectIllustration name={card.illustration} size={40} />}
          >
            <ActivityText>{card.text}</ActivityText>
          </MediaRow>
        ))}
      </Card>
    </SpringInView>
  );
}
