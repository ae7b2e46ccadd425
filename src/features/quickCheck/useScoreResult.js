import { router } from 'expo-router';
import { t } from 'i18next';
import areas from '@/content/areas.json';
import { applyFixTransition } from '@/features/fixes/fixes.store';
import { openFix } from '@/features/fixes/fixNavigation';
import { startFix } from '@/features/fixes/fixProgress.rules';
import { createSuggestionSpeech } from '@/features/fixes/fixSpeech';
import { selectTopFix } from '@/features/fixes/fixSuggestions.rules';
import { useFixes } from '@/features/fixes/useFixes';
import { useSwitchConfirmation } from '@/features/fixes/useSwitchConfirmation';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { countAnsweredQuestions } from './quickCheck.rules';
import { describeScore } from './scoreSummary.rules';

function describeArea(area, value) {
  const isRated = value !== null;
  const scoreLabel = isRated
    ? t('quickCheck:scoreLabel', { score: value })
    : t('quickCheck:result.notRated');
  return {
    ...area,
    score: isRated ? describeScore(value) : null,
    label: t('quickCheck:result.areaScore', { area: area.name, score: scoreLabel }),
  };
}

export function useScoreResult(result) {
  const fixes = useFixes();
  const { switchDialog, requestSwitch } = useSwitchConfirmation();
  const score = describeScore(result.overall);
  const scoredAreas = areas.map((area) => describeArea(area, result.areaScores[area.id]));
  // Selected again, because the stored top fix may since have been done or removed.
  const fix = selectTopFix(fixes, result.areaScores);
  const suggestion = { fix, kind: fix?.id === result.topFixId ? 'top' : 'next' };
  const readAloud = useReadAloud(
    [
      t('quickCheck:result.title'),
      t('quickCheck:scoreLabel', { score: score.value }),
      t(`quickCheck:band.${score.bandId}.title`),
      ...scoredAreas.map((area) => area.label),
      createSuggestionSpeech(suggestion),
    ].join('\n'),
  );

  function startSuggestedFix() {
    applyFixTransition(startFix, { fix });
    openFix(fix);
  }

  return {
    score,
    scoredAreas,
    suggestion,
    doneTopFix: fixes.find(({ id, state }) => id === result.topFixId && state === 'done'),
    answeredCount: countAnsweredQuestions(result.answers),
    readAloud,
    switchDialog,
    requestStart: () => requestSwitch(fix, startSuggestedFix),
    openHistory: () => router.navigate('/quick-check/history'),
    retakeCheck: () => router.replace('/quick-check'),
  };
}
