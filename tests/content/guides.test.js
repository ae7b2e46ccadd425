import { readdirSync } from 'node:fs';
import { bundledGuides } from '@/content/guides';
import { scamTypes } from '@/content/scamTypes';
import { isGuideConsistent } from '@/features/guides/guideUpdates.rules';
import { splitIntoPhrases } from '@/features/practice/practice.rules';
import { zGuide } from '@/lib/api/schemas.gen';
import { convertMarkdownToSpeech } from '@/utils/markdown';

const FICTIONAL_NUMBER_PATTERN =
  /^(\+44 7700 900|\+44 20 7946 0|(\+1 )?202 555 01|\+61 2 5550 )\d+$/;

const practiceItems = bundledGuides.flatMap((guide) => guide.practice);
const questions = bundledGuides.flatMap((guide) => guide.quiz);
const sampleText = practiceItems.map((item) => item.content).join('\n');

test('every guide file is bundled under its id', () => {
  const fileNames = readdirSync('src/content/guides').filter((name) => name.endsWith('.json'));
  expect(bundledGuides.map((guide) => `${guide.id}.json`).sort()).toEqual(fileNames.sort());
});

describe.each(bundledGuides)('$id', (guide) => {
  const chapterText = guide.chapters.map(({ body }) => convertMarkdownToSpeech(body)).join('\n');

  test('matches the generated schema', () => {
    expect(zGuide.parse(guide)).toEqual(guide);
  });

  test('has valid ranges, ids and answer indexes', () => {
    expect(isGuideConsistent(guide)).toBe(true);
  });

  test('has a known scam type', () => {
    expect(scamTypes.map((scamType) => scamType.id)).toContain(guide.scamType);
  });

  test('has 3 to 5 chapters', () => {
    expect([3, 4, 5]).toContain(guide.chapters.length);
  });

  test('has 500 to 900 words of chapters', () => {
    const wordCount = chapterText.split(/\s+/).length;
    expect(wordCount).toBeGreaterThanOrEqual(500);
    expect(wordCount).toBeLessThanOrEqual(900);
  });

  test('uses only Markdown that the app renders', () => {
    expect(chapterText).not.toMatch(/[*#`[\]<>|]/);
  });

  test('has 3 practice items', () => {
    expect(guide.practice).toHaveLength(3);
  });

  test('has signs that each cover one whole phrase', () => {
    for (const { content, signs } of guide.practice) {
      const phraseRanges = splitIntoPhrases({ content, signs: [] })
        .flat()
        .map(({ offset, text }) => [offset, offset + text.length]);
      const signRanges = signs.map((sign) => [sign.rangeStart, sign.rangeEnd]);
      expect(phraseRanges).toEqual(expect.arrayContaining(signRanges));
    }
  });
});

describe('practice items', () => {
  test.each(['email', 'sms', 'website', 'call'])('include a genuine and a false %s', (kind) => {
    const verdicts = practiceItems
      .filter((item) => item.kind === kind)
      .map((item) => item.signs.length === 0);
    expect(new Set(verdicts)).toEqual(new Set([true, false]));
  });

  test('include at least 8 genuine ones', () => {
    expect(practiceItems.filter((item) => item.signs.length === 0).length).toBeGreaterThanOrEqual(
      8,
    );
  });

  test('vary the index of the genuine one', () => {
    const indexes = bundledGuides.map((guide) =>
      guide.practice.findIndex((item) => item.signs.length === 0),
    );
    expect(indexes).toEqual(expect.arrayContaining([0, 1, 2]));
  });

  test('use only .example domains', () => {
    const domains = sampleText.match(/[\w-]+(\.[a-z][\w-]+)+(?![\w.@-])/g);
    expect(domains.filter((domain) => !domain.endsWith('.example'))).toEqual([]);
  });

  test('use only phone numbers that are reserved for fiction', () => {
    const phoneNumbers = sampleText.match(/\+?\d[\d ]{8,}\d/g);
    expect(phoneNumbers.filter((number) => !FICTIONAL_NUMBER_PATTERN.test(number))).toEqual([]);
  });
});

describe('quiz answers', () => {
  const MAX_GUESSABLE_SHARE = 0.4;
  const measureShare = (predicate) => questions.filter(predicate).length / questions.length;

  test.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('are not usually the %s option', (_name, selectLength) => {
    const share = measureShare(
      ({ options, correctIndex }) =>
        options[correctIndex].length === selectLength(...options.map((option) => option.length)),
    );
    expect(share).toBeLessThan(MAX_GUESSABLE_SHARE);
  });

  test.each([0, 1, 2])('are not usually at index %i', (index) => {
    expect(measureShare((question) => question.correctIndex === index)).toBeLessThan(
      MAX_GUESSABLE_SHARE,
    );
  });
});
