import areas from '@/content/areas.json';

export const MAX_SCORE = 100;

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function calculateAreaScore(questions, optionIndexByQuestionId) {
  const getChosenOption = (question) => question.options[optionIndexByQuestionId[question.id]];
  const answeredQuestions = questions.filter(getChosenOption);
  if (answeredQuestions.length === 0) return null;

  const points = answeredQuestions.map((question) => getChosenOption(question).points);
  const maxPoints = answeredQuestions.map((question) =>
    Math.max(...question.options.map((option) => option.points)),
  );
  return Math.round((sumValues(points) * MAX_SCORE) / sumValues(maxPoints));
}

/** Returns each area's score from 0 to 100, or null for an area with no answered question. */
export function calculateAreaScores(questions, optionIndexByQuestionId) {
  return Object.fromEntries(
    areas.map((area) => {
      const areaQuestions = questions.filter((question) => question.area === area.id);
      return [area.id, calculateAreaScore(areaQuestions, optionIndexByQuestionId)];
    }),
  );
}

/** Returns the rounded mean of the rated areas, or null when no area is rated. */
export function calculateOverallScore(areaScores) {
  const ratedScores = Object.values(areaScores).filter((score) => score !== null);
  if (ratedScores.length === 0) return null;
  return Math.round(sumValues(ratedScores) / ratedScores.length);
}

/** Returns one answer a question; optionIndex is null if it was skipped or its option is gone. */
export function createAnswers(questions, optionIndexByQuestionId) {
  return questions.map((question) => {
    const optionIndex = optionIndexByQuestionId[question.id];
    return {
      questionId: question.id,
      optionIndex: question.options[optionIndex] ? optionIndex : null,
    };
  });
}

export function countAnsweredQuestions(answers) {
  return answers.filter((answer) => answer.optionIndex !== null).length;
}

/** Returns area ids from lowest score to highest, then unrated areas. Ties keep the content order. */
export function rankAreaIds(areaScores = {}) {
  const getSortKey = (areaId) => areaScores[areaId] ?? MAX_SCORE + 1;
  return areas.map((area) => area.id).sort((left, right) => getSortKey(left) - getSortKey(right));
}

/** Returns the draft's current question, clamped in case the questions have since been reduced. */
export function getDraftPosition(questions, draft) {
  const index = Math.min(draft.questionIndex, questions.length - 1);
  return { index, number: index + 1, total: questions.length };
}
