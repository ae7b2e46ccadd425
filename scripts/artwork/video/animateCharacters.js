import { poses } from '@/components/illustrations/characters/poses';
import { SCENE_WIDTH, selectFraming } from '@/components/illustrations/scene/sceneLayout';
import { calculateProgress, easeInOut, interpolateNumber, sampleWave } from './easing';

const OFFSCREEN_MARGIN = 70;
const WALK_UNITS_PER_SECOND = 105;
const MIN_WALK_SECONDS = 0.6;
const POSE_CHANGE_SECONDS = 0.35;
const REACTION_SHOT_FRACTION = 0.48;
const BLINK_INTERVAL_SECONDS = 3.3;
const BLINK_SECONDS = 0.14;
const JOINT_NAMES = ['elbowX', 'elbowY', 'handX', 'handY'];

function getOffscreenX(x) {
  return x > SCENE_WIDTH / 2 ? SCENE_WIDTH + OFFSCREEN_MARGIN : -OFFSCREEN_MARGIN;
}

function interpolateArm(fromArm, toArm, progress) {
  const joints = JOINT_NAMES.map((name) => [
    name,
    interpolateNumber(fromArm[name], toArm[name], progress),
  ]);
  return { ...toArm, ...Object.fromEntries(joints) };
}

function animateArms({ fromPose = 'stand', pose = 'stand', poseSeconds }) {
  const progress = easeInOut(calculateProgress(poseSeconds, POSE_CHANGE_SECONDS));
  const leftArm = interpolateArm(poses[fromPose].leftArm, poses[pose].leftArm, progress);
  const rightArm = interpolateArm(poses[fromPose].rightArm, poses[pose].rightArm, progress);
  const swing = sampleWave(poseSeconds, 1.6) * 4;
  if (pose === 'wave' || pose === 'cheer') {
    rightArm.handX += swing;
  }
  if (pose === 'cheer') {
    leftArm.handX -= swing;
  }
  return { leftArm, rightArm };
}

/** A character's `reaction` replaces its expression and pose about halfway through the shot. */
function getPoseState(character, previous, shot, seconds) {
  const reactionSeconds = seconds - (shot.end - shot.start) * REACTION_SHOT_FRACTION;
  if (character.reaction && reactionSeconds >= 0) {
    return { ...character.reaction, fromPose: character.pose, poseSeconds: reactionSeconds };
  }
  const fromPose = (previous?.reaction ?? previous ?? character).pose;
  return { expression: character.expression, pose: character.pose, fromPose, poseSeconds: seconds };
}

function animateWalk(fromX, toX, seconds) {
  const duration = Math.max(Math.abs(toX - fromX) / WALK_UNITS_PER_SECOND, MIN_WALK_SECONDS);
  const progress = calculateProgress(seconds, duration);
  const stride = fromX === toX ? 0 : sampleWave(seconds, 2) * Math.sin(progress * Math.PI);
  return { x: interpolateNumber(fromX, toX, easeInOut(progress)), stride };
}

function calculateOffsetY(name, { pose, poseSeconds }, stride, videoSeconds) {
  if (name === 'flick' || name === 'stranger') {
    return sampleWave(videoSeconds, 0.5) * 4;
  }
  const jump = pose === 'cheer' ? sampleWave(calculateProgress(poseSeconds, 1), 1) : 0;
  return -Math.abs(stride) * 3 - Math.abs(jump) * 8;
}

function animateCharacter(character, { shot, previousShot, seconds }) {
  const { name } = character;
  const previous = previousShot?.characters.find((candidate) => candidate.name === name);
  const isEntering = previousShot ? !previous : character.isEntering;
  const fromX = isEntering ? getOffscreenX(character.x) : (previous ?? character).x;
  const { x, stride } = animateWalk(fromX, character.x, seconds);
  const poseState = getPoseState(character, previous, shot, seconds);
  const videoSeconds = shot.start + seconds;
  // The offset from the name keeps characters from blinking together.
  const blinkSeconds = (videoSeconds + name.charCodeAt(0)) % BLINK_INTERVAL_SECONDS;
  return {
    name,
    x,
    offsetY: calculateOffsetY(name, poseState, stride, videoSeconds),
    isOnScreen: character.isOnScreen,
    isMirrored: character.x > SCENE_WIDTH / 2,
    expression: poseState.expression,
    pose: poseState.pose,
    arms: animateArms(poseState),
    strideAngle: stride * 16,
    wingAngle: 26 + sampleWave(videoSeconds, 4) * 12,
    isBlinking: blinkSeconds < BLINK_SECONDS,
  };
}

/**
 * Returns `Character` props at `seconds` into `shot`. `previousShot` is set when the backdrop is
 * unchanged: characters then walk from their previous position, and those not in `shot` leave.
 */
export function animateCharacters({ shot, previousShot, seconds }) {
  const names = shot.characters.map(({ name }) => name);
  const leavingCharacters = (previousShot?.characters ?? [])
    .filter(({ name }) => !names.includes(name))
    .map(({ reaction, ...character }) => ({
      ...character,
      ...reaction,
      x: getOffscreenX(character.x),
    }));
  const characters = [...leavingCharacters, ...shot.characters];
  const framing = selectFraming(characters.map(({ name }) => name));
  return characters.map((character) => ({
    ...animateCharacter(character, { shot, previousShot, seconds }),
    framing,
  }));
}
