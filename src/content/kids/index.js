import familyVideo from './familyVideo.json';

// require() defers each group's content until a child of that age needs it.
const GROUP_LOADERS = {
  g1: () => ({ ...require('./g1'), ...require('./g1/videos') }),
  g2: () => ({ ...require('./g2'), ...require('./g2/videos') }),
  g3: () => ({ ...require('./g3'), ...require('./g3/videos') }),
  g4: () => ({ ...require('./g4'), ...require('./g4/videos') }),
  g5: () => ({ ...require('./g5'), ...require('./g5/videos') }),
};

export function getGroupContent(ageGroupId) {
  const { topics, stories, videos } = GROUP_LOADERS[ageGroupId]();
  const readsAndGames = topics.flatMap(({ read, game }) => [read, game]);
  return { topics, activities: [...readsAndGames, ...stories, ...videos, familyVideo] };
}
