import { allStories, allTopics, contentByAgeGroup, findDuplicates } from '../support/kidsContent';

const THEMES = [
  'bullying',
  'identity',
  'money',
  'privacy',
  'relationships',
  'reputation',
  'truth',
  'wellbeing',
];
const BEST_OPTION_POINTS = 2;

function findBestOptionIndex(options) {
  return options.findIndex((option) => option.points === BEST_OPTION_POINTS);
}

function sortByLabelLength(options) {
  return options.toSorted((first, second) => first.label.length - second.label.length);
}

describe.each(Object.entries(contentByAgeGroup))('%s', (ageGroup, { topics, stories }) => {
  const topicIds = topics.map((topic) => topic.id);
  const optionLists = topics.map((topic) => topic.question.options);

  test('has one topic for each of the 8 themes', () => {
    expect(topicIds.toSorted()).toEqual(THEMES.map((theme) => `${ageGroup}-${theme}`));
  });

  test('has 3 stories', () => {
    expect(stories).toHaveLength(3);
  });

  test('uses at least 4 game mechanics', () => {
    const mechanics = new Set(topics.map((topic) => topic.game.mechanic));

    expect(mechanics.size).toBeGreaterThanOrEqual(4);
  });

  test.each(topics)('the read and game of $id refer to that topic and age group', (topic) => {
    const expectedReference = { ageGroup, topicId: topic.id };

    expect(topic).toMatchObject({ read: expectedReference, game: expectedReference });
  });

  test.each(stories)('$id refers to this age group and one of its topics', (story) => {
    expect(story.ageGroup).toBe(ageGroup);
    expect(topicIds).toContain(story.topicId);
  });

  test('the index of the best challenge option varies', () => {
    const bestOptionIndexes = optionLists.map(findBestOptionIndex);

    expect(new Set(bestOptionIndexes).size).toBeGreaterThan(1);
  });

  test('the length rank of the best challenge option varies', () => {
    const lengthRanks = optionLists.map(sortByLabelLength).map(findBestOptionIndex);

    expect(new Set(lengthRanks).size).toBeGreaterThan(1);
  });
});

test('topic and activity ids are unique across age groups', () => {
  const records = [...allTopics.flatMap((topic) => [topic, topic.read, topic.game]), ...allStories];

  expect(findDuplicates(records.map((record) => record.id))).toEqual([]);
});

test('every topic title has at most 3 words', () => {
  const titles = allTopics.map((topic) => topic.title);

  expect(titles.filter((title) => title.split(' ').length > 3)).toEqual([]);
});

test.each(allTopics)('the challenge options of $id score 0, 1 and 2', ({ question }) => {
  expect(question.options.map((option) => option.points).sort()).toEqual([0, 1, 2]);
});
