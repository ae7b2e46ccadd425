import { createUpdatedGuide } from '../../../tests/support/guides';
import { applyManifest, selectLatestGuides } from './guideUpdates.rules';

const createVersion = (contentVersion, overrides) =>
  createUpdatedGuide({ contentVersion, ...overrides });
const bundledGuide = createVersion(2);
const [practiceItem] = bundledGuide.practice;

function applyGuides(guides, { schemaVersion = 1, downloadedGuides = [] } = {}) {
  return applyManifest({
    manifest: { schemaVersion, guides },
    bundledGuides: [bundledGuide],
    downloadedGuides,
  });
}

test('a guide with a higher contentVersion is kept', () => {
  expect(applyGuides([createVersion(3)])).toEqual([createVersion(3)]);
});

test('each guide of a manifest is compared separately', () => {
  const addedGuide = createVersion(1, { id: 'added' });
  expect(applyGuides([createVersion(1), addedGuide])).toEqual([addedGuide]);
});

test('a copy of a bundled version is not stored', () => {
  expect(applyGuides([createVersion(2)])).toEqual([]);
});

test('an old download does not hide a newer bundled guide', () => {
  expect(selectLatestGuides([bundledGuide, createVersion(1)])).toEqual([bundledGuide]);
});

describe('an earlier download stays in place', () => {
  const downloadedGuides = [createVersion(4)];

  test('when the manifest has another schemaVersion', () => {
    expect(applyGuides([createVersion(5)], { schemaVersion: 2, downloadedGuides })).toEqual(
      downloadedGuides,
    );
  });

  test.each([
    ['no guides', []],
    ['an older version', [createVersion(3)]],
    ['a repeated guide id', [createVersion(5), createVersion(6)]],
    ['a repeated practice id', [createVersion(5, { practice: [practiceItem, practiceItem] })]],
    [
      'a sign outside its sample',
      [createVersion(5, { practice: [{ ...practiceItem, content: 'Short' }] })],
    ],
    [
      'a blank sample',
      [createVersion(5, { practice: [{ ...practiceItem, content: ' ', signs: [] }] })],
    ],
    [
      'an answer outside its options',
      [createVersion(5, { quiz: [{ options: ['Yes', 'No'], correctIndex: 2 }] })],
    ],
  ])('when the manifest has %s', (_name, guides) => {
    expect(applyGuides(guides, { downloadedGuides })).toEqual(downloadedGuides);
  });
});
