import {
  analyzeMessage,
  findLinkDomains,
  getInputError,
  MAX_MESSAGE_LENGTH,
  selectAdvice,
} from './messageCheck.rules';

const FAMILY_SCAM =
  "Hi Mum, this is my new number. I have a bill due and can't talk now. Can you send £480 today?";

function findSignIds(text) {
  return analyzeMessage(text).signs.map(({ id }) => id);
}

describe('analyzeMessage', () => {
  test('returns the range of each sign in reading order', () => {
    const { signs } = analyzeMessage(FAMILY_SCAM);

    expect(
      signs.map(({ rangeStart, rangeEnd }) => FAMILY_SCAM.slice(rangeStart, rangeEnd)),
    ).toEqual(['this is my new number', "can't talk now", 'send £480 today']);
  });

  test.each([
    ['high', 'one strong sign', 'Send me the verification code'],
    ['high', 'a moderate and a weak sign', 'Urgent: account locked. Call 020 7946 0000'],
    ['medium', 'one moderate sign', 'Account locked. Call 020 7946 0000'],
    ['medium', 'two weak signs', 'Please send £50 urgently'],
    ['low', 'one weak sign', 'Please send £50'],
    ['low', 'a threat with no call to act', 'Urgent: account locked.'],
    ['low', "a threat that links to the firm's own site", 'Account locked. See paypal.com/help'],
  ])('is %s for %s', (expectedRiskLevel, _description, text) => {
    expect(analyzeMessage(text).riskLevel).toBe(expectedRiskLevel);
  });

  test.each(['', 'Please send £50'])('returns no signs for the low-risk text "%s"', (text) => {
    expect(analyzeMessage(text)).toEqual({ riskLevel: 'low', signs: [] });
  });

  test('counts a repeated sign once', () => {
    expect(findSignIds('Account locked. Card blocked. Call us.')).toEqual(['accountThreat']);
  });

  test('reads and reports a word with a Cyrillic letter', () => {
    expect(findSignIds('Y\u043Eur \u0430ccount is locked. Call us.')).toEqual([
      'disguisedWord',
      'accountThreat',
    ]);
  });

  test('does not treat accented or wholly Cyrillic words as disguised', () => {
    expect(findSignIds('Zoë is at the café with Саша. Call us.')).toEqual([]);
  });

  test('reads mathematical and full-width letters', () => {
    expect(findSignIds('𝐀𝐜𝐜𝐨𝐮𝐧𝐭 ｌｏｃｋｅｄ. Call us.')).toEqual(['accountThreat']);
  });
});

describe('getInputError', () => {
  test.each([
    ['empty', 'no text', ''],
    ['empty', 'whitespace and zero-width characters', ' \n\u200B\uFEFF'],
    ['empty', 'emoji alone', '🎉🎉'],
    ['tooLong', 'one character over the limit', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
    ['unsupportedScript', 'Cyrillic', 'Ваша карта заблокирована'],
    ['unsupportedScript', 'Devanagari', 'आपका खाता बंद हो गया है'],
    [
      'unsupportedScript',
      'Chinese with a long link',
      '您的包裹 https://parcel-redelivery.example/a',
    ],
    [null, 'text at the limit', 'a'.repeat(MAX_MESSAGE_LENGTH)],
    [null, 'English with a name in another script', 'Please call 王伟 about the order'],
    [null, 'a link alone', 'https://bank.example'],
  ])('is %s for %s', (expectedError, _description, text) => {
    expect(getInputError(text)).toBe(expectedError);
  });
});

describe('findLinkDomains', () => {
  test.each([
    ['https://paypal.com.login.example/a', ['login.example']],
    ['https://paypal.com@login.example', ['login.example']],
    ['(see WWW.Shop.Example.co.uk/a).', ['example.co.uk']],
    ['Details:https://one.example, or two.example!', ['one.example', 'two.example']],
    ['one.example/a and one.example/b', ['one.example']],
    ['Got home.so tired', []],
    ['Write to pat@mail.example', []],
  ])('reads "%s" as %j', (text, expectedDomains) => {
    expect(findLinkDomains(text)).toEqual(expectedDomains);
  });
});

describe('selectAdvice', () => {
  test('prefers the most specific sign to the first one', () => {
    const advice = selectAdvice([{ id: 'moneyRequest' }, { id: 'newNumber' }], { hasLink: false });

    expect(advice.guideId).toBe('family-emergency');
  });

  test('gives general advice when there are no signs', () => {
    expect(selectAdvice([], { hasLink: false }).id).toBe('general');
  });

  test.each([
    [true, 'link'],
    [false, null],
  ])('with hasLink %s, the help situation of a phishing sign is %s', (hasLink, expected) => {
    expect(selectAdvice([{ id: 'accountThreat' }], { hasLink }).situation).toBe(expected);
  });
});
