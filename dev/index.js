import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createDevServices } from './services';

// Browser tests set `previewOptions` before the page loads.
const services = createDevServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  alertsScenario: process.env.EXPO_PUBLIC_ALERTS_SCENARIO,
  ...globalThis.previewOptions,
});

registerRootComponent(() => <App services={services} />);
