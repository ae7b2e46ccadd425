import helplines from '@/content/helplines.json';
import { spellPhoneNumbers } from './helpSpeech';

test.each([
  ['Dial 159', 'Dial 1 5 9'],
  ['Dial 0300 123 2040', 'Dial 0 3 0 0, 1 2 3, 2 0 4 0'],
  ['Call 1-800-448-3000.', 'Call 1, 8 0 0, 4 4 8, 3 0 0 0.'],
  ['Tell 1930 within 5 days', 'Tell 1 9 3 0 within 5 days'],
])('spellPhoneNumbers separates the digits in "%s"', (text, expectedText) => {
  expect(spellPhoneNumbers(text)).toBe(expectedText);
});

test.each(['up to £85,000.', 'over £100', 'within 120 days', '13 months'])(
  'spellPhoneNumbers keeps the quantity in "%s"',
  (text) => {
    expect(spellPhoneNumbers(text)).toBe(text);
  },
);

test('spellPhoneNumbers separates every digit of every helpline number', () => {
  const numbers = helplines.flatMap(({ phone, sms }) => [phone, sms]).filter(Boolean);

  expect(numbers.filter((number) => /\d\d/.test(spellPhoneNumbers(number)))).toEqual([]);
});
