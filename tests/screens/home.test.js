import { screen } from '@testing-library/react-native';
import { createProgressRecords } from '../support/progress';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('@/content/kids/g1', () => {
  throw new Error("children's content must not load at start-up");
});

test("start-up waits for no request and loads no children's content", async () => {
  await renderApp({ records: createProgressRecords(), alertsScenario: 'slow' });

  expect(screen.getByRole('button', { name: /Get help now/ })).toBeOnTheScreen();
});

test('the current fix shows its steps and minutes left', async () => {
  await renderApp({ records: createProgressRecords() });

  expect(screen.getByRole('button', { name: /Your current fix/ })).toHaveTextContent(
    /^2\/\d.*minutes left/,
  );
});

test('guides are suggested when nothing has started', async () => {
  await renderApp({ alertsScenario: 'empty' });

  await pressControl(/Fake websites/);

  expect(screen).toHavePathname('/guides/fake-websites');
});

test('the newest alert opens', async () => {
  await renderApp();

  await pressControl(/Fake parcel texts/);

  expect(screen).toHavePathname('/alerts/sample-parcel-texts');
});

test.each(['/', '/guides', '/alerts', '/settings'])(
  'the first help step is two taps from %s',
  async (path) => {
    await renderApp({ path });

    await pressControl(/Get help/);
    await pressControl(/Suspicious call/);

    expect(screen.getByRole('heading', { name: /Hang up/ })).toBeOnTheScreen();
  },
);
