import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';

/** The best score of a finished guide, the position in a started one, or the time that a new one takes. */
export function GuideStatusBadge({ readingState }) {
  const { t } = useTranslation('guides');
  const { guide, status, minutes, resumePart, bestQuizScore } = readingState;

  if (status === 'done') {
    return (
      <Badge
        tone="success"
        icon="check"
        label={t('status.done', { score: bestQuizScore, total: guide.quiz.length })}
      />
    );
  }
  if (status === 'started') {
    const position = { number: resumePart.chapterNumber, total: guide.chapters.length };
    return <Badge tone="primary" label={t(`status.${resumePart.type}`, position)} />;
  }
  return <Badge icon="clock" label={t('status.minutes', { count: minutes })} />;
}
