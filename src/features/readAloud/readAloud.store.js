import { create } from 'zustand';

/** `activeRequest` is `{ speakerId }` for the speech in progress: all screens share one engine. */
export const useReadAloudStore = create(() => ({
  voices: [],
  activeRequest: null,
  hasShownSilentModeHint: false,
}));

export function getActiveRequest() {
  return useReadAloudStore.getState().activeRequest;
}

export function setActiveRequest(activeRequest) {
  useReadAloudStore.setState({ activeRequest });
}
