import areas from '@/content/areas.json';

export const MAX_SCORE = 100;

// Ordered by descending minScore. No band uses the danger tone: a low score is not an emergency.
const SCORE_BANDS = [
  { id: 'excellent', minScore: 90, tone: 'success' },
  { id: 'strong', minScore: 70, tone: 'success' },
  { id: 'fair', minScore: 45, tone: 'warning' },
  { id: 'low', minScore: 0, tone: 'primary' },
];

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

export function getScoreBand(score) {
  return SCORE_BANDS.find((band) => score >= band.minScore);
}
