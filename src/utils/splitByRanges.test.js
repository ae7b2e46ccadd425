import { array, assert, nat, property, string, tuple } from 'fast-check';
import { splitByRanges } from './splitByRanges';

const createRange = ([rangeStart, length]) => ({ rangeStart, rangeEnd: rangeStart + length });

test('a range splits the text around it', () => {
  expect(splitByRanges('Pay me now', [{ rangeStart: 4, rangeEnd: 6 }])).toEqual([
    { text: 'Pay ', isMarked: false },
    { text: 'me', isMarked: true },
    { text: ' now', isMarked: false },
  ]);
});

test('unordered, overlapping ranges become one segment', () => {
  const ranges = [
    { rangeStart: 4, rangeEnd: 10 },
    { rangeStart: 0, rangeEnd: 6 },
  ];
  expect(splitByRanges('Pay me now', ranges)).toEqual([{ text: 'Pay me now', isMarked: true }]);
});

test('the segments always join to the original text', () => {
  const rangeLists = array(tuple(nat(20), nat(20)).map(createRange));
  assert(
    property(string(), rangeLists, (text, ranges) => {
      const segmentTexts = splitByRanges(text, ranges).map((segment) => segment.text);
      expect(segmentTexts.join('')).toBe(text);
    }),
  );
});
