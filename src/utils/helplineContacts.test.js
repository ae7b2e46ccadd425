import '@/i18n';
import { formatContact, listContacts, selectLeadingHelplines } from './helplineContacts';

describe('listContacts', () => {
  const helpline = { name: 'Advice', phone: '159', sms: null, url: 'https://advice.example/' };

  test('lists only the methods that the helpline has, phone first', () => {
    expect(listContacts(helpline).map(({ method }) => method)).toEqual(['phone', 'url']);
  });

  test('puts the website first when the helpline prefers it', () => {
    expect(listContacts({ ...helpline, prefersWebsite: true })[0].method).toBe('url');
  });
});

test.each([
  ['Dial 0800 1111', { method: 'phone', address: '0800 1111' }],
  ['Text 7726', { method: 'sms', address: '7726', keyword: null }],
  ['Text SHOUT to 85258', { method: 'sms', address: '85258', keyword: 'SHOUT' }],
  ['advice.example', { method: 'url', address: 'https://www.advice.example/report/' }],
])('formatContact returns "%s"', (expectedText, contact) => {
  expect(formatContact(contact)).toBe(expectedText);
});

describe('selectLeadingHelplines', () => {
  const companion = { id: 'regional', accompaniesId: 'national' };
  const others = [{ id: 'second' }, { id: 'third' }, { id: 'fourth' }];

  test('does not count a companion towards the three', () => {
    const helplines = selectLeadingHelplines([{ id: 'national' }, companion, ...others]);

    expect(helplines.map(({ id }) => id)).toEqual(['national', 'regional', 'second', 'third']);
  });

  test('counts a companion whose counterpart is absent', () => {
    expect(selectLeadingHelplines([companion, ...others])).toHaveLength(3);
  });
});
