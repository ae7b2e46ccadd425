import { screen } from '@testing-library/react-native';
import { createChildSessionRecords } from '../support/children';
import { pressControl, renderApp } from '../support/renderApp';

// Both Home and Kids Home render a TileGrid.
jest.mock('@/components/common/TileGrid', () => ({
  TileGrid() {
    throw new Error('simulated render error');
  },
}));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a crashed screen shows the emergency number', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
});

test('Help opens from a crashed screen', async () => {
  await renderApp();

  await pressControl('Get help');

  expect(screen.getByRole('heading', { name: 'What is happening?' })).toBeOnTheScreen();
});

test("a crash in the children's area keeps the bar and opens the children's help", async () => {
  await renderApp({ records: createChildSessionRecords() });
  expect(screen.getByTestId('safeguarding-bar')).toBeOnTheScreen();

  await pressControl('Get help');

  expect(screen).toHavePathname('/kids/help');
});
