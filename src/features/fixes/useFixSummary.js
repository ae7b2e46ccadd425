import { useLatestResult } from '@/features/quickCheck/useLatestResult';
import { openFix, openFixList } from './fixNavigation';
import { countFixes } from './fixProgress.rules';
import { selectNextFix, selectQuickWins } from './fixSuggestions.rules';
import { useFixes } from './useFixes';

/**
 * `hasStarted` is false until there is a check result or a started fix. After that, `currentFix`
 * is the active fix or else the suggested one. `quickWins` holds the props of QuickWins.
 */
export function useFixSummary() {
  const fixes = useFixes();
  const areaScores = useLatestResult()?.areaScores;
  const hasStarted = Boolean(areaScores) || fixes.some((fix) => fix.state !== 'not_started');
  const currentFix = hasStarted ? selectNextFix(fixes, areaScores) : undefined;
  const otherFixes = fixes.filter((fix) => fix !== currentFix);

  return {
    hasStarted,
    currentFix,
    openCurrentFix: () => openFix(currentFix),
    quickWins: {
      fixes: selectQuickWins(otherFixes, areaScores),
      fixCounts: countFixes(fixes),
      onOpenFix: openFix,
      onOpenFixList: openFixList,
    },
  };
}
