import brands from '../../content/messageCheck/brands.json';
import domains from '../../content/messageCheck/domains.json';
import { MODERATE, STRONG, WEAK } from './tactics/weights';
import { compilePatterns, findMatches } from './text/matchPatterns';
import { convertToAscii, hasMixedScripts } from './text/normalizeText';

// A shorter keyword occurs by chance inside other words: "ups" in "groups", "apple" in "pineapple".
const MIN_SUBSTRING_KEYWORD_LENGTH = 6;
const CHANCE_MATCH_PATTERN = /amazonia|revolution|lloydspharmacy/g;
// A sender names itself at the start. A brand named later is usually only being discussed.
const SENDER_TOKEN_COUNT = 3;
const LOOKALIKE_REPLACEMENTS = { 0: 'o', 1: 'l', 3: 'e', 5: 's', i: 'l', rn: 'm', vv: 'w' };
const LOOKALIKE_PATTERN = new RegExp(Object.keys(LOOKALIKE_REPLACEMENTS).join('|'), 'g');
const PUNYCODE_PREFIX = 'xn--';

const BRAND_KEYWORDS = brands.flatMap((brand) => brand.keywords);
const BRAND_PATTERN = compileKeywords(BRAND_KEYWORDS);
const LOOKALIKE_BRAND_PATTERN = compileKeywords(BRAND_KEYWORDS.map(replaceLookalikes));
const SENDER_PATTERNS = compilePatterns([[BRAND_KEYWORDS.join(',')]]);

const BRAND_DOMAINS = brands.flatMap((brand) => brand.domains);
const hasKnownOwner = createDomainMatcher([...domains.restricted, ...BRAND_DOMAINS]);
const isUserContent = createDomainMatcher([...domains.userContent, ...domains.chatApps]);

// Ordered by specificity: a link gets the first sign that applies to it.
const LINK_CHECKS = [
  { id: 'decoyLink', weight: STRONG, isMatch: (link) => link.hasUserInfo },
  { id: 'ipAddressLink', weight: STRONG, isMatch: (link) => link.isIpAddress },
  { id: 'brandLink', weight: STRONG, isMatch: hasBorrowedBrand },
  { id: 'lookalikeLink', weight: STRONG, isMatch: hasLookalikeName },
  { id: 'shortenedLink', weight: MODERATE, isMatch: createDomainMatcher(domains.shorteners) },
  {
    id: 'unusualSuffixLink',
    weight: MODERATE,
    isMatch: createDomainMatcher(domains.abusedSuffixes),
  },
  { id: 'chatAppInvitation', weight: WEAK, isMatch: createDomainMatcher(domains.chatApps) },
];
// Weak, because genuine firms also link to survey, tracking and payment providers.
const SENDER_CHECK = { id: 'unrelatedLink', weight: WEAK, isMatch: (link) => !hasKnownOwner(link) };

function compileKeywords(keywords) {
  const sources = keywords.map((keyword) => {
    if (keyword.includes(' ')) return `\\b${keyword.replaceAll(' ', '[.-]?')}`;
    return keyword.length < MIN_SUBSTRING_KEYWORD_LENGTH ? `\\b${keyword}(?![a-z])` : keyword;
  });
  return new RegExp(sources.join('|'));
}

function createDomainMatcher(parentDomains) {
  const pattern = new RegExp(`(?:^|\\.)(?:${parentDomains.join('|').replaceAll('.', '\\.')})$`);
  return (link) => pattern.test(link.hostname);
}

function replaceLookalikes(text) {
  return convertToAscii(text).replace(LOOKALIKE_PATTERN, (match) => LOOKALIKE_REPLACEMENTS[match]);
}

function removeChanceMatches(hostname) {
  return hostname.replace(CHANCE_MATCH_PATTERN, '');
}

function hasBorrowedBrand(link) {
  return !hasKnownOwner(link) && BRAND_PATTERN.test(removeChanceMatches(link.hostname));
}

function hasLookalikeName(link) {
  if (hasKnownOwner(link)) return false;
  return (
    link.hostname.includes(PUNYCODE_PREFIX) ||
    hasMixedScripts(link.hostname) ||
    LOOKALIKE_BRAND_PATTERN.test(replaceLookalikes(removeChanceMatches(link.hostname)))
  );
}

/** True when a listed brand or a government controls the page that `link` opens. */
export function isOfficialLink(link) {
  return hasKnownOwner(link) && !isUserContent(link) && !link.hasUserInfo && !link.hasRedirect;
}

/** Returns candidate signs `{ id, weight, rangeStart, rangeEnd }`, at most one for each link. */
export function findLinkSigns(tokens) {
  const hasBrandSender =
    findMatches(SENDER_PATTERNS, tokens.slice(0, SENDER_TOKEN_COUNT)).length > 0;
  const checks = hasBrandSender ? [...LINK_CHECKS, SENDER_CHECK] : LINK_CHECKS;

  return tokens.flatMap(({ link, rangeStart, rangeEnd }) => {
    const check = link && checks.find(({ isMatch }) => isMatch(link));
    return check ? [{ id: check.id, weight: check.weight, rangeStart, rangeEnd }] : [];
  });
}
