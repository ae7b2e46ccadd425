import { createStorageEntry } from '@/lib/storage/storedValue';

const ONBOARDED_SETTINGS = { regionCode: 'GB', onboardedAt: '2027-01-01T09:00:00Z' };

/** Converts `records`, a partial state for each store name, to storage entries. */
export function createStorageEntries({ records = {}, isOnboarded = true }) {
  const settings = { ...ONBOARDED_SETTINGS, ...records.settings };
  const allRecords = isOnboarded ? { ...records, settings } : records;
  return Object.entries(allRecords).map(([name, state]) => createStorageEntry(name, state));
}
