import * as g1 from '@/content/kids/g1';
import * as g2 from '@/content/kids/g2';
import * as g3 from '@/content/kids/g3';
import * as g4 from '@/content/kids/g4';
import * as g5 from '@/content/kids/g5';

export const contentByAgeGroup = { g1, g2, g3, g4, g5 };

export const allTopics = Object.values(contentByAgeGroup).flatMap((content) => content.topics);

export const allStories = Object.values(contentByAgeGroup).flatMap((content) => content.stories);

export function selectGames(mechanic) {
  return allTopics.map((topic) => topic.game).filter((game) => game.mechanic === mechanic);
}

export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
