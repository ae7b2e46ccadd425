import axios from 'axios';
import { zAlertList, zGuideManifest } from './schemas.gen';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * The AlertsSource: the app's only API client. Each fetch resolves with a validated body, and
 * rejects on a timeout, an error status or a body that does not match the OpenAPI schema.
 */
export function createAlertsSource(baseUrl) {
  async function fetchBody(path, params) {
    const response = await axios.get(path, {
      baseURL: baseUrl,
      params,
      withCredentials: false,
      // On iOS, axios's `timeout` restarts with each byte, so an endless reply would never fail.
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return response.data;
  }

  return {
    fetchAlerts: async (regionCode) =>
      zAlertList.parse(await fetchBody('/alerts', { region: regionCode })),
    fetchGuideManifest: async () => zGuideManifest.parse(await fetchBody('/guides/manifest')),
    getAssetUrl: (assetName) =>
      axios.getUri({ baseURL: baseUrl, url: `/assets/${encodeURIComponent(assetName)}` }),
  };
}
