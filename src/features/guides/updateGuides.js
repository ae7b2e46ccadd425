import { ZodError } from 'zod/v3';
import { listImageAssetNames } from './guideUpdates.rules';
import {
  recordUpdateCheck,
  saveManifest,
  selectCurrentGuides,
  useGuideUpdatesStore,
} from './guideUpdates.store';

async function downloadManifest(alertsSource) {
  try {
    saveManifest(await alertsSource.fetchGuideManifest());
  } catch (error) {
    // An invalid reply counts as the day's check: another request would return the same body.
    if (!(error instanceof ZodError)) throw error;
  }
}

/**
 * The images of all guides are requested together, so that no request reveals what the user reads.
 * A failed download is repeated at the next check.
 */
function downloadMissingImages(guides, { alertsSource, files }) {
  const missingAssetNames = listImageAssetNames(guides).filter(
    (assetName) => files.getAssetUri(assetName) === null,
  );
  return Promise.allSettled(
    missingAssetNames.map((assetName) =>
      files.downloadAsset(assetName, alertsSource.getAssetUrl(assetName)),
    ),
  );
}

/** Saves newer guides and their images, and resolves with all guides. Rejects if the request fails. */
export async function updateGuides(services) {
  await downloadManifest(services.alertsSource);
  const guides = selectCurrentGuides(useGuideUpdatesStore.getState());
  await downloadMissingImages(guides, services);
  recordUpdateCheck();
  return guides;
}
