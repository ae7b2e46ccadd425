import brands from '@/content/messageCheck/brands.json';
import { findLinkSigns, isOfficialLink } from './links.rules';
import { tokenizeText } from './text/tokenizeText';

function findSignIds(text) {
  return findLinkSigns(tokenizeText(text)).map(({ id }) => id);
}

describe('findLinkSigns', () => {
  test.each([
    ['decoyLink', 'https://paypal.com@login.example/a'],
    ['ipAddressLink', 'http://203.0.113.9/login'],
    ['ipAddressLink', '203.0.113.9'],
    ['ipAddressLink', 'http://3405803785/login'],
    ['brandLink', 'https://paypal.com.login.example'],
    ['brandLink', 'royal-mail-fees.example/pay'],
    ['brandLink', 'https://mynetflixbilling.example'],
    ['brandLink', 'https://ups-track.example'],
    ['lookalikeLink', 'https://paypa1.example'],
    ['lookalikeLink', 'https://arnazon.example'],
    ['lookalikeLink', 'https://paypál.example'],
    ['lookalikeLink', 'https://b\u0430nk.example'],
    ['lookalikeLink', 'https://xn--bnk-6cd.example'],
    ['shortenedLink', 'bit.ly/3xmpl'],
    ['unusualSuffixLink', 'https://example.top/pay'],
    ['chatAppInvitation', 'https://wa.me/447700900123'],
    ['unrelatedLink', 'HSBC: see https://notices.example'],
  ])('finds %s in "%s"', (expectedId, text) => {
    expect(findSignIds(text)).toEqual([expectedId]);
  });

  test.each([
    ['an @ in the path', 'https://social.example/@pat'],
    ['a decimal number', 'See you at 5.30'],
    ["a subdomain of the brand's domain", 'https://www.paypal.com/signin'],
    ['a short brand inside another word', 'https://playgroups.example'],
    ['a brand in the path', 'https://news.example/paypal'],
    ['an accented name that imitates no brand', 'https://café.example'],
    ["a name that ends like a shortener's", 'https://rabbit.ly/a'],
    ['an abused ending used as a subdomain', 'https://top.news.example'],
    ["the sender's own domain", 'HSBC: see https://hsbc.co.uk'],
    ['a brand that is only discussed', 'I saw this on Netflix https://reviews.example'],
  ])('finds nothing for %s', (_description, text) => {
    expect(findSignIds(text)).toEqual([]);
  });

  test('finds nothing for any listed brand domain', () => {
    const links = brands.flatMap(({ domains }) => domains.map((domain) => `https://${domain}`));

    expect(findSignIds(links.join(' '))).toEqual([]);
  });
});

describe('isOfficialLink', () => {
  test.each([
    [true, 'https://www.royalmail.com/track'],
    [true, 'https://www.tax.service.gov.uk/account'],
    [false, 'https://royalmail.com.track.example'],
    [false, 'https://royalmáil.com'],
    [false, 'https://sites.google.com/view/login'],
    [false, 'https://www.google.com/url?q=https://login.example'],
    [false, 'https://login.example\\.paypal.com'],
  ])('is %s for %s', (expected, text) => {
    const [{ link }] = tokenizeText(text);

    expect(isOfficialLink(link)).toBe(expected);
  });
});
