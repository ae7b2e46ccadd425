import { parse } from 'tldts';

import { contentByAgeGroup } from '../support/kidsContent';

// Matches the name in prose and the character id in a scene, but not the verb "flick".
const MASCOT_PATTERN = /\bFlick\b|^flick$/;
const KIDS_PATTERN = /\bkids?\b/i;
const DOTTED_NAME_PATTERN = /[a-z0-9-]+(?:\.[a-z0-9-]+)+/gi;
const PHONE_NUMBER_PATTERN = /\d(?:[ -]?\d){6,}/;

function collectStrings(value) {
  if (typeof value === 'string') return [value];
  return Object.values(value).flatMap(collectStrings);
}

function findMatchingStrings(ageGroup, pattern) {
  return collectStrings(contentByAgeGroup[ageGroup]).filter((text) => pattern.test(text));
}

test.each(['g1', 'g2'])('%s includes the mascot', (ageGroup) => {
  expect(findMatchingStrings(ageGroup, MASCOT_PATTERN)).not.toEqual([]);
});

test.each(['g3', 'g4', 'g5'])('%s has no mascot', (ageGroup) => {
  expect(findMatchingStrings(ageGroup, MASCOT_PATTERN)).toEqual([]);
});

test.each(['g4', 'g5'])('%s never says "kid" or "kids"', (ageGroup) => {
  expect(findMatchingStrings(ageGroup, KIDS_PATTERN)).toEqual([]);
});

describe.each(Object.keys(contentByAgeGroup))('%s', (ageGroup) => {
  // Neither .example domains nor usernames such as "jay.flips" end in a public suffix.
  test('contains no domain with a public suffix', () => {
    const dottedNames = collectStrings(contentByAgeGroup[ageGroup]).flatMap(
      (text) => text.match(DOTTED_NAME_PATTERN) ?? [],
    );

    expect(dottedNames.filter((name) => parse(name).isIcann)).toEqual([]);
  });

  test('contains no phone number', () => {
    expect(findMatchingStrings(ageGroup, PHONE_NUMBER_PATTERN)).toEqual([]);
  });
});
