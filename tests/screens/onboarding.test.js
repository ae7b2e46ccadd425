import { screen } from '@testing-library/react-native';
import { pressControl, readStoredState, renderApp, restartApp } from '../support/renderApp';

test('the region defaults to the device locale', async () => {
  await renderApp({ isOnboarded: false });

  expect(screen.getByRole('button', { name: /United Kingdom/ })).toBeOnTheScreen();
});

test('the chosen region and read-aloud preference are saved', async () => {
  await renderApp({ isOnboarded: false });

  await pressControl(/United Kingdom/);
  await pressControl('New Zealand', 'radio');
  await pressControl('Done');
  await pressControl(/Read things aloud/, 'switch');
  await pressControl('Get started');

  expect(await readStoredState('settings')).toMatchObject({ regionCode: 'NZ', ttsEnabled: false });
});

test('onboarding is not shown again after a restart', async () => {
  await renderApp({ isOnboarded: false });
  await pressControl('Get started');

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
