import ageGroups from '@/content/ageGroups.json';
import helplines from '@/content/helplines.json';
import regions from '@/content/regions.json';
import { selectChildHelplines } from '@/features/help/helplines.rules';
import helpStrings from '@/i18n/locales/en/help.json';

const regionCodes = regions.map(({ regionCode }) => regionCode);

function listIdsWhere(predicate) {
  return helplines.filter(predicate).map(({ id }) => id);
}

test('helpline ids are unique', () => {
  expect(new Set(helplines.map(({ id }) => id)).size).toBe(helplines.length);
});

test('helplines cover exactly the listed regions', () => {
  expect(new Set(helplines.map(({ regionCode }) => regionCode))).toEqual(new Set(regionCodes));
});

test('every helpline records its source and compile date', () => {
  expect(listIdsWhere(({ source, compiledOn }) => !source || !Date.parse(compiledOn))).toEqual([]);
});

test.each(['phone', 'sms'])('every %s value holds only digits and separators', (field) => {
  const isMalformed = (helpline) => helpline[field] && !/^\d[\d -]+\d$/.test(helpline[field]);

  expect(listIdsWhere(isMalformed)).toEqual([]);
});

test('every website uses HTTPS', () => {
  expect(listIdsWhere(({ url }) => url && !url.startsWith('https://'))).toEqual([]);
});

test('message forwarding numbers cannot be called', () => {
  expect(listIdsWhere(({ category, phone }) => category === 'message-report' && phone)).toEqual([]);
});

test('the unsupported region has no number to dial or text', () => {
  const hasNumber = ({ regionCode, phone, sms }) => regionCode === 'ZZ' && (phone || sms);

  expect(listIdsWhere(hasNumber)).toEqual([]);
});

test('a companion is listed after the helpline that it accompanies', () => {
  const isMisordered = ({ accompaniesId }, index) =>
    accompaniesId && !helplines.slice(0, index).some(({ id }) => id === accompaniesId);

  expect(listIdsWhere(isMisordered)).toEqual([]);
});

test('helplines and interface labels use the same categories', () => {
  expect(new Set(helplines.map(({ category }) => category))).toEqual(
    new Set(Object.keys(helpStrings.categories)),
  );
});

test.each(regionCodes.filter((regionCode) => regionCode !== 'ZZ'))(
  "every age group's first helpline in %s is a support line that can be called",
  (regionCode) => {
    for (const { minAge, maxAge } of ageGroups) {
      const [helpline] = selectChildHelplines({ regionCode, minAge, maxAge });

      expect(helpline).toMatchObject({ category: 'child-support', phone: expect.any(String) });
    }
  },
);
