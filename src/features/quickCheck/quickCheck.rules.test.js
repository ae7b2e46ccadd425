import { assert, integer, option, property, record } from 'fast-check';
import bundledQuestions from '@/content/checkQuestions.json';
import {
  calculateAreaScores,
  calculateOverallScore,
  countAnsweredQuestions,
  createAnswers,
  getDraftPosition,
  rankAreaIds,
} from './quickCheck.rules';

// Each option's points equal its index.
const options = [0, 1, 2, 3].map((points) => ({ points }));
const questions = ['first', 'second', 'third'].map((id) => ({ id, area: 'passwords', options }));

describe('calculateAreaScores', () => {
  test('scores points as a rounded percentage of the maximum', () => {
    expect(calculateAreaScores(questions, { first: 3, second: 2, third: 0 }).passwords).toBe(56);
  });

  test('leaves skipped questions out of the maximum', () => {
    expect(calculateAreaScores(questions, { first: 2, second: null }).passwords).toBe(67);
  });

  test('rates an area whose answers earn no points as 0', () => {
    expect(calculateAreaScores(questions, { first: 0 }).passwords).toBe(0);
  });

  test('leaves an area unrated when all its questions are skipped', () => {
    expect(calculateAreaScores(questions, { first: null }).passwords).toBeNull();
  });

  test('ignores answers to removed questions and options', () => {
    expect(calculateAreaScores(questions, { first: 3, second: 9, removed: 0 }).passwords).toBe(100);
  });
});

describe('calculateOverallScore', () => {
  test('averages only the rated areas', () => {
    expect(calculateOverallScore({ passwords: 0, scams: 100, privacy: null })).toBe(50);
  });

  test('rounds a half up', () => {
    expect(calculateOverallScore({ passwords: 50, scams: 75 })).toBe(63);
  });

  test('is null when no area is rated', () => {
    expect(calculateOverallScore({ passwords: null, scams: null })).toBeNull();
  });
});

describe('answers', () => {
  test('a skipped question or removed option is stored as null', () => {
    expect(createAnswers(questions, { first: 0, third: 9 })).toEqual([
      { questionId: 'first', optionIndex: 0 },
      { questionId: 'second', optionIndex: null },
      { questionId: 'third', optionIndex: null },
    ]);
  });

  test('option index 0 counts as answered', () => {
    expect(countAnsweredQuestions([{ optionIndex: 0 }, { optionIndex: null }])).toBe(1);
  });
});

describe('rankAreaIds', () => {
  test('breaks ties in the order passwords, scams, devices, backups, privacy', () => {
    const areaScores = { privacy: 50, backups: 50, devices: 50, scams: 50, passwords: 50 };

    expect(rankAreaIds(areaScores)).toEqual([
      'passwords',
      'scams',
      'devices',
      'backups',
      'privacy',
    ]);
  });

  test('ranks an unrated area after a perfect one', () => {
    const areaScores = { passwords: null, scams: 100, devices: 40, backups: 0, privacy: 75 };

    expect(rankAreaIds(areaScores)).toEqual([
      'backups',
      'devices',
      'privacy',
      'scams',
      'passwords',
    ]);
  });
});

test('a draft beyond the last question is positioned on the last question', () => {
  expect(getDraftPosition(questions, { questionIndex: 7 })).toEqual({
    index: 2,
    number: 3,
    total: 3,
  });
});

describe('for any answers to the bundled questions', () => {
  const runOptions = { seed: 20270108, numRuns: 1000 };
  // freq: 2 skips half the questions, so that unrated areas are common.
  const optionIndexArbitrary = option(integer({ min: 0, max: 3 }), { freq: 2 });
  const answersArbitrary = record(
    Object.fromEntries(bundledQuestions.map((question) => [question.id, optionIndexArbitrary])),
  );

  test('every score is null or an integer from 0 to 100', () => {
    const isValidScore = (score) =>
      score === null || (Number.isInteger(score) && score >= 0 && score <= 100);

    assert(
      property(answersArbitrary, (optionIndexByQuestionId) => {
        const areaScores = calculateAreaScores(bundledQuestions, optionIndexByQuestionId);
        const scores = [...Object.values(areaScores), calculateOverallScore(areaScores)];

        expect(scores.filter((score) => !isValidScore(score))).toEqual([]);
      }),
      runOptions,
    );
  });

  test('an area is rated exactly when one of its questions is answered', () => {
    assert(
      property(answersArbitrary, (optionIndexByQuestionId) => {
        const areaScores = calculateAreaScores(bundledQuestions, optionIndexByQuestionId);
        const ratedAreaIds = Object.keys(areaScores).filter((id) => areaScores[id] !== null);
        const answeredAreaIds = bundledQuestions
          .filter((question) => optionIndexByQuestionId[question.id] !== null)
          .map((question) => question.area);

        expect(new Set(ratedAreaIds)).toEqual(new Set(answeredAreaIds));
      }),
      runOptions,
    );
  });
});
