import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { videos } from '@/content/kids/g1/videos';
import { createChildSessionRecords } from '../support/children';
import { getLatestPlayer, VideoView } from '../support/expoVideoMock';
import {
  advanceTime,
  changeAppState,
  pressControl,
  readStoredState,
  renderApp,
} from '../support/renderApp';

const [video] = videos;
const [firstCaption, secondCaption] = video.captions;

function openVideo(activityId, options) {
  const records = createChildSessionRecords();
  return renderApp({ path: `/kids/activity/${activityId}`, records, ...options });
}

const emitStatus = (status) => act(() => getLatestPlayer().emitStatus(status));
const emitTime = (seconds) => act(() => getLatestPlayer().emitTime(seconds));

async function playVideo(options) {
  const services = await openVideo(video.id, options);
  emitStatus('readyToPlay');
  await pressControl('Play');
  return services;
}

async function readCompletedIds() {
  await advanceTime();
  const { progress } = await readStoredState('children');
  return progress.map(({ activityId }) => activityId);
}

describe('playback', () => {
  test('plays a bundled video offline', async () => {
    await playVideo({ isOnline: false });
    expect(getLatestPlayer().playing).toBe(true);
  });

  test('has no native controls or fullscreen', async () => {
    await openVideo(video.id);
    expect(screen.UNSAFE_getByType(VideoView).props).toMatchObject({
      nativeControls: false,
      fullscreenOptions: { enable: false },
    });
  });

  test('shows the caption for the current position', async () => {
    await playVideo({ voices: [] });
    emitTime(secondCaption.start);
    expect(screen.getByText(secondCaption.text)).toBeOnTheScreen();
  });

  test('starts again from the first caption', async () => {
    await playVideo({ voices: [] });
    emitTime(secondCaption.start);
    await pressControl('Start again');
    expect(getLatestPlayer().currentTime).toBe(0);
    expect(screen.getByText(firstCaption.text)).toBeOnTheScreen();
  });

  test('pauses the picture and the voice together', async () => {
    const { speech } = await playVideo();
    await pressControl('Pause');
    expect(getLatestPlayer().playing).toBe(false);
    expect(speech.queue).toEqual([]);
  });

  test('pauses in the background', async () => {
    await playVideo();
    await changeAppState('background');
    expect(getLatestPlayer().playing).toBe(false);
  });

  test('records progress at the end', async () => {
    await playVideo();
    act(() => getLatestPlayer().emitEnd());
    expect(await readCompletedIds()).toEqual([video.id]);
  });

  test('records progress when the transcript has been read', async () => {
    await openVideo(video.id);
    await pressControl('Read the words');
    await pressControl("I've read it");
    expect(await readCompletedIds()).toEqual([video.id]);
  });
});

describe('narration', () => {
  test('speaks each caption as it appears', async () => {
    const { speech } = await playVideo();
    await act(async () => speech.stopSpeech());
    emitTime(secondCaption.start);
    expect(speech.getQueuedText()).toBe(secondCaption.text);
  });

  test('holds the picture while a slow voice finishes the caption', async () => {
    const { speech } = await playVideo();
    emitTime(secondCaption.start);
    expect(getLatestPlayer().playing).toBe(false);
    expect(speech.getQueuedText()).toBe(firstCaption.text);
  });

  test('resumes the picture once a slow voice has finished', async () => {
    const { speech } = await playVideo();
    emitTime(secondCaption.start);
    await act(async () => speech.stopSpeech());
    expect(getLatestPlayer().playing).toBe(true);
  });

  test('resumes the picture when the voice never reports its end', async () => {
    await playVideo();
    emitTime(secondCaption.start);
    await advanceTime(20_000);
    expect(getLatestPlayer().playing).toBe(true);
  });

  test('keeps playing silently when the voice is switched off', async () => {
    const { speech } = await playVideo();
    await pressControl('Voice on', 'switch');
    expect(speech.queue).toEqual([]);
    expect(getLatestPlayer().playing).toBe(true);
  });

  test('stops on leaving', async () => {
    const { speech } = await playVideo();
    await pressControl('Go back');
    expect(speech.queue).toEqual([]);
  });

  test('announces captions to screen readers on a phone with no voice', async () => {
    await playVideo({ voices: [] });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(firstCaption.text);
  });
});

describe('the family video', () => {
  test('says that it needs internet when offline', async () => {
    await openVideo('family-video', { isOnline: false });
    expect(screen.getByRole('heading', { name: 'Needs internet' })).toBeOnTheScreen();
  });

  test('streams from the asset URL when the connection returns', async () => {
    const { network } = await openVideo('family-video', { isOnline: false });
    act(() => network.setIsOnline(true));
    await pressControl('Play');
    expect(getLatestPlayer()).toMatchObject({ source: '/assets/family-video.mp4', playing: true });
  });

  test('plays after a failure is retried', async () => {
    await openVideo('family-video');
    emitStatus('error');
    await pressControl('Try again');
    emitStatus('readyToPlay');
    await pressControl('Play');
    expect(getLatestPlayer().playing).toBe(true);
  });

  test('offers a retry when the stream never starts', async () => {
    await openVideo('family-video');
    await pressControl('Play');
    await advanceTime(15_000);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
