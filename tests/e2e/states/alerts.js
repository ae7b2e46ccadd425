import { createSampleAlertList } from '../../../dev/sampleAlerts';

const alertList = createSampleAlertList();
const records = {
  alerts: { cache: { ...alertList, regionCode: 'GB', fetchedAt: alertList.updatedAt } },
};

export const states = [
  { name: 'alerts-list', path: '/alerts' },
  { name: 'alerts-loading', path: '/alerts', alertsScenario: 'slow' },
  { name: 'alerts-empty', path: '/alerts', alertsScenario: 'empty' },
  { name: 'alerts-offline-saved', path: '/alerts', records, isOnline: false },
  { name: 'alerts-offline-unsaved', path: '/alerts', isOnline: false },
  { name: 'alerts-server-error', path: '/alerts', records, alertsScenario: 'server-error' },
  { name: 'alerts-detail', path: '/alerts/sample-parcel-texts', records },
  { name: 'alerts-detail-missing', path: '/alerts/withdrawn', records },
  { name: 'alerts-server-error-unsaved', path: '/alerts', alertsScenario: 'server-error' },
];
