import { z } from 'zod/v3';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

export const useQuickCheckStore = createPersistedStore({
  name: 'quickCheck',
  schema: z.object({}),
  defaults: {},
});
