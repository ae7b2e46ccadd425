import { create } from 'zustand';

/**
 * Maps the name of each persisted store to its current fault, or null:
 * 'damaged' (invalid data was set aside), 'unreadable' (the read failed) or 'unsaved'.
 */
export const useStorageStatusStore = create(() => ({}));

export function setStorageFault(storeName, fault) {
  useStorageStatusStore.setState({ [storeName]: fault });
}
