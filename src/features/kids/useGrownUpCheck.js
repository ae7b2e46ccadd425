import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { endChildSession, recordWrongAnswer } from './childSession.store';
import { createFactors, isCorrectAnswer, LOCKOUT_SECONDS } from './grownUpCheck.rules';
import { useActiveChild } from './useActiveChild';
import { useLockoutSeconds } from './useLockoutSeconds';

function drawFactors() {
  return createFactors(getRandomValues(new Uint32Array(2)));
}

export function useGrownUpCheck() {
  const { ageGroup } = useActiveChild();
  const secondsLeft = useLockoutSeconds();
  const [factors, setFactors] = useState(drawFactors);
  const [answerText, setAnswerText] = useState('');
  const [error, setError] = useState(null);
  const isLocked = secondsLeft > 0;

  function changeAnswer(text) {
    setAnswerText(text);
    setError(null);
  }

  function submitAnswer() {
    if (isLocked) return;
    Keyboard.dismiss();
    if (answerText.trim() === '') {
      setError('empty');
    } else if (isCorrectAnswer(factors, answerText)) {
      endChildSession();
    } else {
      recordWrongAnswer();
      setFactors(drawFactors());
      setAnswerText('');
      setError('wrong');
    }
  }

  return {
    audience: ageGroup.audience,
    factors: { first: factors[0], second: factors[1] },
    answerText,
    error: isLocked ? null : error,
    lockout: isLocked ? { secondsLeft, totalSeconds: LOCKOUT_SECONDS } : null,
    changeAnswer,
    submitAnswer,
  };
}
