import { calculateSceneLayout, selectFraming } from './sceneLayout';

function calculateLayout(names, { objects = [] } = {}) {
  const characters = names.map((name) => ({ name, expression: 'calm', pose: 'stand' }));
  return calculateSceneLayout({ characters, objects, bubble: 'Hello' });
}

test.each([
  [0, 1],
  [0, 2],
  [1, 0],
  [1, 1],
  [1, 2],
  [2, 0],
  [2, 1],
  [2, 2],
  [3, 0],
  [3, 1],
])('gives %i characters and %i objects a position each', (characterCount, objectCount) => {
  const { characters, objects } = calculateLayout(['ada', 'ben', 'mei'].slice(0, characterCount), {
    objects: ['key', 'gem'].slice(0, objectCount),
  });
  const positions = new Set([...characters, ...objects].map(({ x, y }) => `${x},${y}`));
  expect(positions.size).toBe(characterCount + objectCount);
});

test('turns two characters towards each other', () => {
  const { characters } = calculateLayout(['ada', 'ben']);
  expect(characters.map(({ isMirrored }) => isMirrored)).toEqual([false, true]);
});

test('draws a child smaller when an adult must fit too', () => {
  expect(selectFraming(['ada', 'dad']).scale).toBeLessThan(selectFraming(['ada', 'flick']).scale);
});

test('points the bubble at the stranger', () => {
  const { characters, bubble } = calculateLayout(['ada', 'stranger']);
  expect(bubble).toMatchObject({ x: characters[1].x, hasTail: true });
});

test('does not guess which of two people is speaking', () => {
  expect(calculateLayout(['ada', 'dad']).bubble.hasTail).toBe(false);
});
