import { bundledGuides } from '@/content/guides';
import { searchGuides } from './guideSearch.rules';

const searchGuideIds = (query) => searchGuides(bundledGuides, query).map((guide) => guide.id);

test.each([
  ['case and extra spaces', '  PARCEL   Text ', 'phishing'],
  ['a missing space', 'qrcode', 'qr-codes'],
  ['an added space', 'fake web site', 'fake-websites'],
  ['word order', 'call bank', 'impersonation'],
  ['punctuation', 'popup?', 'remote-access'],
  ['accents', 'Románce', 'romance'],
  ['plurals', 'landlords', 'selling-renting'],
  ['the word "scam"', 'puppy scam', 'online-shopping'],
])('search ignores %s', (_name, query, expectedId) => {
  expect(searchGuideIds(query)).toEqual([expectedId]);
});

test('a term matches from the start of a word: "renting", not "grandparent"', () => {
  expect(searchGuideIds('rent')).toEqual(['selling-renting']);
});

test('a word that is only in a chapter is found', () => {
  expect(searchGuideIds('embassy')).toEqual(['jobs']);
});

test.each(['', '   ', 'scams'])('the query %j matches every guide', (query) => {
  expect(searchGuides(bundledGuides, query)).toEqual(bundledGuides);
});

test.each(['xylophone', '.*', '詐欺'])('the query %j matches no guide', (query) => {
  expect(searchGuideIds(query)).toEqual([]);
});
