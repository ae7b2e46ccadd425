import * as fc from 'fast-check';
import { readExampleMessages } from '../../../tests/support/exampleMessages';
import { analyzeMessage } from './messageCheck.rules';

const PROPERTY_OPTIONS = { numRuns: 300 };
const ZERO_WIDTH_CHARACTERS = ['\u200B', '\u200C', '\u200D', '\u2060', '\uFEFF', '\u00AD'];
const EMOJI = ['🎉', '⚠️', '‼️', '👍🏽', '👨‍👩‍👧', '🇬🇧', '#️⃣'];

const messageArbitrary = fc.constantFrom(...readExampleMessages().map(({ text }) => text));

// Each returns the strings that may replace one character of a message.
const VARIATIONS = {
  case: (character) => [character.toUpperCase(), character.toLowerCase()],
  'spaces and line breaks': (character) =>
    /\s/.test(character) ? [' ', '   ', '\n', '\r\n\r\n', '\t', '\u00A0'] : [character],
  'curly quotes': (character) => (character === "'" ? ['‘', '’'] : [character]),
  'zero-width characters': (character) =>
    ['', ...ZERO_WIDTH_CHARACTERS].map((suffix) => character + suffix),
  emoji: (character) =>
    character === ' ' ? EMOJI.flatMap((emoji) => [emoji, `${emoji} `, ` ${emoji} `]) : [character],
};

function createVariantArbitrary(text, getReplacements) {
  const characters = [...text].map((character) => fc.constantFrom(...getReplacements(character)));
  return fc.tuple(...characters).map((parts) => ({ text, variant: parts.join('') }));
}

function summarizeResult(text) {
  const { riskLevel, signs } = analyzeMessage(text);
  const markedWords = signs.map(({ id, rangeStart, rangeEnd }) => [
    id,
    text.slice(rangeStart, rangeEnd).toLowerCase().replace(/\W/g, ''),
  ]);
  return { riskLevel, markedWords };
}

test.each(Object.entries(VARIATIONS))(
  'the result and the marked words do not depend on %s',
  (_name, getReplacements) => {
    const pairs = messageArbitrary.chain((text) => createVariantArbitrary(text, getReplacements));

    fc.assert(
      fc.property(pairs, ({ text, variant }) => {
        expect(summarizeResult(variant)).toEqual(summarizeResult(text));
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test('ranges are ordered, disjoint and within any text', () => {
  const fragments = fc.oneof(
    messageArbitrary,
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.webUrl(),
  );

  fc.assert(
    fc.property(fc.array(fragments), (parts) => {
      const text = parts.join('');
      const { signs } = analyzeMessage(text);
      const offsets = [
        0,
        ...signs.flatMap((sign) => [sign.rangeStart, sign.rangeEnd]),
        text.length,
      ];

      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }),
    PROPERTY_OPTIONS,
  );
});
