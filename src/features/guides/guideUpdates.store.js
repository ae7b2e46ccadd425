import { z } from 'zod/v3';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

export const useGuideUpdatesStore = createPersistedStore({
  name: 'guideUpdates',
  schema: z.object({}),
  defaults: {},
});
