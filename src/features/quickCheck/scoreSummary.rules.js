import { MAX_SCORE } from './quickCheck.rules';

// Ordered by descending minScore. No band uses the danger tone: a low score is not an emergency.
const SCORE_BANDS = [
  { id: 'excellent', minScore: 90, tone: 'success' },
  { id: 'strong', minScore: 70, tone: 'success' },
  { id: 'fair', minScore: 45, tone: 'warning' },
  { id: 'low', minScore: 0, tone: 'primary' },
];

/** Returns the `score` prop of the components that draw a `value` from 0 to 100. */
export function describeScore(value) {
  const band = SCORE_BANDS.find(({ minScore }) => value >= minScore);
  return { value, fraction: value / MAX_SCORE, bandId: band.id, tone: band.tone };
}

function describeChange(result, previousResult) {
  if (!previousResult) return { direction: 'first' };
  const difference = result.overall - previousResult.overall;
  if (difference === 0) return { direction: 'same' };
  return { direction: difference > 0 ? 'up' : 'down', points: Math.abs(difference) };
}

/** Summarises `results[index]` in constant time. `results` is newest first. */
export function summarizeResult(results, index) {
  const result = results[index];
  return {
    id: result.id,
    takenAt: result.takenAt,
    score: describeScore(result.overall),
    change: describeChange(result, results[index + 1]),
  };
}
