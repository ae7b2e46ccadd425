import { backdropDrawings } from '@/components/illustrations/backdrops';
import { Character } from '@/components/illustrations/characters/Character';
import { PlacedObject } from '@/components/illustrations/objects/PlacedObject';
import { Layer } from '@/components/illustrations/parts/Layer';
import { Bubble } from '@/components/illustrations/scene/Bubble';
import { SceneObject } from '@/components/illustrations/scene/SceneObject';
import { animateCharacters } from './animateCharacters';
import { animateObjects, calculateEnterScale, calculateExitScale } from './animateObjects';
import { calculateProgress, easeInOut, interpolateNumber } from './easing';
import { OnScreenPerson } from './OnScreenPerson';

// A camera zooms around the fixed point (x, y), so it never shows the edge of the backdrop.
const DEFAULT_CAMERA = { x: 160, y: 100, zoom: 1 };
const OPENING_CAMERA = { x: 160, y: 70, zoom: 1.12 };
const CAMERA_SECONDS = 1.8;
const MIN_VISIBLE_SCALE = 0.01;

function animateCamera({ shot, previousShot, seconds }) {
  const from = previousShot ? (previousShot.camera ?? DEFAULT_CAMERA) : OPENING_CAMERA;
  const to = shot.camera ?? DEFAULT_CAMERA;
  const progress = easeInOut(calculateProgress(seconds, CAMERA_SECONDS));
  return {
    x: interpolateNumber(from.x * (1 - from.zoom), to.x * (1 - to.zoom), progress),
    y: interpolateNumber(from.y * (1 - from.zoom), to.y * (1 - to.zoom), progress),
    scale: interpolateNumber(from.zoom, to.zoom, progress),
  };
}

function animateBubbles({ shot, previousShot, seconds }) {
  const leavingBubbles = previousShot?.bubbles ?? [];
  return [
    ...leavingBubbles.map((bubble) => ({ ...bubble, scale: calculateExitScale(seconds) })),
    ...shot.bubbles.map((bubble) => ({
      ...bubble,
      scale: calculateEnterScale(seconds - bubble.delay),
    })),
  ];
}

function isVisible({ scale }) {
  return scale > MIN_VISIBLE_SCALE;
}

/** Draws `shots[shotIndex]` at `seconds` after its start. */
export function ShotDrawing({ shots, shotIndex, seconds }) {
  const shot = shots[shotIndex];
  const isContinuation = shots[shotIndex - 1]?.backdrop === shot.backdrop;
  const frame = { shot, previousShot: isContinuation ? shots[shotIndex - 1] : undefined, seconds };
  const objects = animateObjects(frame).filter(isVisible);
  const bubbles = animateBubbles(frame).filter(isVisible);
  return (
    <Layer {...animateCamera(frame)}>
      {backdropDrawings[shot.backdrop]}
      {objects.map(({ hasDisc, ...object }, index) =>
        hasDisc ? (
          <SceneObject key={index} {...object} />
        ) : (
          <PlacedObject key={index} {...object} />
        ),
      )}
      {animateCharacters(frame).map(({ isOnScreen, ...character }) =>
        isOnScreen ? (
          <OnScreenPerson key={character.name} {...character} />
        ) : (
          <Character key={character.name} {...character} />
        ),
      )}
      {bubbles.map((bubble) => (
        <Bubble key={bubble.text} {...bubble} />
      ))}
    </Layer>
  );
}
