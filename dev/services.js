import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createAlertsSource } from '@/lib/api/alertsSource';
import { createDeviceNetwork } from '@/lib/device/network';
import { createDeviceServices } from '@/lib/device/services';
import { deviceSpeech } from '@/lib/device/speech';
import { createBrowserAccessibility } from './browserAccessibility';
import { createBrowserFiles } from './browserFiles';
import { createFakeAlertsSource } from './fakes/alertsSource';
import { createFakeNetwork } from './fakes/network';
import { createFakeSpeech } from './fakes/speech';

const DEV_API_PORT = 8000;

/** The API runs on the computer that serves the bundle, which a phone knows by its LAN address. */
function getDevApiUrl() {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return `http://${host}:${DEV_API_PORT}`;
}

function createBrowserServices(apiUrl) {
  return {
    accessibility: createBrowserAccessibility(),
    alertsSource: createAlertsSource(apiUrl),
    files: createBrowserFiles(),
    network: createDeviceNetwork(),
    speech: deviceSpeech,
  };
}

/** The real services, except for what a browser lacks and for each fake that an option asks for. */
export function createDevServices({ apiUrl = getDevApiUrl(), alertsScenario, isOnline, voices }) {
  const services =
    Platform.OS === 'web' ? createBrowserServices(apiUrl) : createDeviceServices(apiUrl);
  if (alertsScenario) services.alertsSource = createFakeAlertsSource(alertsScenario);
  if (isOnline !== undefined) services.network = createFakeNetwork(isOnline);
  if (voices) services.speech = createFakeSpeech(voices);
  return services;
}
