export const ALERT_REFRESH_INTERVAL_MS = 60 * 60 * 1000;

const ALL_REGIONS_CODE = 'all';

/** Returns the alerts for `regionCode` or for all regions, newest first. */
export function selectRegionAlerts(alerts, regionCode) {
  return alerts
    .filter(
      ({ regionCodes }) =>
        regionCodes.includes(regionCode) || regionCodes.includes(ALL_REGIONS_CODE),
    )
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));
}

/** Returns why the list may be out of date: 'offline', 'unreachable' or null. */
export function getConnectionProblem({ isOnline, hasRequestFailed }) {
  if (!isOnline) return 'offline';
  return hasRequestFailed ? 'unreachable' : null;
}
