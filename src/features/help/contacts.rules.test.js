import { createContactUrl } from './contacts.rules';

test.each([
  ['08 08 16 89 111', 'tel:08081689111'],
  ['1-877-382-4357', 'tel:18773824357'],
  ['000', 'tel:000'],
])('dials exactly the digits of %s', (address, expectedUrl) => {
  expect(createContactUrl({ method: 'phone', address }, 'ios')).toBe(expectedUrl);
});

test.each([
  ['ios', 'sms:85258&body=SHOUT'],
  ['android', 'sms:85258?body=SHOUT'],
])('prefills the keyword of a text line on %s', (platform, expectedUrl) => {
  const contact = { method: 'sms', address: '85258', keyword: 'SHOUT' };

  expect(createContactUrl(contact, platform)).toBe(expectedUrl);
});

test('leaves the body empty for a text line without a keyword', () => {
  expect(createContactUrl({ method: 'sms', address: '7726', keyword: null }, 'ios')).toBe(
    'sms:7726',
  );
});

test('opens an email address with mailto', () => {
  expect(createContactUrl({ method: 'email', address: 'help@mail.example' }, 'ios')).toBe(
    'mailto:help@mail.example',
  );
});
