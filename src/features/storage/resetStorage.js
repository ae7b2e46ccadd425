import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSettingsStore } from '@/features/settings/settings.store';
import { createStorageEntry, STORAGE_KEY_PREFIX } from '@/lib/storage/storedValue';
import { loadStores, persistedStores } from './persistedStores';

/** Deletes every key that the app owns, then stores default settings so that Home stays open. */
export async function resetStorage() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));

  const settings = { ...useSettingsStore.defaults, onboardedAt: new Date().toISOString() };
  await AsyncStorage.setItem(...createStorageEntry(useSettingsStore.storeName, settings));
  await loadStores(persistedStores);
}
