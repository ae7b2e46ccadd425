// A passphrase's state is `slots`: one tile or null for each word.

export function createEmptySlots(game) {
  return Array(game.wordCount).fill(null);
}

/**
 * Puts `tile` in the first empty slot, or else in place of the first weak tile.
 * Returns `slots` unchanged when `tile` is already used or every slot holds a strong tile.
 */
export function addTile(slots, tile) {
  if (slots.includes(tile)) return slots;
  const targetIndex = slots.includes(null)
    ? slots.indexOf(null)
    : slots.findIndex((slot) => slot.weakness);
  return slots.map((slot, slotIndex) => (slotIndex === targetIndex ? tile : slot));
}

export function removeTile(slots, tile) {
  return slots.map((slot) => (slot === tile ? null : slot));
}

/** Only tiles without a weakness add strength. */
export function calculateStrength(slots) {
  const current = slots.filter((slot) => slot && !slot.weakness).length;
  return { current, total: slots.length, isComplete: current === slots.length };
}
