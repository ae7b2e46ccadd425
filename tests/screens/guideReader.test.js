import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeFiles } from '../../dev/fakes/files';
import {
  createGuideProgressRecords,
  createUpdatedGuide,
  guideWithImage,
  phishingGuide,
} from '../support/guides';
import {
  pressControl,
  readStoredState,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

const getGuideCards = () => screen.getAllByRole('button', { name: /\d minutes/ });

describe('the Guides tab', () => {
  test('a chip lists only the guides of its type', async () => {
    await renderApp({ path: '/guides' });
    await pressControl('Shopping', 'radio');
    expect(getGuideCards()).toHaveLength(2);
  });

  test('a search lists only the matching guides', async () => {
    await renderApp({ path: '/guides' });
    await typeText('Search guides', ' Hi  MUM');
    expect(screen.getByRole('button', { name: /\d minutes/ })).toHaveTextContent(
      /^Family emergencies/,
    );
  });

  test('a search without matches offers all guides again', async () => {
    await renderApp({ path: '/guides' });
    await typeText('Search guides', 'xylophone');
    await pressControl('Show all guides');
    expect(getGuideCards()[0]).toHaveTextContent(/^Phishing/);
  });

  test('a started guide shows the chapter that the reader reached', async () => {
    await renderApp({
      path: '/guides',
      records: createGuideProgressRecords({ chaptersRead: [0] }),
    });
    expect(screen.getByRole('button', { name: /^Phishing/ })).toHaveTextContent(/Chapter 2 of 4/);
  });
});

describe('the reader', () => {
  test('the summary leads through every chapter to the practice', async () => {
    await renderApp({ path: '/guides/phishing' });
    for (const name of ['Start reading', 'Next', 'Next', 'Next', 'Try it out'])
      await pressControl(name);
    expect(screen.getByText('Practice 1 of 3')).toBeOnTheScreen();
  });

  test('a chapter that is read twice is saved once', async () => {
    await renderApp({ path: '/guides/phishing/chapters/1' });
    for (const name of ['Next', 'Back', 'Next']) await pressControl(name);
    expect((await readStoredState('guideProgress')).progress).toMatchObject([
      { chaptersRead: [0] },
    ]);
  });

  test('after a restart, reading resumes at the chapter opened last', async () => {
    await renderApp({ path: '/guides/phishing' });
    await pressControl(/Chapter 3/);

    await restartApp({ path: '/guides/phishing' });
    await pressControl('Continue with chapter 3');

    expect(
      screen.getByRole('heading', { name: phishingGuide.chapters[2].title }),
    ).toBeOnTheScreen();
  });

  test('going back from a linked chapter opens the summary', async () => {
    await renderApp({ path: '/guides/phishing/chapters/2' });
    await pressControl('Go back');
    expect(screen.getByText(phishingGuide.summary)).toBeOnTheScreen();
  });

  test('leaving a later part, then the summary, returns to the Guides tab', async () => {
    await renderApp({ path: '/guides' });
    for (const name of [/^Phishing/, /Chapter 4/, 'Try it out', 'Go back', 'Go back'])
      await pressControl(name);
    expect(screen.getByRole('heading', { name: 'Guides' })).toBeOnTheScreen();
  });

  test('a Markdown heading has the heading role', async () => {
    await renderApp({ path: '/guides/phishing/chapters/1' });
    expect(screen.getByRole('heading', { name: 'The stories change' })).toBeOnTheScreen();
  });

  test('a Markdown image or link stays plain text', async () => {
    const body = '![Logo](https://images.example/logo.png) [Pay](https://pay.example)';
    const downloadedGuides = [createUpdatedGuide({ chapters: [{ title: 'Links', body }] })];
    await renderApp({
      path: '/guides/phishing/chapters/1',
      records: { guideUpdates: { downloadedGuides } },
    });
    expect(screen.getByText(body)).toBeOnTheScreen();
  });

  test('Listen reads the chapter without its markup', async () => {
    const { speech } = await renderApp({
      path: '/guides/phishing/chapters/1',
      records: { settings: { ttsEnabled: true } },
    });
    await pressControl('Listen');
    expect(speech.getQueuedText()).toContain('This is phishing, which');
  });

  test.each([
    ['/guides/unknown', "We can't find that guide"],
    ['/guides/unknown/quiz', "We can't find that guide"],
    ['/guides/phishing/chapters/9', "We can't find that chapter"],
  ])('%s shows the not-found state', async (path, title) => {
    await renderApp({ path });
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('a chapter image', () => {
  async function renderChapter({ isImageDownloaded }) {
    const files = createFakeFiles();
    if (isImageDownloaded) await files.downloadAsset('parcel-text.png', '/assets/parcel-text.png');
    return renderApp({
      path: '/guides/phishing/chapters/1',
      records: { guideUpdates: { downloadedGuides: [guideWithImage] } },
      alertsScenario: 'server-error',
      serviceOverrides: { files },
    });
  }

  test('is shown from the downloaded file', async () => {
    await renderChapter({ isImageDownloaded: true });
    expect(screen.getByRole('img', { name: 'A fake parcel text' })).toHaveProp('source', {
      uri: 'file:///assets/parcel-text.png',
    });
  });

  test('is not requested when its chapter opens', async () => {
    const { files } = await renderChapter({ isImageDownloaded: false });
    expect(files.assetUrls.size).toBe(0);
    expect(screen.queryByRole('img')).toBeNull();
  });

  test('is left out when its file is not a valid image', async () => {
    await renderChapter({ isImageDownloaded: true });
    fireEvent(screen.getByRole('img'), 'error');
    expect(screen.queryByRole('img')).toBeNull();
  });
});
