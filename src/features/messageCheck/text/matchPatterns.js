import { getWordKey, LINK, SENTENCE_END } from './tokenizeText';

/** Pattern steps that skip up to `maxTokenCount` tokens, but never a link or a sentence end. */
export const SHORT_GAP = { maxTokenCount: 3 };
export const LONG_GAP = { maxTokenCount: 8 };

function compileWordList(wordList) {
  const phrasesByFirstKey = new Map();
  for (const phrase of wordList.split(',')) {
    const keys = phrase.trim().split(/\s+/).map(getWordKey);
    const phrases = [...(phrasesByFirstKey.get(keys[0]) ?? []), keys];
    phrases.sort((first, second) => second.length - first.length);
    phrasesByFirstKey.set(keys[0], phrases);
  }
  return { phrasesByFirstKey };
}

/**
 * Prepares patterns for `findMatches`. A pattern is an array of steps. A step is a gap, or a word
 * list: a string of comma-separated phrases, one of which must come next.
 */
export function compilePatterns(patterns) {
  const stepLists = patterns.map((steps) =>
    steps.map((step) => (typeof step === 'string' ? compileWordList(step) : step)),
  );
  const firstKeys = new Set(stepLists.flatMap(([step]) => [...step.phrasesByFirstKey.keys()]));
  return { stepLists, firstKeys };
}

function getIndexesAfterStep(step, tokens, startIndex) {
  if (step.phrasesByFirstKey) {
    return (step.phrasesByFirstKey.get(tokens[startIndex]?.key) ?? [])
      .filter((keys) => keys.every((key, offset) => tokens[startIndex + offset]?.key === key))
      .map((keys) => startIndex + keys.length);
  }

  const indexes = [startIndex];
  for (const token of tokens.slice(startIndex, startIndex + step.maxTokenCount)) {
    if (token.key === SENTENCE_END || token.key === LINK) break;
    indexes.push(startIndex + indexes.length);
  }
  return indexes;
}

function findEndIndex(steps, stepIndex, tokens, tokenIndex) {
  if (stepIndex === steps.length) return tokenIndex;

  for (const nextIndex of getIndexesAfterStep(steps[stepIndex], tokens, tokenIndex)) {
    const endIndex = findEndIndex(steps, stepIndex + 1, tokens, nextIndex);
    if (endIndex !== null) return endIndex;
  }
  return null;
}

/**
 * Returns every match as token indexes `{ startIndex, endIndex }`, end exclusive, ordered by
 * pattern and then by position. Gaps are bounded, so the time is linear in the number of tokens.
 */
export function findMatches({ stepLists, firstKeys }, tokens) {
  const startIndexes = [];
  tokens.forEach(({ key }, index) => {
    if (firstKeys.has(key)) startIndexes.push(index);
  });

  const matches = [];
  for (const steps of stepLists) {
    for (const startIndex of startIndexes) {
      if (!steps[0].phrasesByFirstKey.has(tokens[startIndex].key)) continue;
      const endIndex = findEndIndex(steps, 0, tokens, startIndex);
      if (endIndex !== null) matches.push({ startIndex, endIndex });
    }
  }
  return matches;
}
