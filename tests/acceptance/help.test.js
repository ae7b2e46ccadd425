import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';

test('acceptance 1: on a fresh offline install, "Clicked a link" shows steps and regional helplines', async () => {
  await renderApp({ isOnboarded: false, isOnline: false, alertsScenario: 'network-error' });

  await pressControl('Get started');
  await pressControl(/Get help now/);
  await pressControl(/Clicked a link/);

  expect(screen.getByRole('heading', { name: 'Close the page' })).toBeOnTheScreen();
  expect(screen.getByText('Dial 0300 123 2040')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Call Report Fraud/ })).toBeOnTheScreen();
});
