import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';

const PART_ICONS = { chapter: 'book-open', practice: 'eye', quiz: 'help-circle' };

export function GuideContents({ readingState, onOpenPart }) {
  const { t } = useTranslation('guides');
  const { guide, parts, resumePart } = readingState;
  const itemCounts = { practice: guide.practice.length, quiz: guide.quiz.length };

  function renderPart(part) {
    const detail = t(`contents.${part.type}.detail`, {
      number: part.chapterNumber,
      count: itemCounts[part.type],
    });
    const unfinishedTone = part === resumePart ? 'primary' : 'info';
    return (
      <ListRow
        key={part.id}
        icon={part.isDone ? 'check' : PART_ICONS[part.type]}
        tone={part.isDone ? 'success' : unfinishedTone}
        title={part.title ?? t(`contents.${part.type}.title`)}
        subtitle={part.isDone ? t('contents.done', { detail }) : detail}
        onPress={() => onOpenPart(part)}
      />
    );
  }

  return <ListGroup>{parts.map(renderPart)}</ListGroup>;
}
