import { t } from 'i18next';
import { useState } from 'react';
import { playResultHaptic, playSelectionHaptic } from '@/utils/haptics';
import { addTile, calculateStrength, createEmptySlots, removeTile } from './passphrase.rules';

function getStrengthLabel({ current, isComplete }) {
  if (isComplete) return t('activities:passphrase.strength.full');
  return t(`activities:passphrase.strength.${current > 0 ? 'partial' : 'empty'}`);
}

function createPrompt(game) {
  return {
    icon: 'key',
    tone: 'accent',
    title: t('activities:passphrase.promptTitle', { wordCount: game.wordCount }),
    text: t('activities:passphrase.promptText'),
  };
}

function createResult(strength, weakTile) {
  if (strength.isComplete) {
    return {
      icon: 'lock',
      tone: 'success',
      title: t('activities:passphrase.completeTitle'),
      text: t('activities:passphrase.completeText'),
    };
  }
  if (!weakTile) return null;
  return {
    icon: 'unlock',
    tone: 'warning',
    title: t('activities:passphrase.weakTitle', { word: weakTile.word }),
    text: weakTile.weakness,
  };
}

export function usePassphraseGame(game) {
  const [slots, setSlots] = useState(() => createEmptySlots(game));
  const [lastAddedTile, setLastAddedTile] = useState(null);
  const strength = calculateStrength(slots);
  const strengthLabel = getStrengthLabel(strength);
  const weakTile = [lastAddedTile, ...slots].find((tile) => tile?.weakness);
  const result = createResult(strength, weakTile);
  const prompt = createPrompt(game);

  function selectTile(tile) {
    playResultHaptic(!tile.weakness);
    setSlots(addTile(slots, tile));
    setLastAddedTile(tile);
  }

  function deselectTile(tile) {
    playSelectionHaptic();
    setSlots(removeTile(slots, tile));
    setLastAddedTile(null);
  }

  const announcement = [
    lastAddedTile?.word,
    !weakTile && strengthLabel,
    result?.title,
    result?.text,
    weakTile && t('activities:passphrase.removeHint'),
  ];
  const promptLines = [prompt.title, prompt.text, game.tiles.map((tile) => tile.word)];

  return {
    slots,
    strengthLabel,
    weakTile,
    feedback: result ?? prompt,
    progress: strength,
    narration: slots.some(Boolean) ? announcement : promptLines,
    announcement,
    selectTile,
    deselectTile,
  };
}
