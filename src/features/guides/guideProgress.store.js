import { z } from 'zod/v3';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

export const useGuideProgressStore = createPersistedStore({
  name: 'guideProgress',
  schema: z.object({}),
  defaults: {},
});
