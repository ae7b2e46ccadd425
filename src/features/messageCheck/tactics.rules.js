import { COMBINATIONS } from './tactics/combinations';
import {
  CONDITIONAL_NEGATIONS,
  INSTRUCTIONS,
  NEGATIONS,
  ROUTINE_PHRASES,
  WARNING_OPENINGS,
} from './tactics/instructions';
import { OFFERS } from './tactics/offers';
import { PRESSURE } from './tactics/pressure';
import { REQUESTS } from './tactics/requests';
import { THREATS } from './tactics/threats';
import { compilePatterns, findMatches } from './text/matchPatterns';
import { LINK, SENTENCE_END } from './text/tokenizeText';

// Limits a warning in text that has no full stops.
const MAX_WARNING_TOKEN_COUNT = 25;

const TACTICS = [...REQUESTS, ...THREATS, ...OFFERS, ...PRESSURE, ...COMBINATIONS].map(
  (tactic) => ({
    ...tactic,
    isRequest: REQUESTS.some(({ id }) => id === tactic.id),
    patterns: compilePatterns(tactic.patterns),
    contexts: [tactic.context ?? []].flat().map((wordList) => compilePatterns([[wordList]])),
  }),
);
const INSTRUCTION_PATTERNS = compilePatterns(INSTRUCTIONS);
const ROUTINE_PATTERNS = compilePatterns(ROUTINE_PHRASES);
const NEGATION_PATTERNS = compilePatterns(NEGATIONS);
const CONDITIONAL_PATTERNS = compilePatterns(CONDITIONAL_NEGATIONS);
const WARNING_PATTERNS = compilePatterns(WARNING_OPENINGS);

function extendToSentenceEnd({ startIndex }, tokens) {
  const warningTokens = tokens.slice(startIndex, startIndex + MAX_WARNING_TOKEN_COUNT);
  const endOffset = warningTokens.findIndex(({ key }) => key === SENTENCE_END || key === LINK);
  return {
    startIndex,
    endIndex: startIndex + (endOffset === -1 ? warningTokens.length : endOffset),
  };
}

/** Returns the token indexes at which a match does not count. */
function findIgnoredIndexes(tokens) {
  const indexes = new Set(findMatches(NEGATION_PATTERNS, tokens).map(({ endIndex }) => endIndex));
  findMatches(CONDITIONAL_PATTERNS, tokens).forEach(({ endIndex }) => indexes.delete(endIndex));

  const warnings = findMatches(WARNING_PATTERNS, tokens).map((match) =>
    extendToSentenceEnd(match, tokens),
  );
  for (const { startIndex, endIndex } of [...warnings, ...findMatches(ROUTINE_PATTERNS, tokens)]) {
    for (let index = startIndex; index < endIndex; index += 1) indexes.add(index);
  }
  return indexes;
}

/**
 * Returns every tactic match as a candidate sign `{ id, weight, rangeStart, rangeEnd }`, in table
 * order, and whether the text asks the reader to do anything.
 */
export function findTactics(tokens) {
  const ignoredIndexes = findIgnoredIndexes(tokens);
  const findCountedMatches = (patterns) =>
    findMatches(patterns, tokens).filter(({ startIndex }) => !ignoredIndexes.has(startIndex));

  const applicableTactics = TACTICS.filter(({ contexts }) =>
    contexts.every((context) => findCountedMatches(context).length > 0),
  );
  const candidates = applicableTactics.flatMap(({ id, weight, isRequest, patterns }) =>
    findCountedMatches(patterns).map(({ startIndex, endIndex }) => ({
      id,
      weight,
      isRequest,
      rangeStart: tokens[startIndex].rangeStart,
      rangeEnd: tokens[endIndex - 1].rangeEnd,
    })),
  );
  const hasCallToAct =
    candidates.some(({ isRequest }) => isRequest) ||
    findCountedMatches(INSTRUCTION_PATTERNS).length > 0;

  return { candidates, hasCallToAct };
}
