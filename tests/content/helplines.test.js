import helplines from '@/content/helplines.json';
import regions from '@/content/regions.json';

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
