import { z } from 'zod/v3';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { zTimestamp } from '@/lib/storage/storedValue';
import { applyWrongAnswer } from './grownUpCheck.rules';

const NO_SESSION = { profileId: null, wrongAnswerCount: 0, lockedUntil: null };

/** It is stored so that a restart neither leaves the children's area nor shortens a lockout. */
export const useChildSessionStore = createPersistedStore({
  name: 'childSession',
  schema: z.object({
    profileId: z.string().nullable(),
    wrongAnswerCount: z.number().int().nonnegative(),
    lockedUntil: zTimestamp.nullable(),
  }),
  defaults: NO_SESSION,
});

export function startChildSession(profileId) {
  useChildSessionStore.setState({ ...NO_SESSION, profileId });
}

export function endChildSession() {
  useChildSessionStore.setState(NO_SESSION);
}

export function recordWrongAnswer() {
  useChildSessionStore.setState((session) => applyWrongAnswer(session, Date.now()));
}

export function setLockoutDeadline(lockedUntil) {
  useChildSessionStore.setState({ lockedUntil });
}
