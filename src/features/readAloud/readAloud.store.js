import { create } from 'zustand';

export const useReadAloudStore = create(() => ({ voices: [], hasShownSilentModeHint: false }));
