import { z } from 'zod/v3';
import fixes from '@/content/fixes.json';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { zTimestamp } from '@/lib/storage/storedValue';

const zFixProgress = z.object({
  fixId: z.string(),
  state: z.enum(['not_started', 'active', 'paused', 'done']),
  stepsDone: z.array(z.string()),
  startedAt: zTimestamp.nullable(),
  doneAt: zTimestamp.nullable(),
});

export const useFixesStore = createPersistedStore({
  name: 'fixes',
  schema: z.object({ progress: z.array(zFixProgress) }),
  defaults: { progress: [] },
});

/** Saves the outcome of `transition`, one of startFix, completeFix, checkStep and uncheckStep. */
export function applyFixTransition(transition, { fix, stepId }) {
  useFixesStore.setState(({ progress }) => ({
    progress: transition(progress, { fix, stepId, fixes, now: new Date() }),
  }));
}
