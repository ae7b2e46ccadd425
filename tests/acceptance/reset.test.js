import { screen } from '@testing-library/react-native';
import { createProgressRecords } from '../support/progress';
import { pressControl, readStoredState, renderApp, typeText } from '../support/renderApp';

test('acceptance 12: a confirmed reset clears scores, fixes and profiles, and Home is empty', async () => {
  await renderApp({ records: createProgressRecords() });
  expect(screen.getByText('Your current fix')).toBeOnTheScreen();

  await pressControl('Settings', 'tab');
  await pressControl(/Reset all progress/);
  await typeText('Type RESET to confirm', ' reset ');
  await pressControl('Delete everything');

  expect(screen.getByRole('button', { name: /Take the quick check/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /United Kingdom/ })).toHaveTextContent(/Change/);
  expect(screen.queryByText('Your current fix')).not.toBeOnTheScreen();
  for (const storeName of ['quickCheck', 'fixes', 'guideProgress', 'children']) {
    expect(await readStoredState(storeName)).toBeUndefined();
  }
});
