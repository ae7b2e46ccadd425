import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';

/** `hasExcerpts` shows each sign's words from `text`. Screen readers always get them. */
export function SignList({ text, signs, hasExcerpts }) {
  return (
    <ListGroup>
      {signs.map(({ id, icon, title, explanation, rangeStart, rangeEnd }) => {
        const excerpt = text.slice(rangeStart, rangeEnd).replace(/\s+/g, ' ');
        const detail = `"${excerpt}"\n${explanation}`;
        return (
          <ListRow
            key={id}
            accessible
            role="group"
            aria-label={`${title}\n${detail}`}
            icon={icon}
            tone="warning"
            title={title}
            subtitle={hasExcerpts ? detail : explanation}
          />
        );
      })}
    </ListGroup>
  );
}
