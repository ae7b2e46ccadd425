import { findCaption, selectUnavailableReason } from './video.rules';

describe('findCaption', () => {
  const captions = [
    { start: 0, end: 4, text: 'First' },
    { start: 4, end: 9, text: 'Second' },
  ];

  test('keeps a caption until its end', () => {
    expect(findCaption(captions, 3.99).text).toBe('First');
  });

  test('changes caption exactly at the boundary', () => {
    expect(findCaption(captions, 4).text).toBe('Second');
  });

  test('returns the last caption after the video ends', () => {
    expect(findCaption(captions, 9.1).text).toBe('Second');
  });
});

describe('selectUnavailableReason', () => {
  test.each([
    { isStreamed: false, isOnline: false, loadState: 'loading', expected: null },
    { isStreamed: false, isOnline: false, loadState: 'failed', expected: 'failed' },
    { isStreamed: true, isOnline: true, loadState: 'loading', expected: null },
    { isStreamed: true, isOnline: true, loadState: 'failed', expected: 'failed' },
    { isStreamed: true, isOnline: false, loadState: 'loading', expected: 'offline' },
    { isStreamed: true, isOnline: false, loadState: 'failed', expected: 'offline' },
    { isStreamed: true, isOnline: false, loadState: 'loaded', expected: null },
  ])(
    'is $expected for isStreamed $isStreamed, isOnline $isOnline and loadState $loadState',
    ({ expected, ...state }) => {
      expect(selectUnavailableReason(state)).toBe(expected);
    },
  );
});
