import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/illustrations/scene/sceneLayout';
import {
  calculateProgress,
  easeInOut,
  easeOutBack,
  easeOutBounce,
  interpolateNumber,
  sampleWave,
} from './easing';

const ENTER_SECONDS = 0.4;
const EXIT_SECONDS = 0.25;
const TRAVEL_SECONDS = 0.9;
const DROP_SECONDS = 1.3;
const VANISH_DELAY_SECONDS = 2.6;
const COPY_COUNT = 8;
const COPY_INTERVAL_SECONDS = 0.2;
const BURST_RADIUS = 54;
const RISE_SECONDS = 2.6;

export function calculateEnterScale(seconds) {
  return easeOutBack(calculateProgress(seconds, ENTER_SECONDS));
}

export function calculateExitScale(seconds) {
  return 1 - calculateProgress(seconds, EXIT_SECONDS);
}

function createCopies(seconds, getOverrides) {
  return Array.from({ length: COPY_COUNT }, (_, index) => ({
    hasDisc: false,
    ...getOverrides(index, seconds - index * COPY_INTERVAL_SECONDS),
  }));
}

/** Each motion maps an object and its age in seconds to prop overrides, one for each copy drawn. */
const MOTIONS = {
  pop: ({ y }, seconds) => [{ y: y + sampleWave(seconds, 0.4) * 2 }],
  pulse: ({ size }, seconds) => [{ size: size * (1 + Math.max(sampleWave(seconds, 1), 0) * 0.08) }],
  shake: (_, seconds) => [
    { rotation: sampleWave(seconds, 4) * Math.max(sampleWave(seconds, 0.6), 0) * 12 },
  ],
  vanish: ({ scale }, seconds) => [
    { scale: scale * calculateExitScale(seconds - VANISH_DELAY_SECONDS) },
  ],
  scan: ({ x, y }, seconds) => [
    { x: x + sampleWave(seconds, 0.3) * 26, y: y + sampleWave(seconds, 0.6) * 12, hasDisc: false },
  ],
  drop: ({ y, size }, seconds) => {
    const progress = easeOutBounce(calculateProgress(seconds, DROP_SECONDS));
    return [{ y: interpolateNumber(-size, y, progress), scale: 1 }];
  },
  fly: ({ x, y, from }, seconds) => {
    const progress = easeInOut(calculateProgress(seconds, TRAVEL_SECONDS));
    const arc = Math.sin(progress * Math.PI);
    return [
      {
        x: interpolateNumber(from.x, x, progress),
        y: interpolateNumber(from.y, y, progress) - arc * 36,
        rotation: arc * 20,
      },
    ];
  },
  burst: ({ x, y }, seconds) =>
    createCopies(seconds, (index, copySeconds) => {
      const scale = calculateEnterScale(copySeconds);
      const angle = (index / COPY_COUNT) * 2 * Math.PI + seconds * 0.25;
      const radius = BURST_RADIUS * scale;
      return { x: x + Math.cos(angle) * radius, y: y + Math.sin(angle) * radius, scale };
    }),
  rise: ({ size }, seconds) =>
    createCopies(seconds, (index, copySeconds) => {
      // A stride of 3 visits every column once, out of order.
      const columnIndex = (index * 3) % COPY_COUNT;
      const progress = calculateProgress(copySeconds, RISE_SECONDS);
      return {
        x: ((columnIndex + 0.5) / COPY_COUNT) * SCENE_WIDTH + sampleWave(copySeconds, 0.6) * 5,
        y: interpolateNumber(SCENE_HEIGHT + size, -size, progress),
      };
    }),
};

function calculatePlacement(object, previous, seconds) {
  if (!previous) {
    return { scale: calculateEnterScale(seconds) };
  }
  const progress = easeInOut(calculateProgress(seconds, TRAVEL_SECONDS));
  return {
    x: interpolateNumber(previous.x, object.x, progress),
    y: interpolateNumber(previous.y, object.y, progress),
    size: interpolateNumber(previous.size, object.size, progress),
    scale: 1,
  };
}

function animateObject(object, previous, shotSeconds) {
  const { name, x, y, size, from, motion, delay = 0 } = object;
  const seconds = shotSeconds - delay;
  if (seconds < 0) {
    return [];
  }
  const props = {
    name,
    x,
    y,
    size,
    hasDisc: true,
    ...calculatePlacement(object, previous, seconds),
  };
  return MOTIONS[motion]({ ...props, from }, seconds).map((overrides) => ({
    ...props,
    ...overrides,
  }));
}

/**
 * Returns the objects visible at `seconds` into `shot`. An object that is also in `previousShot`
 * moves from its position there; the other objects of `previousShot` shrink away.
 */
export function animateObjects({ shot, previousShot, seconds }) {
  const previousObjects = previousShot?.objects ?? [];
  const leavingObjects = previousObjects
    .filter(({ name }) => !shot.objects.some((object) => object.name === name))
    .flatMap((object) => animateObject(object, undefined, previousShot.end - previousShot.start))
    .map((props) => ({ ...props, scale: props.scale * calculateExitScale(seconds) }));
  const currentObjects = shot.objects.flatMap((object) => {
    const previous = previousObjects.find(({ name }) => name === object.name);
    return animateObject(object, previous, seconds);
  });
  return [...leavingObjects, ...currentObjects];
}
