import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Notice } from '@/components/common/Notice';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { MissedQuestions } from './MissedQuestions';
import { QuizScoreCard } from './QuizScoreCard';

export function QuizResultScreen({
  guide,
  result,
  bestScore,
  readAloud,
  onRetry,
  onFinish,
  onBack,
}) {
  const { t } = useTranslation('guides');
  return (
    <ScreenContainer
      header={<ScreenHeader title={t('result.title')} readAloud={readAloud} onBack={onBack} />}
      footer={
        <ButtonRow>
          <AppButton variant="secondary" label={t('common:tryAgain')} onPress={onRetry} />
          <AppButton label={t('result.moreGuides')} onPress={onFinish} />
        </ButtonRow>
      }
    >
      <QuizScoreCard
        score={result.score}
        band={result.band}
        bestScore={bestScore}
        total={guide.quiz.length}
      />
      {result.missedQuestions.length > 0 && <MissedQuestions questions={result.missedQuestions} />}
      <Notice icon="sun" tone="primary" title={t('result.takeaway')} text={guide.summary} />
    </ScreenContainer>
  );
}
