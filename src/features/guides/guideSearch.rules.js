import { getScamType } from '@/content/scamTypes';

// These words describe every guide, so they must not narrow a search.
const STOP_WORDS = new Set(['a', 'an', 'and', 'the', 'my', 'scam', 'scams', 'fraud', 'guide']);
const PLURAL_SUFFIX_PATTERN = /(\w{3})s$/;

function splitIntoWords(text) {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** Matches `term` from the start of a word and across spaces, so "qrcodes" finds "qr code". */
function createTermPattern(term) {
  return new RegExp(`\\b${[...term.replace(PLURAL_SUFFIX_PATTERN, '$1')].join(' ?')}`);
}

function createMatcher(terms) {
  const termPatterns = terms.map(createTermPattern);
  const joinedPattern = createTermPattern(terms.join(''));
  return (fields) => {
    const text = splitIntoWords(fields.join(' ')).join(' ');
    return joinedPattern.test(text) || termPatterns.every((pattern) => pattern.test(text));
  };
}

function listSubjectFields(guide) {
  return [guide.title, getScamType(guide.scamType).name, ...guide.keywords];
}

function listAllFields(guide) {
  return [
    ...listSubjectFields(guide),
    guide.summary,
    ...guide.chapters.map((chapter) => chapter.body),
  ];
}

/**
 * Returns the guides whose title, type or keywords match `query`, or else those that mention it.
 * Case, accents, punctuation, spacing and plurals are ignored.
 */
export function searchGuides(guides, query) {
  if (query.trim() === '') return guides;
  const words = splitIntoWords(query);
  if (words.length === 0) return [];
  const terms = words.filter((word) => !STOP_WORDS.has(word));
  if (terms.length === 0) return guides;

  const isMatch = createMatcher(terms);
  const subjectMatches = guides.filter((guide) => isMatch(listSubjectFields(guide)));
  return subjectMatches.length > 0
    ? subjectMatches
    : guides.filter((guide) => isMatch(listAllFields(guide)));
}
