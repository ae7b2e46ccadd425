import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useFixes } from '@/features/fixes/useFixes';
import { submitDraft } from './quickCheck.store';
import { getResultHref } from './quickCheckNavigation';
import { useLatestResult } from './useLatestResult';

/** After `submitCheck`, `resultHref` is still null if every question was skipped. */
export function useCheckSubmission() {
  const fixes = useFixes();
  const [resultId] = useState(randomUUID);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSaved = useLatestResult()?.id === resultId;

  function submitCheck() {
    submitDraft(resultId, fixes);
    setIsSubmitted(true);
  }

  return {
    isSubmitted,
    resultHref: isSaved ? getResultHref(resultId) : null,
    submitCheck,
    retakeCheck: () => setIsSubmitted(false),
  };
}
