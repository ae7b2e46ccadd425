import { router } from 'expo-router';
import { t } from 'i18next';
import { useLatestResult } from '@/features/quickCheck/useLatestResult';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { applyFixTransition } from './fixes.store';
import { countFixes, startFix } from './fixProgress.rules';
import { createSuggestionSpeech } from './fixSpeech';
import { selectNextFix } from './fixSuggestions.rules';
import { useFixes } from './useFixes';

export function useFixCompletion(completedFix) {
  const fixes = useFixes();
  const nextFix = selectNextFix(fixes, useLatestResult()?.areaScores);
  const suggestion = { fix: nextFix, kind: nextFix?.state === 'active' ? 'current' : 'next' };
  const readAloud = useReadAloud(
    [t('fixes:completion.title'), completedFix.outcome, createSuggestionSpeech(suggestion)].join(
      '\n',
    ),
  );

  // No confirmation is needed: if any fix is active, it is nextFix.
  function startNextFix() {
    applyFixTransition(startFix, { fix: nextFix });
    router.replace(`/fixes/${nextFix.id}`);
  }

  return {
    suggestion,
    fixCounts: countFixes(fixes),
    readAloud,
    startNextFix,
    openHome: () => router.dismissTo('/'),
  };
}
