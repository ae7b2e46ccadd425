import { rankVoices, selectVoice, splitIntoUtterances } from './readAloud.rules';

function createVoice(identifier, language, quality = 'Default') {
  return { identifier, language, quality };
}

describe('splitIntoUtterances', () => {
  test('long text is split between words, under the Android limit', () => {
    const text = 'several words '.repeat(700).trim();

    const utterances = splitIntoUtterances(text);

    expect(Math.max(...utterances.map(({ length }) => length))).toBeLessThanOrEqual(3000);
    expect(utterances.join(' ')).toBe(text);
  });

  test('each non-empty line is one utterance', () => {
    expect(splitIntoUtterances('Title\n\nFirst. Second.\n')).toEqual(['Title', 'First. Second.']);
  });
});

describe('rankVoices', () => {
  const british = createVoice('british', 'en-GB');
  const enhancedBritish = createVoice('enhanced-british', 'en-GB', 'Enhanced');
  const enhancedAmerican = createVoice('enhanced-american', 'en-US', 'Enhanced');

  test("the region's accent comes first, then quality", () => {
    expect(rankVoices([enhancedAmerican, british, enhancedBritish], 'GB')).toEqual([
      enhancedBritish,
      british,
      enhancedAmerican,
    ]);
  });

  test('a voice that sends text to a server is excluded', () => {
    expect(rankVoices([createVoice('en-gb-x-gba-network', 'en-GB')], 'GB')).toEqual([]);
  });

  test('a voice in another language is excluded', () => {
    expect(rankVoices([createVoice('french', 'fr-CA')], 'CA')).toEqual([]);
  });

  test('a novelty voice comes after a voice with another accent', () => {
    const novelty = createVoice('com.apple.speech.synthesis.voice.Bubbles', 'en-US');

    expect(rankVoices([novelty, british], 'US')).toEqual([british, novelty]);
  });
});

test('selectVoice falls back to the best voice when the saved one is not installed', () => {
  const voices = [createVoice('best', 'en-GB'), createVoice('other', 'en-GB')];

  expect(selectVoice(voices, 'uninstalled')).toBe(voices[0]);
});
