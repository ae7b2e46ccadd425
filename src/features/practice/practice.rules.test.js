import { getPhraseStatus, getPracticeState, splitIntoPhrases } from './practice.rules';

/** Each of `signTexts` is both the id and the text of a sign. */
function createItem(content, signTexts = []) {
  const signs = signTexts.map((text) => {
    const rangeStart = content.indexOf(text);
    return { id: text, rangeStart, rangeEnd: rangeStart + text.length };
  });
  return { content, signs };
}

/** Returns the phrase texts of each line, with square brackets around those of a sign. */
function formatPhrases(content, signTexts) {
  return splitIntoPhrases(createItem(content, signTexts)).map((phrases) =>
    phrases.map(({ text, signIds }) => (signIds.length > 0 ? `[${text}]` : text)),
  );
}

describe('splitIntoPhrases', () => {
  test('splits after punctuation that is followed by a space', () => {
    expect(formatPhrases('Hi, pay 1.45 at fee.example: now!')).toEqual([
      ['Hi,', 'pay 1.45 at fee.example:', 'now!'],
    ]);
  });

  test('ignores blank lines, carriage returns and extra spaces', () => {
    expect(formatPhrases('Bank\r\n\r\n  Pay   now. ', ['now'])).toEqual([
      ['Bank'],
      ['Pay', '[now.]'],
    ]);
  });

  test('separates a sign from the rest of its sentence', () => {
    expect(formatPhrases('Please pay a fee to rebook.', ['pay a fee'])).toEqual([
      ['Please', '[pay a fee]', 'to rebook.'],
    ]);
  });

  test('splits a sign of several sentences or lines like any other text', () => {
    expect(formatPhrases('Hello. Pay. Now.\nOr else.', ['Pay. Now.\nOr else.'])).toEqual([
      ['Hello.', '[Pay.]', '[Now.]'],
      ['[Or else.]'],
    ]);
  });

  test('counts ranges in UTF-16 code units', () => {
    expect(formatPhrases('🎁🎁 You won a prize', ['won'])).toEqual([
      ['🎁🎁 You', '[won]', 'a prize'],
    ]);
  });

  test('gives a shared word to both overlapping signs', () => {
    const [phrases] = splitIntoPhrases(createItem('Pay cash today', ['Pay cash', 'cash today']));
    expect(phrases[1]).toMatchObject({ text: 'cash', signIds: ['Pay cash', 'cash today'] });
  });
});

describe('getPracticeState', () => {
  const scamItem = createItem('Hello. Pay now. Tell no one.', ['Pay now.', 'Tell no one.']);
  const genuineItem = createItem('Hello.');
  const [harmless, firstSign, secondSign] = splitIntoPhrases(scamItem)[0].map((phrase) => ({
    type: 'phrase',
    phrase,
  }));

  test('a sign that is selected twice counts once', () => {
    expect(getPracticeState(scamItem, [firstSign, firstSign]).foundSignIds.size).toBe(1);
  });

  test('finding every sign solves the item', () => {
    expect(getPracticeState(scamItem, [firstSign, secondSign]).isSolved).toBe(true);
  });

  test('a genuine item is not complete before a response', () => {
    expect(getPracticeState(genuineItem, []).isComplete).toBe(false);
  });

  test('a harmless phrase does not reveal the sign count', () => {
    expect(getPracticeState(scamItem, [harmless]).isCountVisible).toBe(false);
  });

  test('revealing lists only the signs that were not found', () => {
    expect(getPracticeState(scamItem, [firstSign, { type: 'reveal' }]).revealedSigns).toEqual([
      scamItem.signs[1],
    ]);
  });

  test('a sign has the status of any other phrase until it is found', () => {
    const state = getPracticeState(scamItem, [firstSign]);
    const statuses = [harmless, firstSign, secondSign].map(({ phrase }) =>
      getPhraseStatus(phrase, state),
    );
    expect(statuses).toEqual(['unknown', 'sign', 'unknown']);
  });
});
