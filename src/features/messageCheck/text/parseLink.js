import { parse } from 'tldts';

// Many top-level domains are also words, and people omit the space after a full stop ("home.so
// tired"). A name with no other feature of an address is a link only under one of these.
const UNAMBIGUOUS_SUFFIXES = new Set(
  `com net org gov edu info biz io co app xyz top site online shop icu vip cc ly ru cn uk ie ca au
  nz sg za eu cfd sbs cyou example`.split(/\s+/),
);
const PREFIX_PATTERN = /^(?:https?:\/\/|www\.)/;
const PATH_OR_HYPHEN_PATTERN = /[/-]/;
const REDIRECT_PATTERN = /.https?(?::|%3a)|\/amp\/|\/url\?/;
// tldts also reads "5.30" as an IP address, as a browser would.
const DOTTED_QUAD_PATTERN = /^\d{1,3}(?:\.\d{1,3}){3}/;

/**
 * Returns `{ hostname, domain, isIpAddress, hasUserInfo, hasRedirect }`, or null when `candidate`
 * is not a web address. `domain` is the registered name, which says who controls the page.
 */
export function parseLink(candidate) {
  const { hostname, domain, publicSuffix, isIp, isIcann, isPrivate } = parse(candidate, {
    allowPrivateDomains: true,
    validateHostname: false,
  });
  const hasAddressShape = PATH_OR_HYPHEN_PATTERN.test(candidate) || publicSuffix?.includes('.');
  const isLink =
    (isIp && DOTTED_QUAD_PATTERN.test(candidate)) ||
    PREFIX_PATTERN.test(candidate) ||
    UNAMBIGUOUS_SUFFIXES.has(publicSuffix) ||
    ((isIcann || isPrivate) && hasAddressShape);
  if (!isLink) return null;

  return {
    hostname,
    domain: domain ?? hostname,
    isIpAddress: isIp,
    hasUserInfo: /^https?:\/\/[^/?#]*@/.test(candidate),
    hasRedirect: REDIRECT_PATTERN.test(candidate),
  };
}
