const WORD_PATTERN = /\S+/g;
const NON_BLANK_LINE_PATTERN = /\S.*/g;
const PHRASE_END_PATTERN = /[.,!?:;]$/;

function findWords(line, signs) {
  return Array.from(line[0].matchAll(WORD_PATTERN), ({ 0: text, index }) => {
    const offset = line.index + index;
    const signIds = signs
      .filter((sign) => sign.rangeStart < offset + text.length && sign.rangeEnd > offset)
      .map((sign) => sign.id);
    return { offset, text, signIds };
  });
}

function joinIntoPhrases(words) {
  const phrases = [];
  for (const word of words) {
    const phrase = phrases.at(-1);
    const continuesPhrase =
      phrase &&
      !PHRASE_END_PATTERN.test(phrase.text) &&
      phrase.signIds.join() === word.signIds.join();
    if (continuesPhrase) phrase.text += ` ${word.text}`;
    else phrases.push({ ...word });
  }
  return phrases;
}

/**
 * Returns one array of `{ offset, text, signIds }` phrases for each non-blank line of a practice
 * item. A phrase ends after punctuation, and wherever a sign starts or ends.
 */
export function splitIntoPhrases({ content, signs }) {
  return Array.from(content.matchAll(NON_BLANK_LINE_PATTERN), (line) =>
    joinIntoPhrases(findWords(line, signs)),
  );
}

/**
 * Derives the state of `item` from the user's `responses`, oldest first. A response is
 * `{ type: 'phrase', phrase }`, `{ type: 'genuine' }` or `{ type: 'reveal' }`.
 */
export function getPracticeState({ signs }, responses) {
  const selectedPhrases = responses.flatMap((response) => response.phrase ?? []);
  const foundSignIds = new Set(selectedPhrases.flatMap((phrase) => phrase.signIds));
  const remainingSigns = signs.filter((sign) => !foundSignIds.has(sign.id));
  const isGenuine = signs.length === 0;
  const isMarkedGenuine = responses.some((response) => response.type === 'genuine');
  const isRevealed = responses.some((response) => response.type === 'reveal');
  const isSolved = isGenuine ? isMarkedGenuine : remainingSigns.length === 0;

  return {
    foundSignIds,
    selectedOffsets: new Set(selectedPhrases.map((phrase) => phrase.offset)),
    revealedSigns: isRevealed ? remainingSigns : [],
    isGenuine,
    isSolved,
    isComplete: isSolved || isRevealed,
    // Shown any earlier, the count would tell the user whether the item is genuine.
    isCountVisible: !isGenuine && (foundSignIds.size > 0 || isMarkedGenuine),
  };
}

/** Returns 'sign' or 'harmless' once the user knows what `phrase` is, and 'unknown' before. */
export function getPhraseStatus(phrase, { foundSignIds, selectedOffsets, isComplete }) {
  if (phrase.signIds.some((signId) => isComplete || foundSignIds.has(signId))) return 'sign';
  return selectedOffsets.has(phrase.offset) ? 'harmless' : 'unknown';
}
