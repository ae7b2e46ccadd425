import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { playResultHaptic } from '@/utils/haptics';
import { recordPartOpened, recordQuizAttempt } from './guideProgress.store';
import {
  calculateQuizScore,
  getOptionStatus,
  getScoreBand,
  selectMissedQuestions,
} from './quiz.rules';
import { useReadingStates } from './useReadingStates';

// The attempt holds its own `questions`, so that an update cannot change them part-way through.
function createAttempt(questions) {
  return { id: randomUUID(), questions, questionIndex: 0, answerIndexes: [] };
}

function describeQuestion({ questions, questionIndex, answerIndexes }) {
  const { text, options, correctIndex, explanation } = questions[questionIndex];
  const answerIndex = answerIndexes[questionIndex];
  const isAnswered = answerIndex !== undefined;
  const verdict = answerIndex === correctIndex ? 'correct' : 'incorrect';
  return {
    number: questionIndex + 1,
    text,
    options: options.map((label, optionIndex) => ({
      label,
      status: getOptionStatus({ optionIndex, correctIndex, answerIndex }),
    })),
    verdict: isAnswered ? verdict : null,
    explanation,
    speechText: isAnswered
      ? t(`guides:quiz.${verdict}.speech`, { answer: options[correctIndex], explanation })
      : `${text}\n${options.join('.\n')}.`,
  };
}

function describeResult({ questions, answerIndexes }) {
  const score = calculateQuizScore(questions, answerIndexes);
  const band = getScoreBand(score);
  return {
    score,
    band,
    missedQuestions: selectMissedQuestions(questions, answerIndexes),
    speechText: `${t('guides:result.score', { score, total: questions.length })}. ${t(`guides:result.${band}.text`)}`,
  };
}

/** Returns the current `question`, or the `result` once the last question has been left. */
export function useQuiz(guide) {
  const [{ bestQuizScore }] = useReadingStates([guide]);
  const [attempt, setAttempt] = useState(() => createAttempt(guide.quiz));
  const { questions, questionIndex } = attempt;
  const question = questionIndex < questions.length ? describeQuestion(attempt) : null;
  const result = question ? null : describeResult(attempt);

  useEffect(() => recordPartOpened(guide.id, 'quiz'), [guide.id]);

  function selectAnswer(optionIndex) {
    const answerIndexes = [...attempt.answerIndexes, optionIndex];
    setAttempt({ ...attempt, answerIndexes });
    playResultHaptic(optionIndex === questions[questionIndex].correctIndex);
    if (answerIndexes.length === questions.length) {
      recordQuizAttempt({
        id: attempt.id,
        guideId: guide.id,
        score: calculateQuizScore(questions, answerIndexes),
      });
    }
  }

  return {
    questionCount: questions.length,
    question,
    result,
    bestQuizScore,
    readAloud: useReadAloud((question ?? result).speechText),
    selectAnswer,
    finishQuestion: () => setAttempt({ ...attempt, questionIndex: questionIndex + 1 }),
    restartQuiz: () => setAttempt(createAttempt(guide.quiz)),
  };
}
