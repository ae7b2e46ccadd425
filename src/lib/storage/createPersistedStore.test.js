import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import { createPersistedStore } from './createPersistedStore';
import { useStorageStatusStore } from './storageStatus.store';

const STORAGE_KEY = 'porchlight:scores';

function createScoreStore() {
  return createPersistedStore({
    name: 'scores',
    schema: z.object({ scores: z.array(z.number()), label: z.string() }),
    defaults: { scores: [], label: 'default' },
  });
}

async function loadScoreStore(storedText) {
  await AsyncStorage.setItem(STORAGE_KEY, storedText);
  const store = createScoreStore();
  await store.loadState();
  return store;
}

function serializeState(state, version = 1) {
  return JSON.stringify({ version, state });
}

function getFault() {
  return useStorageStatusStore.getState().scores;
}

test('a change is saved with the storage version', async () => {
  const store = await loadScoreStore(serializeState({}));

  store.setState({ scores: [1] });

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(
    serializeState({ scores: [1], label: 'default' }),
  );
});

test('nothing is written before the store has loaded', () => {
  createScoreStore().setState({ scores: [1] });

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('one invalid record leaves the other records and fields intact', async () => {
  const store = await loadScoreStore(serializeState({ scores: [1, 'invalid', 3], label: 'kept' }));

  expect(store.getState()).toEqual({ scores: [1, 3], label: 'kept' });
});

test.each([
  ['truncated JSON', '{"version":1,"sta'],
  ['an invalid field', serializeState({ scores: null })],
  ['an unknown version', serializeState({ scores: [1] }, 2)],
])('a value with %s is set aside and reported', async (_, storedText) => {
  await loadScoreStore(storedText);

  const backupKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('damaged:scores'));
  expect(await AsyncStorage.getItem(backupKey)).toBe(storedText);
  expect(getFault()).toBe('damaged');
});

test('a damaged value that cannot be set aside is not overwritten', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, 'damaged');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  const store = createScoreStore();
  await store.loadState();

  store.setState({ scores: [1] });

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe('damaged');
});

test('a value that could not be read is not overwritten', async () => {
  const storedText = serializeState({ scores: [1] });
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database locked'));
  const store = await loadScoreStore(storedText);

  store.setState({ scores: [2] });

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(storedText);
});
