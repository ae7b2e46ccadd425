import adviceEntries from '../../content/messageCheck/advice.json';
import signDescriptions from '../../content/messageCheck/signs.json';
import { findLinkSigns, isOfficialLink } from './links.rules';
import { MODERATE, STRONG } from './tactics/weights';
import { findTactics } from './tactics.rules';
import { hasMixedScripts, normalizeText } from './text/normalizeText';
import { tokenizeText } from './text/tokenizeText';

export const MAX_MESSAGE_LENGTH = 20000;
const MIN_LATIN_LETTER_RATIO = 0.5;

/** Returns 'empty', 'tooLong' or 'unsupportedScript', or null when `text` can be analysed. */
export function getInputError(text) {
  if (text.length > MAX_MESSAGE_LENGTH) return 'tooLong';

  const { normalizedText } = normalizeText(text);
  const letterCount = normalizedText.match(/\p{Letter}/gu)?.length ?? 0;
  if (letterCount === 0 && !/\d/.test(normalizedText)) return 'empty';

  // Links are Latin in every language, so their letters say nothing about the message's script.
  const links = tokenizeText(text).filter((token) => token.link);
  const linkLetterCount = countLatinLetters(links.map((token) => token.text).join(''));
  const latinLetterCount = countLatinLetters(normalizedText) - linkLetterCount;
  const isLatin = latinLetterCount >= (letterCount - linkLetterCount) * MIN_LATIN_LETTER_RATIO;
  return isLatin ? null : 'unsupportedScript';
}

function countLatinLetters(normalizedText) {
  return normalizedText.match(/[a-z]/g)?.length ?? 0;
}

function findDisguisedWords(tokens) {
  return tokens
    .filter(({ text, link }) => !link && hasMixedScripts(text))
    .map(({ rangeStart, rangeEnd }) => ({
      id: 'disguisedWord',
      weight: MODERATE,
      rangeStart,
      rangeEnd,
    }));
}

/** Keeps one range for each sign and one sign for each word, preferring the greater weight. */
function selectDistinctSigns(candidates) {
  const signs = [];
  for (const candidate of [...candidates].sort((first, second) => second.weight - first.weight)) {
    const isDuplicate = signs.some(
      ({ id, rangeStart, rangeEnd }) =>
        id === candidate.id || (rangeStart < candidate.rangeEnd && candidate.rangeStart < rangeEnd),
    );
    if (!isDuplicate) signs.push(candidate);
  }
  return signs.sort((first, second) => first.rangeStart - second.rangeStart);
}

/**
 * Returns `{ riskLevel: 'high' | 'medium' | 'low', signs }`. Each sign is `{ id, rangeStart,
 * rangeEnd, icon, title, explanation }`; ranges are UTF-16 offsets into `text`, end exclusive, in
 * order and without overlap. 'low' has no signs, and does not mean that the message is genuine.
 */
export function analyzeMessage(text) {
  // A link to a firm's own site is a route that the reader can trust, so it is not a call to act.
  const tokens = tokenizeText(text).filter(({ link }) => !link || !isOfficialLink(link));
  const { candidates, hasCallToAct } = findTactics(tokens);
  const signs = selectDistinctSigns([
    ...candidates,
    ...findLinkSigns(tokens),
    ...findDisguisedWords(tokens),
  ]);
  const totalWeight = signs.reduce((total, { weight }) => total + weight, 0);
  if (!hasCallToAct || totalWeight < MODERATE) return { riskLevel: 'low', signs: [] };

  return {
    riskLevel: totalWeight >= STRONG ? 'high' : 'medium',
    signs: signs.map(({ id, rangeStart, rangeEnd }) => ({
      id,
      rangeStart,
      rangeEnd,
      ...signDescriptions[id],
    })),
  };
}

/** Returns the registered domain of each link in `text`, in order and without duplicates. */
export function findLinkDomains(text) {
  return [...new Set(tokenizeText(text).flatMap(({ link }) => (link ? [link.domain] : [])))];
}

/**
 * Returns `{ text, guideId, situation }` for `signs`; `situation` is null when no single help flow
 * fits. The entries are ordered most specific first, and the last serves a message with no signs.
 */
export function selectAdvice(signs, { hasLink }) {
  const advice =
    adviceEntries.find(({ signIds }) => signs.some(({ id }) => signIds.includes(id))) ??
    adviceEntries.at(-1);
  return advice.situation === 'link' && !hasLink ? { ...advice, situation: null } : advice;
}
