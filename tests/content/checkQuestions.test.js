import areas from '@/content/areas.json';
import questions from '@/content/checkQuestions.json';

test('there are 20 questions with distinct ids', () => {
  expect(new Set(questions.map((question) => question.id)).size).toBe(20);
});

test.each(areas)('area $id has 4 questions', (area) => {
  expect(questions.filter((question) => question.area === area.id)).toHaveLength(4);
});

test.each(questions)('question $id has one option for each of 0 to 3 points', (question) => {
  expect(question.options.map((option) => option.points).sort()).toEqual([0, 1, 2, 3]);
});

test.each([0, 1, 2, 3])('option index %i is the best answer to at least 4 questions', (index) => {
  const matchingQuestions = questions.filter((question) => question.options[index].points === 3);

  expect(matchingQuestions.length).toBeGreaterThanOrEqual(4);
});
