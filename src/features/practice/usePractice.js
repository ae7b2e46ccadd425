import { useState } from 'react';
import { playResultHaptic, playSelectionHaptic } from '@/utils/haptics';
import { getPhraseStatus, getPracticeState, splitIntoPhrases } from './practice.rules';
import { createFeedbackMessages } from './practiceFeedback';

/** Runs one practice `item` for PracticeScreen. An item with another id starts afresh. */
export function usePractice(item) {
  const [history, setHistory] = useState({ itemId: item.id, responses: [] });
  const responses = history.itemId === item.id ? history.responses : [];
  const state = getPracticeState(item, responses);
  const feedbackMessages = createFeedbackMessages(item, state, responses.at(-1));
  const feedbackText = feedbackMessages.map(({ title, text }) => `${title}. ${text}`).join('\n');

  function addResponse(response, isCorrect) {
    if (isCorrect) playResultHaptic(true);
    else playSelectionHaptic();
    setHistory({ itemId: item.id, responses: [...responses, response] });
  }

  return {
    item,
    lines: splitIntoPhrases(item).map((phrases) =>
      phrases.map((phrase) => ({ ...phrase, status: getPhraseStatus(phrase, state) })),
    ),
    foundCount: state.foundSignIds.size,
    responseCount: responses.length,
    isCountVisible: state.isCountVisible,
    isComplete: state.isComplete,
    feedbackMessages,
    feedbackText,
    speechText: feedbackText || `${item.context}\n${item.content}`,
    selectPhrase: (phrase) => addResponse({ type: 'phrase', phrase }, phrase.signIds.length > 0),
    markGenuine: () => addResponse({ type: 'genuine' }, state.isGenuine),
    revealSigns: () => addResponse({ type: 'reveal' }, false),
  };
}
