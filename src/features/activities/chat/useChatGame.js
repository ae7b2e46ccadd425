import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { playSelectionHaptic } from '@/utils/haptics';
import { describeChoices, describeLabelledText } from '../narration';
import { buildTurns, calculateChatProgress, getCurrentNode } from './chat.rules';

const ENTRY_DELAY_MS = 900;

export function useChatGame(game) {
  const isMotionReduced = useReducedMotion();
  const [selectedChoices, setSelectedChoices] = useState([]);
  // The number of entries of the latest turn that have arrived.
  const [revealedCount, setRevealedCount] = useState(0);

  const node = getCurrentNode(game, selectedChoices);
  const turns = buildTurns(game, selectedChoices);
  const visibleCount = isMotionReduced ? Infinity : revealedCount;
  const pendingEntry = turns.at(-1)[visibleCount];
  const isTurnComplete = pendingEntry === undefined;

  useEffect(() => {
    if (isTurnComplete) return undefined;
    const timer = setTimeout(() => setRevealedCount(revealedCount + 1), ENTRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isTurnComplete, revealedCount]);

  function selectChoice(choiceIndex) {
    playSelectionHaptic();
    setSelectedChoices([...selectedChoices, node.choices[choiceIndex]]);
    setRevealedCount(1);
  }

  function undoChoice() {
    playSelectionHaptic();
    setSelectedChoices(selectedChoices.slice(0, -1));
    setRevealedCount(Infinity);
  }

  const turnLines = [
    node.messages.length > 0 && describeLabelledText(game.contact.name, node.messages.join('\n')),
    node.note,
    node.ending?.title,
    node.ending?.text,
  ];

  return {
    turns: [...turns.slice(0, -1), turns.at(-1).slice(0, visibleCount)],
    isTyping: pendingEntry?.kind === 'incoming',
    choices: isTurnComplete ? node.choices : undefined,
    ending: isTurnComplete ? node.ending : undefined,
    canUndo: selectedChoices.length > 0,
    progress: calculateChatProgress(game, selectedChoices),
    narration: [turnLines, describeChoices(node.choices)],
    announcement: isTurnComplete ? turnLines : [],
    selectChoice,
    undoChoice,
  };
}
