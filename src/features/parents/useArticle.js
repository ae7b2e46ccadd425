import { useTranslation } from 'react-i18next';
import { articles } from '@/content/parents';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { convertMarkdownToSpeech } from '@/utils/markdown';

export function useArticle(articleId) {
  const { t } = useTranslation('parents');
  const article = articles.find(({ id }) => id === articleId);
  const speechLines = article
    ? [
        article.title,
        article.summary,
        ...article.sections.flatMap(({ title, body }) => [title, convertMarkdownToSpeech(body)]),
        t('articles.starters'),
        ...article.conversationStarters,
      ]
    : [];
  return { article, readAloud: useReadAloud(speechLines.join('\n')) };
}
