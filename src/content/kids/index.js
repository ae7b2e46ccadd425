const GROUP_LOADERS = {
  g1: () => require('./g1'),
  g2: () => require('./g2'),
  g5: () => require('./g5'),
};

export function getGroupContent(ageGroupId) {
  const { topics, stories } = GROUP_LOADERS[ageGroupId]();
  return { topics, activities: [...topics.flatMap(({ read, game }) => [read, game]), ...stories] };
}
