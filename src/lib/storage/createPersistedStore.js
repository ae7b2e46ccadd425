import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { setStorageFault } from './storageStatus.store';
import { createStorageEntry, parseStoredValue, STORAGE_KEY_PREFIX } from './storedValue';

/**
 * Creates a zustand store whose state is saved after each change. The state holds data only, as
 * described by the zod object `schema`; actions are plain functions that call `setState`.
 *
 * zustand's `persist` middleware is not used: it writes defaults over a value that it could not
 * read, and does not report failed writes.
 */
export function createPersistedStore({ name, schema, defaults }) {
  const useStore = create(() => defaults);
  let status = 'loading';

  async function saveState() {
    if (status === 'loading') return;
    if (status === 'unreadable') {
      // Writing now would replace data that may still be intact.
      setStorageFault(name, 'unsaved');
      return;
    }
    try {
      await AsyncStorage.setItem(...createStorageEntry(name, useStore.getState()));
      setStorageFault(name, null);
    } catch {
      setStorageFault(name, 'unsaved');
    }
  }

  async function loadState() {
    status = 'loading';
    try {
      const text = await AsyncStorage.getItem(STORAGE_KEY_PREFIX + name);
      const { state, isDamaged } = parseStoredValue(text, { schema, defaults });
      useStore.setState(state, true);
      if (isDamaged) {
        await AsyncStorage.setItem(`${STORAGE_KEY_PREFIX}damaged:${name}:${Date.now()}`, text);
        await AsyncStorage.setItem(...createStorageEntry(name, state));
      }
      status = 'loaded';
      setStorageFault(name, isDamaged ? 'damaged' : null);
    } catch {
      status = 'unreadable';
      setStorageFault(name, 'unreadable');
    }
  }

  useStore.subscribe(saveState);
  return Object.assign(useStore, { storeName: name, schema, defaults, loadState, saveState });
}
