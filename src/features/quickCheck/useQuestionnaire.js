import { useState } from 'react';
import questions from '@/content/checkQuestions.json';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { playSelectionHaptic } from '@/utils/haptics';
import { getDraftPosition } from './quickCheck.rules';
import { EMPTY_DRAFT, saveAnswer, saveQuestionIndex, useQuickCheckStore } from './quickCheck.store';

/** Steps through the stored draft, and calls `onFinish` after the last question. */
export function useQuestionnaire(onFinish) {
  const draft = useQuickCheckStore((state) => state.draft ?? EMPTY_DRAFT);
  const [hasNavigated, setHasNavigated] = useState(false);
  const position = getDraftPosition(questions, draft);
  const question = questions[position.index];
  const isLastQuestion = position.number === position.total;
  const options = question.options.map(({ label }, index) => ({ label, value: index }));
  const readAloud = useReadAloud([question.text, ...options.map(({ label }) => label)].join('\n'));

  function selectOption(optionIndex) {
    saveAnswer(question.id, optionIndex);
    playSelectionHaptic();
  }

  function showQuestion(questionIndex) {
    saveQuestionIndex(questionIndex);
    setHasNavigated(true);
  }

  function showNextQuestion() {
    if (isLastQuestion) onFinish();
    else showQuestion(position.index + 1);
  }

  function skipQuestion() {
    saveAnswer(question.id, null);
    showNextQuestion();
  }

  return {
    question,
    options,
    position,
    optionIndex: draft.optionIndexByQuestionId[question.id] ?? null,
    isLastQuestion,
    isJustResumed: !hasNavigated && position.index > 0,
    readAloud,
    selectOption,
    skipQuestion,
    showNextQuestion,
    showPreviousQuestion: () => showQuestion(position.index - 1),
  };
}
