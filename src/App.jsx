import { ExpoRoot } from 'expo-router';
import { ServicesContext } from '@/providers/ServicesContext';

const routeContext = require.context('../app', true, /\.jsx?$/);

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
