import { useLocalSearchParams } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/components/common/Heading';
import { IllustratedHeader } from '@/components/common/IllustratedHeader';
import { MarkdownBody } from '@/components/common/MarkdownBody';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ConversationStarters } from '@/components/parents/ConversationStarters';
import { ParentHelplines } from '@/features/parents/ParentHelplines';
import { useArticle } from '@/features/parents/useArticle';
import { goBack } from '@/utils/navigation';

export default function ArticleScreen() {
  const { t } = useTranslation('parents');
  const { article, readAloud } = useArticle(useLocalSearchParams().articleId);
  const closeArticle = () => goBack('/parents');
  if (!article) return <NotFoundScreen onBack={closeArticle} />;

  return (
    <ScreenContainer
      header={
        <ScreenHeader title={t('articles.header')} onBack={closeArticle} readAloud={readAloud} />
      }
    >
      <IllustratedHeader
        illustration={article.illustration}
        tone={article.tone}
        title={article.title}
        text={article.summary}
      />
      {article.sections.map(({ title, body }) => (
        <Fragment key={title}>
          <Heading>{title}</Heading>
          <MarkdownBody>{body}</MarkdownBody>
        </Fragment>
      ))}
      <ConversationStarters starters={article.conversationStarters} />
      <ParentHelplines />
    </ScreenContainer>
  );
}
