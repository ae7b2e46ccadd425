import { rankAreaIds } from '@/features/quickCheck/quickCheck.rules';
import { selectActiveFix } from './fixProgress.rules';

const MAX_QUICK_WIN_MINUTES = 15;
const MAX_QUICK_WIN_COUNT = 3;

function comparePriority(left, right) {
  return left.priority - right.priority;
}

function createAreaComparator(areaScores) {
  const areaIds = rankAreaIds(areaScores);
  return (left, right) => areaIds.indexOf(left.area) - areaIds.indexOf(right.area);
}

/**
 * Returns the highest-priority unfinished fix of the weakest area that has one, or undefined when
 * every fix is done. Without `areaScores`, every area is unrated.
 */
export function selectTopFix(fixesWithStatus, areaScores) {
  const compareArea = createAreaComparator(areaScores);
  const [topFix] = fixesWithStatus
    .filter((fix) => fix.state !== 'done')
    .sort((left, right) => compareArea(left, right) || comparePriority(left, right));
  return topFix;
}

/** Returns the fix to work on next. The active fix comes first, so that one is done at a time. */
export function selectNextFix(fixesWithStatus, areaScores) {
  return selectActiveFix(fixesWithStatus) ?? selectTopFix(fixesWithStatus, areaScores);
}

/** Returns up to three quick wins. Sorting by priority before area spreads them across areas. */
export function selectQuickWins(fixesWithStatus, areaScores) {
  const compareArea = createAreaComparator(areaScores);
  return fixesWithStatus
    .filter((fix) => fix.quickWin && fix.minutes <= MAX_QUICK_WIN_MINUTES)
    .filter((fix) => fix.state !== 'active' && fix.state !== 'done')
    .sort((left, right) => comparePriority(left, right) || compareArea(left, right))
    .slice(0, MAX_QUICK_WIN_COUNT);
}
