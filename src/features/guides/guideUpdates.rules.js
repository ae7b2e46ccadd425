import { GUIDE_SCHEMA_VERSION } from '@/content/guides';

export const GUIDE_CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

function hasUniqueIds(records) {
  return new Set(records.map((record) => record.id)).size === records.length;
}

function hasValidSigns({ content, signs }) {
  const coversText = ({ rangeStart, rangeEnd }) =>
    rangeEnd <= content.length && content.slice(rangeStart, rangeEnd).trim() !== '';
  return content.trim() !== '' && hasUniqueIds(signs) && signs.every(coversText);
}

/** Checks the constraints between fields, which the OpenAPI schema cannot express. */
export function isGuideConsistent({ practice, quiz }) {
  return (
    hasUniqueIds(practice) &&
    practice.every(hasValidSigns) &&
    quiz.every((question) => question.correctIndex < question.options.length)
  );
}

/** Returns the highest `contentVersion` of each guide, in order of first appearance. */
export function selectLatestGuides(guides) {
  const guidesById = new Map();
  for (const guide of guides) {
    const latestVersion = guidesById.get(guide.id)?.contentVersion ?? 0;
    if (guide.contentVersion > latestVersion) guidesById.set(guide.id, guide);
  }
  return [...guidesById.values()];
}

/**
 * Returns the downloaded guides to keep after receiving `manifest`: only those that are newer than
 * the bundled ones. A manifest with another schema version or an inconsistent guide adds nothing.
 */
export function applyManifest({ manifest, bundledGuides, downloadedGuides }) {
  const isUsable =
    manifest.schemaVersion === GUIDE_SCHEMA_VERSION &&
    hasUniqueIds(manifest.guides) &&
    manifest.guides.every(isGuideConsistent);
  if (!isUsable) return downloadedGuides;
  const latestGuides = selectLatestGuides([
    ...bundledGuides,
    ...downloadedGuides,
    ...manifest.guides,
  ]);
  return latestGuides.filter((guide) => !bundledGuides.includes(guide));
}

export function listImageAssetNames(guides) {
  const chapters = guides.flatMap((guide) => guide.chapters);
  return [...new Set(chapters.flatMap((chapter) => chapter.image?.assetName ?? []))];
}
