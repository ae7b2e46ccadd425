import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';

export function HelpChoices({ choices, onSelect }) {
  return (
    <ListGroup>
      {choices.map((choice) => (
        <ListRow
          key={choice.label}
          icon={choice.icon}
          tone="primary"
          title={choice.label}
          onPress={() => onSelect(choice.nextStepId)}
        />
      ))}
    </ListGroup>
  );
}
