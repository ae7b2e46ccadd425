import { people } from '../characters/people';

export const SCENE_WIDTH = 320;
export const SCENE_HEIGHT = 200;
const CENTER_X = SCENE_WIDTH / 2;

// Every framing keeps heads below y = 38, which leaves the top band free for the bubble.
const FRAMINGS = {
  children: { floorY: 190, scale: 1.16 },
  mixedAges: { floorY: 194, scale: 0.94 },
  closeUp: { floorY: 249, scale: 1.32 },
};

// Indexed by character count, then by object count. An object slot is [x, y, size].
const SLOTS = [
  {
    1: { characterXs: [], objectSlots: [[160, 110, 96]] },
    2: {
      characterXs: [],
      objectSlots: [
        [100, 110, 76],
        [220, 110, 76],
      ],
    },
  },
  {
    0: { characterXs: [160], objectSlots: [] },
    1: { characterXs: [104], objectSlots: [[232, 108, 70]] },
    2: {
      characterXs: [154],
      objectSlots: [
        [52, 108, 54],
        [268, 108, 54],
      ],
    },
  },
  {
    0: { characterXs: [96, 224], objectSlots: [] },
    1: { characterXs: [60, 260], objectSlots: [[160, 112, 56]] },
    2: {
      characterXs: [60, 260],
      objectSlots: [
        [160, 80, 44],
        [160, 150, 44],
      ],
    },
  },
  {
    0: { characterXs: [60, 154, 260], objectSlots: [] },
    1: { characterXs: [42, 122, 278], objectSlots: [[200, 156, 42]] },
  },
];

/** Returns the floor position and scale at which all the named characters fit the scene. */
export function selectFraming(characterNames) {
  const lifeStages = characterNames
    .filter((name) => name in people)
    .map((name) => people[name].build.lifeStage);
  if (!lifeStages.includes('child')) {
    return FRAMINGS.closeUp;
  }
  return lifeStages.every((stage) => stage === 'child') ? FRAMINGS.children : FRAMINGS.mixedAges;
}

/** Positions a scene's characters, objects and bubble. Characters face the centre. */
export function calculateSceneLayout(scene) {
  const { characterXs, objectSlots } = SLOTS[scene.characters.length][scene.objects.length];
  const framing = selectFraming(scene.characters.map(({ name }) => name));
  const characters = scene.characters.map((character, index) => {
    const x = characterXs[index];
    return { ...character, x, framing, isMirrored: x > CENTER_X };
  });
  const objects = scene.objects.map((name, index) => {
    const [x, y, size] = objectSlots[index];
    return { name, x, y, size };
  });
  // A scene names no speaker, so only the stranger's messages can be attributed with a tail.
  const speaker = characters.find(({ name }) => name === 'stranger');
  const bubble = scene.bubble
    ? { text: scene.bubble, x: speaker?.x ?? CENTER_X, hasTail: Boolean(speaker) }
    : null;
  return { characters, objects, bubble };
}
