import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  date,
  integer,
  record,
  string,
  subarray,
  uuid,
} from 'fast-check';
import { exportedStores } from '@/features/storage/persistedStores';
import { resetStorage } from '@/features/storage/resetStorage';
import { createProfile } from '../../../tests/support/children';
import { createAllDoneProgress } from '../../../tests/support/fixes';
import { createProgressRecords } from '../../../tests/support/progress';
import { createCheckResult } from '../../../tests/support/quickCheck';
import { getNicknameError } from '../kids/children.rules';
import { createExportFile, readExportFile, restoreRecords } from './backup';
import { serializeExport } from './backup.rules';

const sampleRecords = createProgressRecords();
const sampleText = serializeExport(sampleRecords, 0);

const timestamp = date({ min: new Date('2020'), max: new Date('2100'), noInvalidDate: true }).map(
  (value) => value.toISOString(),
);
const nickname = string({ unit: 'grapheme' }).filter((text) => getNicknameError(text) === null);
const arbitraryRecords = record({
  settings: constantFrom('GB', 'IN', 'ZZ').map((regionCode) => ({
    ...sampleRecords.settings,
    regionCode,
  })),
  quickCheck: record({
    results: array(
      record({ id: uuid(), takenAt: timestamp, overall: integer({ min: 0, max: 100 }) }).map(
        createCheckResult,
      ),
    ),
    draft: constantFrom(null, { questionIndex: 1, optionIndexByQuestionId: { skipped: null } }),
  }),
  fixes: record({ progress: subarray(createAllDoneProgress()) }),
  guideProgress: record({
    progress: constant(sampleRecords.guideProgress.progress),
    quizAttempts: array(
      record({ id: uuid(), guideId: string(), at: timestamp, score: integer({ min: 0, max: 5 }) }),
    ),
  }),
  children: record({
    profiles: array(
      record({ id: uuid(), nickname, ageGroup: constantFrom('g1', 'g5') }).map(createProfile),
    ),
    progress: array(record({ profileId: uuid(), activityId: string(), completedAt: timestamp })),
  }),
});

function getCurrentRecords() {
  return Object.fromEntries(exportedStores.map((store) => [store.storeName, store.getState()]));
}

test('export, reset and restore return the same records', async () => {
  const property = asyncProperty(arbitraryRecords, async (records) => {
    await restoreRecords(records);
    const { text } = createExportFile();

    await resetStorage();
    await restoreRecords(readExportFile(text).records);

    expect(getCurrentRecords()).toEqual(records);
  });

  await assert(property, { seed: 1 });
});

test('a file saved again with a byte order mark, indentation and CRLF reads the same', () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(sampleText), null, 2)}\n`.replaceAll(
    '\n',
    '\r\n',
  );

  expect(readExportFile(text).records).toEqual(sampleRecords);
});

test.each(['', 'null', '[]', '%PDF-1.7'])('the text "%s" is a wrong file', (text) => {
  expect(readExportFile(text)).toEqual({ error: 'wrongFile' });
});

test('a file with a score out of range is damaged', () => {
  expect(readExportFile(sampleText.replace('"overall":62', '"overall":620'))).toEqual({
    error: 'damaged',
  });
});
