import { createStore } from 'zustand';

export function createFakeNetwork(isOnline = true) {
  const { getState, setState, subscribe } = createStore(() => isOnline);
  return { getIsOnline: getState, setIsOnline: setState, subscribe };
}
