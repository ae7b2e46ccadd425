import { createAllDoneProgress } from '../../support/fixes';
import { createProgressRecords } from '../../support/progress';

const records = createProgressRecords();

export const states = [
  { name: 'home-empty' },
  { name: 'home-progress', records },
  { name: 'home-all-done', records: { ...records, fixes: { progress: createAllDoneProgress() } } },
  { name: 'home-damaged-record', records: { fixes: { progress: 'damaged' } } },
];
