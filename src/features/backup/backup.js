import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'date-fns/format';
import { z } from 'zod/v3';
import { exportedStores, loadStores } from '@/features/storage/persistedStores';
import { createStorageEntry } from '@/lib/storage/storedValue';
import { EXPORT_FORMAT, parseExport, serializeExport } from './backup.rules';

function mapStoresByName(getValue) {
  return Object.fromEntries(exportedStores.map((store) => [store.storeName, getValue(store)]));
}

export function createExportFile() {
  const now = Date.now();
  return {
    fileName: `${EXPORT_FORMAT}-${format(now, 'yyyy-MM-dd')}.json`,
    text: serializeExport(
      mapStoresByName((store) => store.getState()),
      now,
    ),
  };
}

export function readExportFile(text) {
  return parseExport(text, z.object(mapStoresByName((store) => store.schema)));
}

/** Replaces the stored records. If the write fails, it rejects and the current records remain. */
export async function restoreRecords(records) {
  try {
    await AsyncStorage.multiSet(
      Object.entries(records).map(([name, state]) => createStorageEntry(name, state)),
    );
  } catch (error) {
    // multiSet is not atomic on iOS, so any key that it did write is written back.
    await Promise.all(exportedStores.map((store) => store.saveState()));
    throw error;
  }
  await loadStores(exportedStores);
}
