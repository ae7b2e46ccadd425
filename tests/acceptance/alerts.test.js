import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

test('acceptance 7: after an offline restart, saved alerts show with their date and a banner', async () => {
  await renderApp();

  await restartApp({ isOnline: false, alertsScenario: 'network-error' });
  await pressControl('Alerts', 'tab');

  expect(screen.getByRole('button', { name: /Copycat savings firms/ })).toBeOnTheScreen();
  expect(screen.getByText(/^Updated yesterday at/)).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});

test('acceptance 8: on a first launch offline, Alerts says that they appear when online', async () => {
  await renderApp({ isOnboarded: false, isOnline: false, alertsScenario: 'network-error' });

  await pressControl('Get started');
  await pressControl('Alerts', 'tab');

  expect(screen.getByText("Alerts will appear when you're online.")).toBeOnTheScreen();
});
