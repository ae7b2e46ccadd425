/**
 * Returns the number of edges on the longest path from `startId` to an ending.
 * `getNextIds` must describe an acyclic graph.
 */
export function countRemainingSteps(startId, getNextIds) {
  const stepCounts = getNextIds(startId).map(
    (nextId) => 1 + countRemainingSteps(nextId, getNextIds),
  );
  return Math.max(0, ...stepCounts);
}
