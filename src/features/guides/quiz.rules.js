export const QUIZ_QUESTION_COUNT = 5;

const GOOD_SCORE = 3;

export function selectMissedQuestions(questions, answerIndexes) {
  return questions.filter((question, index) => question.correctIndex !== answerIndexes[index]);
}

export function calculateQuizScore(questions, answerIndexes) {
  return questions.length - selectMissedQuestions(questions, answerIndexes).length;
}

/** Returns 'perfect', 'good' or 'low'. */
export function getScoreBand(score) {
  if (score === QUIZ_QUESTION_COUNT) return 'perfect';
  return score >= GOOD_SCORE ? 'good' : 'low';
}

/** Returns 'correct', 'incorrect' (the user's wrong answer) or 'neutral'. */
export function getOptionStatus({ optionIndex, correctIndex, answerIndex }) {
  if (answerIndex === undefined) return 'neutral';
  if (optionIndex === correctIndex) return 'correct';
  return optionIndex === answerIndex ? 'incorrect' : 'neutral';
}
