import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { zGuideManifest } from '@/lib/api/schemas.gen';
import { createFakeAlertsSource } from '../../dev/fakes/alertsSource';
import { createFakeFiles } from '../../dev/fakes/files';
import { createUpdatedGuide, phishingGuide } from '../support/guides';
import { advanceTime, changeAppState, renderApp, restartApp } from '../support/renderApp';

const GUIDE_PATH = '/guides/phishing';
const CHAPTER_PATH = '/guides/phishing/chapters/1';

const image = { assetName: 'parcel-text.png', altText: 'A fake parcel text' };
const updatedGuide = createUpdatedGuide({
  chapters: [{ title: 'A new chapter', body: 'New text.', image }],
});

/** Like the real source, the fake one rejects `guides` that do not match the schema. */
function createServices(guides = [updatedGuide]) {
  const fetchGuideManifest = jest.fn(async () =>
    zGuideManifest.parse({ schemaVersion: 1, guides }),
  );
  return {
    alertsSource: { ...createFakeAlertsSource(), fetchGuideManifest },
    files: createFakeFiles(),
  };
}

describe('the manifest', () => {
  test('an accepted update is shown after an offline restart', async () => {
    await renderApp({ path: GUIDE_PATH, serviceOverrides: createServices() });
    await restartApp({ path: GUIDE_PATH, isOnline: false });
    expect(screen.getByRole('heading', { name: updatedGuide.title })).toBeOnTheScreen();
  });

  test('an invalid manifest leaves the bundled guide in place', async () => {
    await renderApp({
      path: GUIDE_PATH,
      serviceOverrides: createServices([{ ...updatedGuide, quiz: [] }]),
    });
    expect(screen.getByRole('heading', { name: phishingGuide.title })).toBeOnTheScreen();
  });
});

describe('the daily limit', () => {
  test.each([
    ['23 hours ago', -23, 0],
    ['25 hours ago', -25, 1],
    ['in the future, after the clock moved back', 1000, 1],
  ])('two launches respect a last check %s', async (_name, offsetHours, expectedRequestCount) => {
    const options = { path: GUIDE_PATH, serviceOverrides: createServices() };
    const checkedAt = addHours(new Date(), offsetHours).toISOString();

    await renderApp({ ...options, records: { guideUpdates: { checkedAt } } });
    const { alertsSource } = await restartApp(options);

    expect(alertsSource.fetchGuideManifest).toHaveBeenCalledTimes(expectedRequestCount);
  });

  test('an invalid manifest is not requested again on the same day', async () => {
    const { alertsSource } = await renderApp({
      path: GUIDE_PATH,
      serviceOverrides: createServices([{}]),
    });
    await changeAppState('active');
    expect(alertsSource.fetchGuideManifest).toHaveBeenCalledTimes(1);
  });

  test('a failed request is repeated on return to the foreground', async () => {
    const { alertsSource } = await renderApp({ path: GUIDE_PATH, alertsScenario: 'server-error' });
    await changeAppState('active');
    expect(alertsSource.manifestRequestCount).toBe(2);
  });

  test('an offline launch checks once the phone is online', async () => {
    const { network, alertsSource } = await renderApp({ path: GUIDE_PATH, isOnline: false });
    expect(alertsSource.manifestRequestCount).toBe(0);

    act(() => network.setIsOnline(true));
    await advanceTime();

    expect(alertsSource.manifestRequestCount).toBe(1);
  });
});

describe('chapter images', () => {
  test('an image is downloaded with the manifest, before its guide is opened', async () => {
    const { files } = await renderApp({ path: '/alerts', serviceOverrides: createServices() });
    expect([...files.assetUrls.values()]).toEqual(['/assets/parcel-text.png']);
  });

  test('a chapter shows its image from the phone', async () => {
    await renderApp({ path: CHAPTER_PATH, serviceOverrides: createServices() });
    expect(screen.getByRole('img', { name: image.altText })).toHaveProp('source', {
      uri: 'file:///assets/parcel-text.png',
    });
  });

  test('opening a chapter does not request its missing image', async () => {
    const guideUpdates = {
      downloadedGuides: [updatedGuide],
      checkedAt: addHours(new Date(), -1).toISOString(),
    };
    const { files } = await renderApp({ path: CHAPTER_PATH, records: { guideUpdates } });
    expect(files.assetUrls.size).toBe(0);
    expect(screen.queryByRole('img')).toBeNull();
  });

  test('a failed image download does not lose the guide', async () => {
    const serviceOverrides = createServices();
    serviceOverrides.files.downloadAsset = () => Promise.reject(new Error('Network Error'));
    await renderApp({ path: CHAPTER_PATH, serviceOverrides });
    expect(screen.getByRole('heading', { name: 'A new chapter' })).toBeOnTheScreen();
  });

  test('a file that is not a valid image is left out', async () => {
    await renderApp({ path: CHAPTER_PATH, serviceOverrides: createServices() });
    fireEvent(screen.getByRole('img', { name: image.altText }), 'error');
    expect(screen.queryByRole('img')).toBeNull();
  });
});
