import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { bundledGuides } from '@/content/guides';
import { selectCurrentGuides, useGuideUpdatesStore } from '@/features/guides/guideUpdates.store';
import { useGuideUpdates } from '@/features/guides/useGuideUpdates';
import { zGuideManifest } from '@/lib/api/schemas.gen';
import { ServicesContext } from '@/providers/ServicesContext';
import { createFakeAlertsSource } from '../../dev/fakes/alertsSource';
import { createFakeFiles } from '../../dev/fakes/files';
import { createFakeNetwork } from '../../dev/fakes/network';
import { guideWithImage } from '../support/guides';
import { advanceTime, changeAppState } from '../support/renderApp';

/** Like the real source, this one rejects `guides` that do not match the schema. */
function createServices(guides = [guideWithImage]) {
  const fetchGuideManifest = jest.fn(async () =>
    zGuideManifest.parse({ schemaVersion: 1, guides }),
  );
  return {
    alertsSource: { ...createFakeAlertsSource(), fetchGuideManifest },
    files: createFakeFiles(),
    network: createFakeNetwork(),
  };
}

/** Mounts the hook as a launch does: with a new query cache, over the state in storage. */
async function launchHook(services) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  await useGuideUpdatesStore.loadState();
  renderHook(useGuideUpdates, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  await advanceTime();
}

const getCurrentGuides = () => selectCurrentGuides(useGuideUpdatesStore.getState());
const shiftClock = (hours) => jest.setSystemTime(addHours(new Date(), hours));

beforeEach(() => jest.useFakeTimers());

test('an accepted update survives an offline restart', async () => {
  await launchHook(createServices());
  await launchHook({ ...createServices([]), network: createFakeNetwork(false) });
  expect(getCurrentGuides()[0]).toEqual(guideWithImage);
});

test('an invalid manifest leaves the bundled guides in place', async () => {
  await launchHook(createServices([{ ...guideWithImage, quiz: [] }]));
  expect(getCurrentGuides()).toEqual(bundledGuides);
});

test.each([
  ['23 hours later make no request', 23, 1],
  ['24 hours later make one request', 24, 2],
  ['after the clock moved back make one request', -1000, 2],
])('two more launches %s', async (_name, hours, expectedRequestCount) => {
  const services = createServices();
  await launchHook(services);

  shiftClock(hours);
  await launchHook(services);
  await launchHook(services);

  expect(services.alertsSource.fetchGuideManifest).toHaveBeenCalledTimes(expectedRequestCount);
});

test('an invalid manifest is not requested again on the same day', async () => {
  const services = createServices([{}]);
  await launchHook(services);
  await changeAppState('active');
  expect(services.alertsSource.fetchGuideManifest).toHaveBeenCalledTimes(1);
});

test('a failed request is repeated on return to the foreground', async () => {
  const services = createServices();
  services.alertsSource.fetchGuideManifest.mockRejectedValueOnce(new Error('Network Error'));
  await launchHook(services);
  await changeAppState('active');
  expect(getCurrentGuides()[0]).toEqual(guideWithImage);
});

test('an offline launch waits for the connection before it checks', async () => {
  const services = { ...createServices(), network: createFakeNetwork(false) };
  await launchHook(services);
  expect(services.alertsSource.fetchGuideManifest).not.toHaveBeenCalled();

  act(() => services.network.setIsOnline(true));
  await advanceTime();

  expect(services.alertsSource.fetchGuideManifest).toHaveBeenCalledTimes(1);
});

test('chapter images are downloaded with the manifest', async () => {
  const services = createServices();
  await launchHook(services);
  expect([...services.files.assetUrls.values()]).toEqual(['/assets/parcel-text.png']);
});

describe('after a failed image download', () => {
  let services;

  beforeEach(() => {
    services = createServices();
    jest.spyOn(services.files, 'downloadAsset').mockRejectedValueOnce(new Error('Network Error'));
    return launchHook(services);
  });

  test('the guide is still saved', () => {
    expect(getCurrentGuides()[0]).toEqual(guideWithImage);
  });

  test('the next check downloads the image', async () => {
    shiftClock(24);
    await changeAppState('active');
    expect(services.files.getAssetUri('parcel-text.png')).not.toBeNull();
  });
});
