import { createSampleAlertList } from '../sampleAlerts';

const SLOW_RESPONSE_MS = 8000;

const SCENARIOS = {
  sample: async () => createSampleAlertList(),
  empty: async () => ({ updatedAt: null, alerts: [] }),
  slow: () =>
    new Promise((resolve) => setTimeout(() => resolve(createSampleAlertList()), SLOW_RESPONSE_MS)),
  'network-error': () => Promise.reject(new Error('Network Error')),
  'server-error': () => Promise.reject(new Error('Request failed with status code 500')),
};

/** An AlertsSource without a server. `scenario` is a key of SCENARIOS and may be reassigned. */
export function createFakeAlertsSource(scenario = 'sample') {
  if (!(scenario in SCENARIOS)) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, got ${scenario}`,
    );
  }
  const source = {
    scenario,
    guideManifest: { schemaVersion: 1, guides: [] },
    requestedRegionCodes: [],
    manifestRequestCount: 0,
    fetchAlerts(regionCode) {
      source.requestedRegionCodes.push(regionCode);
      return SCENARIOS[source.scenario]();
    },
    async fetchGuideManifest() {
      source.manifestRequestCount += 1;
      await SCENARIOS[source.scenario]();
      return source.guideManifest;
    },
    getAssetUrl: (assetName) => `/assets/${assetName}`,
  };
  return source;
}
