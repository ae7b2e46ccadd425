import { countRemainingSteps } from '../branches.rules';

function getPage(story, pageId) {
  return story.pages.find((page) => page.id === pageId);
}

function getNextPageIds(story, pageId) {
  const { nextPageId, choices = [] } = getPage(story, pageId);
  return nextPageId ? [nextPageId] : choices.map((choice) => choice.nextPageId);
}

function canReachNewEnding(story, pageId, foundEndingIds) {
  if (getPage(story, pageId).ending) return !foundEndingIds.includes(pageId);
  return getNextPageIds(story, pageId).some((nextPageId) =>
    canReachNewEnding(story, nextPageId, foundEndingIds),
  );
}

/** `pageIds` is the path from the first page to the current one. */
export function createStoryState(story) {
  return { pageIds: [story.startPageId], foundEndingIds: [] };
}

export function getCurrentPage(story, state) {
  return getPage(story, state.pageIds.at(-1));
}

export function openPage(story, state, pageId) {
  const isNewEnding = getPage(story, pageId).ending && !state.foundEndingIds.includes(pageId);
  return {
    pageIds: [...state.pageIds, pageId],
    foundEndingIds: isNewEnding ? [...state.foundEndingIds, pageId] : state.foundEndingIds,
  };
}

export function openPreviousPage(state) {
  return { ...state, pageIds: state.pageIds.slice(0, Math.max(1, state.pageIds.length - 1)) };
}

/** Returns to the latest page that leads to an ending not yet found, or else to the first page. */
export function rewindStory(story, state) {
  const pageIndex = state.pageIds.findLastIndex((pageId) =>
    canReachNewEnding(story, pageId, state.foundEndingIds),
  );
  return { ...state, pageIds: state.pageIds.slice(0, Math.max(0, pageIndex) + 1) };
}

/** `total` assumes the longest remaining path, so a choice never moves progress backwards. */
export function calculateStoryProgress(story, state) {
  const current = state.pageIds.length;
  const remainingCount = countRemainingSteps(state.pageIds.at(-1), (pageId) =>
    getNextPageIds(story, pageId),
  );
  return { current, total: current + remainingCount };
}

export function countEndings(story) {
  return story.pages.filter((page) => page.ending).length;
}
