import { createAlertsSource } from '@/lib/api/alertsSource';
import { createDeviceAccessibility } from './accessibility';
import { createDeviceFiles } from './files';
import { createDeviceNetwork } from './network';
import { deviceSpeech } from './speech';

/** Everything that a browser or a test must replace. Other libraries are imported directly. */
export function createDeviceServices(apiUrl) {
  return {
    accessibility: createDeviceAccessibility(),
    alertsSource: createAlertsSource(apiUrl),
    files: createDeviceFiles(),
    network: createDeviceNetwork(),
    speech: deviceSpeech,
  };
}
