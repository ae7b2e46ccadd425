import { screen } from '@testing-library/react-native';
import { createFakeAccessibility } from '../../dev/fakes/accessibility';
import { createFakeSpeech } from '../../dev/fakes/speech';
import { createChildSessionRecords } from '../support/children';
import { advanceTime, changeAppState, pressControl, renderApp } from '../support/renderApp';

function queryListenButton() {
  return screen.queryByRole('button', { name: 'Listen' });
}

async function startListening(path) {
  const { speech } = await renderApp({ path });
  await pressControl('Listen');
  expect(speech.queue).not.toEqual([]);
  return speech;
}

test('Listen is hidden when the phone has no voice', async () => {
  await renderApp({ path: '/help', voices: [] });

  expect(queryListenButton()).not.toBeOnTheScreen();
});

test('Listen is hidden when read aloud is off', async () => {
  await renderApp({ path: '/help', records: { settings: { ttsEnabled: false } } });

  expect(queryListenButton()).not.toBeOnTheScreen();
});

test('an empty first voice list is retried', async () => {
  const speech = createFakeSpeech();
  jest.spyOn(speech, 'getVoices').mockResolvedValueOnce([]);
  await renderApp({ path: '/help', serviceOverrides: { speech } });

  await advanceTime(500);

  expect(queryListenButton()).toBeOnTheScreen();
});

test('speech stops on leaving the screen', async () => {
  const speech = await startListening('/help');

  await pressControl(/Clicked a link/);

  expect(speech.queue).toEqual([]);
});

test('speech stops when the app goes to the background', async () => {
  const speech = await startListening('/help');

  await changeAppState('background');

  expect(speech.queue).toEqual([]);
});

test("leaving a screen in mid-speech does not cut off the next screen's narration", async () => {
  const { speech } = await renderApp({
    path: '/kids/topics/g1-privacy',
    records: createChildSessionRecords(),
  });

  await pressControl(/The key in your head/);

  expect(speech.getQueuedText()).toContain('A key opens your front door.');
});

test('narration does not start by itself while a screen reader is on', async () => {
  const accessibility = { ...createFakeAccessibility(), getIsScreenReaderOn: () => true };

  const { speech } = await renderApp({
    path: '/kids/challenge',
    records: createChildSessionRecords(),
    serviceOverrides: { accessibility },
  });

  expect(speech.queue).toEqual([]);
});

test('choosing a voice plays a sample in it', async () => {
  const { speech } = await renderApp({ path: '/settings/read-aloud' });

  await pressControl(/Daniel/, 'radio');

  expect(speech.queue).toMatchObject([{ voiceId: 'en-gb-daniel' }]);
});

test('the speed stops at 1.5', async () => {
  const { speech } = await renderApp({ path: '/settings/read-aloud' });

  await pressControl('Faster');
  await pressControl('Faster');

  expect(speech.queue).toMatchObject([{ rate: 1.5 }]);
  expect(screen.getByRole('button', { name: 'Faster' })).toBeDisabled();
});
