import {
  calculateStoryProgress,
  createStoryState,
  getCurrentPage,
  openPage,
  openPreviousPage,
  rewindStory,
} from './story.rules';

const story = {
  startPageId: 'start',
  pages: [
    { id: 'start', nextPageId: 'first-choice' },
    { id: 'first-choice', choices: [{ nextPageId: 'short' }, { nextPageId: 'second-choice' }] },
    { id: 'second-choice', choices: [{ nextPageId: 'left' }, { nextPageId: 'right' }] },
    { id: 'short', ending: { title: 'Short' } },
    { id: 'left', ending: { title: 'Left' } },
    { id: 'right', ending: { title: 'Right' } },
  ],
};

function openPages(pageIds, initialState = createStoryState(story)) {
  return pageIds.reduce((state, pageId) => openPage(story, state, pageId), initialState);
}

const leftEndingState = openPages(['first-choice', 'second-choice', 'left']);

describe('openPage', () => {
  it('opens the page that a choice leads to', () => {
    expect(getCurrentPage(story, openPages(['first-choice', 'short'])).id).toBe('short');
  });

  it('records an ending once when it is reached twice', () => {
    const state = openPages(['left'], openPreviousPage(leftEndingState));

    expect(state.foundEndingIds).toEqual(['left']);
  });
});

describe('openPreviousPage', () => {
  it('returns along the path that was taken', () => {
    expect(getCurrentPage(story, openPreviousPage(leftEndingState)).id).toBe('second-choice');
  });

  it('stays on the first page', () => {
    expect(openPreviousPage(createStoryState(story)).pageIds).toEqual(['start']);
  });
});

describe('rewindStory', () => {
  const rightEndingState = openPages(['right'], rewindStory(story, leftEndingState));

  it('returns to the latest choice that leads to a new ending', () => {
    expect(getCurrentPage(story, rewindStory(story, leftEndingState)).id).toBe('second-choice');
  });

  it('skips a choice whose endings are all found', () => {
    expect(getCurrentPage(story, rewindStory(story, rightEndingState)).id).toBe('first-choice');
  });

  it('returns to the first page once every ending is found', () => {
    const state = openPages(['short'], rewindStory(story, rightEndingState));

    expect(rewindStory(story, state).pageIds).toEqual(['start']);
  });
});

describe('calculateStoryProgress', () => {
  it('counts the longest path at the start', () => {
    expect(calculateStoryProgress(story, createStoryState(story))).toEqual({
      current: 1,
      total: 4,
    });
  });

  it('is complete at the ending of a shorter path', () => {
    const state = openPages(['first-choice', 'short']);

    expect(calculateStoryProgress(story, state)).toEqual({ current: 3, total: 3 });
  });
});
