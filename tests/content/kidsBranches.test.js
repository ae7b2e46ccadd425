import { allStories, findDuplicates, selectGames } from '../support/kidsContent';

const MIN_STORY_PAGE_COUNT = 6;
const MIN_STORY_CHOICE_COUNT = 2;

function buildStoryGraph(story) {
  const nodes = story.pages.map(({ id, ending, nextPageId, choices = [] }) => ({
    id,
    ending,
    nextIds: nextPageId ? [nextPageId] : choices.map((choice) => choice.nextPageId),
  }));
  return { id: story.id, startId: story.startPageId, nodes };
}

function buildChatGraph(game) {
  const nodes = game.nodes.map(({ id, ending, choices = [] }) => ({
    id,
    ending,
    nextIds: choices.map((choice) => choice.nextNodeId),
  }));
  return { id: game.id, startId: game.startNodeId, nodes };
}

/**
 * Returns every path from `nodeId` as an array of nodes. A path stops at a node without `nextIds`,
 * before an undefined id, or at the second visit to a node, so a malformed graph still terminates.
 */
function listPaths(graph, nodeId = graph.startId, visitedNodes = []) {
  const node = graph.nodes.find((candidate) => candidate.id === nodeId);
  if (!node) return [visitedNodes];
  const path = [...visitedNodes, node];
  if (node.nextIds.length === 0 || visitedNodes.includes(node)) return [path];
  return node.nextIds.flatMap((nextId) => listPaths(graph, nextId, path));
}

function listEndings(graph) {
  return graph.nodes.flatMap((node) => node.ending ?? []);
}

function countChoices(path) {
  return path.filter((node) => new Set(node.nextIds).size > 1).length;
}

const storyGraphs = allStories.map(buildStoryGraph);
const chatGraphs = selectGames('chat').map(buildChatGraph);

describe.each([...storyGraphs, ...chatGraphs])('graph of $id', (graph) => {
  const paths = listPaths(graph);

  test('node ids are unique', () => {
    expect(findDuplicates(graph.nodes.map((node) => node.id))).toEqual([]);
  });

  test('every branch reaches an ending', () => {
    expect(paths.filter((path) => !path.at(-1)?.ending)).toEqual([]);
  });

  test('every node is reachable', () => {
    const reachableNodes = new Set(paths.flat());

    expect(graph.nodes.filter((node) => !reachableNodes.has(node))).toEqual([]);
  });

  test('has no cycle', () => {
    expect(paths.flatMap(findDuplicates)).toEqual([]);
  });
});

describe.each(storyGraphs)('story $id', (graph) => {
  const paths = listPaths(graph);

  test(`every path has at least ${MIN_STORY_PAGE_COUNT} pages`, () => {
    expect(paths.filter((path) => path.length < MIN_STORY_PAGE_COUNT)).toEqual([]);
  });

  test(`every path has at least ${MIN_STORY_CHOICE_COUNT} choices between different pages`, () => {
    expect(paths.filter((path) => countChoices(path) < MIN_STORY_CHOICE_COUNT)).toEqual([]);
  });

  test('has more than one distinct ending', () => {
    expect(new Set(listEndings(graph).map((ending) => ending.title)).size).toBeGreaterThan(1);
  });
});

test.each(chatGraphs)('chat $id has both a safe and a risky ending', (graph) => {
  const outcomes = new Set(listEndings(graph).map((ending) => ending.outcome));

  expect(outcomes).toEqual(new Set(['safe', 'risky']));
});
