import { router } from 'expo-router';

export function getResultHref(resultId) {
  return `/quick-check/results/${encodeURIComponent(resultId)}`;
}

export function openResult(resultId) {
  router.navigate(getResultHref(resultId));
}

export function openQuickCheck() {
  router.navigate('/quick-check');
}
