import { z } from 'zod/v3';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

export const useFixesStore = createPersistedStore({
  name: 'fixes',
  schema: z.object({}),
  defaults: {},
});
