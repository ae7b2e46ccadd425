import { useStorageStatusStore } from '@/lib/storage/storageStatus.store';
import { persistedStores } from './persistedStores';

const FAULTS_BY_SEVERITY = ['unsaved', 'unreadable', 'damaged'];

function selectWorstFault(faultsByStore) {
  return FAULTS_BY_SEVERITY.find((fault) => Object.values(faultsByStore).includes(fault));
}

function retrySave() {
  const faultsByStore = useStorageStatusStore.getState();
  for (const store of persistedStores) {
    if (faultsByStore[store.storeName] === 'unsaved') store.saveState();
  }
}

export function useStorageFault() {
  return { fault: useStorageStatusStore(selectWorstFault), retrySave };
}
