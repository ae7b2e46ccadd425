export const LOCKOUT_SECONDS = 30;

const MAX_WRONG_ANSWERS = 3;
const MIN_FACTOR = 6;
const MAX_FACTOR = 12;

/** Maps two random unsigned integers to two factors from 6 to 12. */
export function createFactors(randomIntegers) {
  return Array.from(
    randomIntegers,
    (integer) => MIN_FACTOR + (integer % (MAX_FACTOR - MIN_FACTOR + 1)),
  );
}

export function isCorrectAnswer([firstFactor, secondFactor], answerText) {
  return Number(answerText) === firstFactor * secondFactor;
}

export function createLockoutDeadline(now) {
  return new Date(now + LOCKOUT_SECONDS * 1000).toISOString();
}

export function applyWrongAnswer({ wrongAnswerCount }, now) {
  if (wrongAnswerCount + 1 < MAX_WRONG_ANSWERS) {
    return { wrongAnswerCount: wrongAnswerCount + 1, lockedUntil: null };
  }
  return { wrongAnswerCount: 0, lockedUntil: createLockoutDeadline(now) };
}

/** The result exceeds LOCKOUT_SECONDS when the clock was moved back. */
export function getLockoutSecondsLeft(lockedUntil, now) {
  if (lockedUntil === null) return 0;
  return Math.max(0, Math.ceil((Date.parse(lockedUntil) - now) / 1000));
}
