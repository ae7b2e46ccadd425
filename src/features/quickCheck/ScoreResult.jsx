import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Notice } from '@/components/common/Notice';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SuggestedFixCard } from '@/components/fixes/SuggestedFixCard';
import { SwitchFixDialog } from '@/components/fixes/SwitchFixDialog';
import { AreaScores } from '@/components/quickCheck/AreaScores';
import { ScoreHeadline } from '@/components/quickCheck/ScoreHeadline';
import { formatDayAndTime } from '@/utils/dates';
import { useScoreResult } from './useScoreResult';

export function ScoreResult({ result, onBack }) {
  const { t } = useTranslation('quickCheck');
  const scoreResult = useScoreResult(result);
  const { doneTopFix, readAloud, switchDialog } = scoreResult;

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('result.title')} onBack={onBack} readAloud={readAloud} />}
    >
      <ScoreHeadline score={scoreResult.score} />
      <AreaScores
        areas={scoreResult.scoredAreas}
        answeredCount={scoreResult.answeredCount}
        questionCount={result.answers.length}
      />
      {doneTopFix && (
        <Notice
          tone="success"
          icon="check-circle"
          title={t('result.topFixDone')}
          text={doneTopFix.title}
        />
      )}
      <SuggestedFixCard {...scoreResult.suggestion} onStart={scoreResult.requestStart} />
      <ButtonRow>
        <AppButton
          label={t('history.title')}
          variant="secondary"
          onPress={scoreResult.openHistory}
        />
        <AppButton label={t('retake')} variant="secondary" onPress={scoreResult.retakeCheck} />
      </ButtonRow>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('result.takenAt', { time: formatDayAndTime(result.takenAt) })}
      </AppText>
      {switchDialog && <SwitchFixDialog {...switchDialog} />}
    </ScreenContainer>
  );
}
