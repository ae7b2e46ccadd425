import { useState } from 'react';
import { playSelectionHaptic } from '@/utils/haptics';
import { describeChoices, describeLabelledText } from '../narration';
import {
  calculateStoryProgress,
  countEndings,
  createStoryState,
  getCurrentPage,
  openPage,
  openPreviousPage,
  rewindStory,
} from './story.rules';

export function useStory(story) {
  const [state, setState] = useState(() => createStoryState(story));
  const page = getCurrentPage(story, state);

  function updateState(nextState) {
    playSelectionHaptic();
    setState(nextState);
  }

  return {
    page,
    progress: calculateStoryProgress(story, state),
    narration: [
      page.text,
      page.messages?.map(({ sender, text }) => describeLabelledText(sender, text)),
      describeChoices(page.choices),
      page.ending?.title,
    ],
    foundEndingCount: state.foundEndingIds.length,
    endingCount: countEndings(story),
    selectChoice: (index) => updateState(openPage(story, state, page.choices[index].nextPageId)),
    showNextPage: () => updateState(openPage(story, state, page.nextPageId)),
    showPreviousPage: () => updateState(openPreviousPage(state)),
    tryAnotherPath: () => updateState(rewindStory(story, state)),
  };
}
