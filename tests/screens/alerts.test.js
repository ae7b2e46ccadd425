import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { updateSettings } from '@/features/settings/settings.store';
import {
  advanceTime,
  changeAppState,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

const HOUR_MS = 60 * 60 * 1000;

function moveClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

async function pullToRefresh() {
  await act(screen.getByTestId('alert-list').props.refreshControl.props.onRefresh);
  await advanceTime();
}

async function changeRegion(regionCode) {
  act(() => updateSettings({ regionCode }));
  await advanceTime();
}

describe('refresh', () => {
  test('a restart within the hour makes no request', async () => {
    await renderApp();

    const { alertsSource } = await restartApp();

    expect(alertsSource.requestedRegionCodes).toEqual([]);
  });

  test.each([
    ['59 minutes later', HOUR_MS - 60_000, ['GB']],
    ['an hour later', HOUR_MS, ['GB', 'GB']],
    ['with the clock moved back', -HOUR_MS, ['GB', 'GB']],
  ])('a return to the foreground %s', async (_, offsetMs, expectedRequests) => {
    const { alertsSource } = await renderApp();

    moveClock(offsetMs);
    await changeAppState('active');

    expect(alertsSource.requestedRegionCodes).toEqual(expectedRequests);
  });

  test('a pull always makes a request', async () => {
    const { alertsSource } = await renderApp({ path: '/alerts' });

    await pullToRefresh();

    expect(alertsSource.requestedRegionCodes).toEqual(['GB', 'GB']);
  });

  test('a region change always makes a request', async () => {
    const { alertsSource } = await renderApp();

    await changeRegion('US');

    expect(alertsSource.requestedRegionCodes).toEqual(['GB', 'US']);
  });

  test('alerts load when the connection returns', async () => {
    const { network } = await renderApp({ path: '/alerts', isOnline: false });

    act(() => network.setIsOnline(true));
    await advanceTime();

    expect(screen.getByText('Fake parcel texts')).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('a skeleton shows during the first request', async () => {
    await renderApp({ path: '/alerts', alertsScenario: 'slow' });

    expect(screen.getByRole('progressbar', { name: 'Loading alerts' })).toBeOnTheScreen();
  });

  test('an empty list has its own message', async () => {
    await renderApp({ path: '/alerts', alertsScenario: 'empty' });

    expect(screen.getByText('No alerts right now')).toBeOnTheScreen();
  });

  test("another region's alerts are filtered out", async () => {
    await renderApp({ path: '/alerts' });

    expect(screen.queryByText('Unpaid toll texts')).not.toBeOnTheScreen();
  });

  test('a server error keeps the saved list under a banner that does not say offline', async () => {
    const { alertsSource } = await renderApp({ path: '/alerts' });
    alertsSource.scenario = 'server-error';

    await pullToRefresh();

    expect(screen.getByText('Fake parcel texts')).toBeOnTheScreen();
    expect(screen.getByText(/^We couldn't get the latest alerts/)).toBeOnTheScreen();
  });

  test("one region's saved list is never shown for another", async () => {
    const { alertsSource } = await renderApp({ path: '/alerts' });
    alertsSource.scenario = 'network-error';

    await changeRegion('US');

    expect(screen.queryByText('Fake parcel texts')).not.toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('the credited source opens in the in-app browser', async () => {
    await renderApp({ path: '/alerts' });
    await pressControl(/Fake parcel texts/);

    await pressControl(/Source: Example Consumer Office/);

    expect(openBrowserAsync).toHaveBeenCalledWith('https://consumer-office.example/parcel-texts');
  });

  test('the related guide opens', async () => {
    await renderApp({ path: '/alerts/sample-parcel-texts' });

    await pressControl(/Learn to spot this scam/);

    expect(screen).toHavePathname('/guides/phishing');
  });

  test('an alert that is no longer listed says so', async () => {
    await renderApp({ path: '/alerts/withdrawn' });

    expect(screen.getByText('This alert is no longer listed')).toBeOnTheScreen();
  });
});
