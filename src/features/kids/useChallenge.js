import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getGroupContent } from '@/content/kids';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { playSelectionHaptic } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';
import { selectRecommendedTopics } from './children.rules';
import { saveRecommendedTopics } from './children.store';
import { useActiveChild } from './useActiveChild';

/** Asks one question for each topic. After the last, `question` is undefined. */
export function useChallenge() {
  const { t } = useTranslation('kids');
  const { profile, ageGroup } = useActiveChild();
  const { topics } = getGroupContent(ageGroup.id);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [optionIndexes, setOptionIndexes] = useState({});
  const question = topics[questionIndex]?.question;
  const recommendedTopics = question ? [] : selectRecommendedTopics(topics, optionIndexes);

  const speechLines = question
    ? [question.text, ...question.options.map(({ label }) => label)]
    : [
        t('challenge.resultTitle', { context: ageGroup.audience }),
        ...recommendedTopics.map(({ title }) => title),
      ];
  const readAloud = useReadAloud(speechLines.join('\n'), { isAutomatic: ageGroup.isNarrated });

  function selectOption(optionIndex) {
    playSelectionHaptic();
    setOptionIndexes({ ...optionIndexes, [questionIndex]: optionIndex });
  }

  function goToNextQuestion() {
    if (questionIndex === topics.length - 1) {
      saveRecommendedTopics(
        profile.id,
        selectRecommendedTopics(topics, optionIndexes).map(({ id }) => id),
      );
    }
    setQuestionIndex(questionIndex + 1);
  }

  function goToPreviousQuestion() {
    if (question && questionIndex > 0) setQuestionIndex(questionIndex - 1);
    else goBack('/kids');
  }

  useHardwareBack(goToPreviousQuestion);

  return {
    ageGroup,
    question,
    position: { number: questionIndex + 1, total: topics.length },
    optionIndex: optionIndexes[questionIndex],
    recommendedTopics,
    readAloud,
    selectOption,
    goToNextQuestion,
    goToPreviousQuestion,
  };
}
