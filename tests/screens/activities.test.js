import { screen } from '@testing-library/react-native';
import { pressControls, readCompletedActivityIds, renderActivity } from '../support/renderActivity';
import { pressControl } from '../support/renderApp';

async function openLastPage() {
  while (screen.queryByRole('button', { name: 'Next' })) await pressControl('Next');
}

describe('illustrated read', () => {
  it('returns to the previous page', async () => {
    await renderActivity('g1-privacy-read', ['Next', 'Next', 'Back']);

    expect(screen.getByRole('heading', { name: 'Too easy!' })).toBeOnTheScreen();
  });

  it('records nothing when the child leaves before the end', async () => {
    await renderActivity('g1-privacy-read', ['Next', 'Go back']);

    expect(await readCompletedActivityIds()).toEqual([]);
  });

  it('records progress when the child leaves from the last page', async () => {
    await renderActivity('g1-privacy-read');
    await openLastPage();
    await pressControl('Go back');

    expect(await readCompletedActivityIds()).toEqual(['g1-privacy-read']);
  });
});

describe('story', () => {
  const ENDING_PATH = ['Next', 'Go and ask Dad', 'Wait for Dad', 'Next', 'Next'];

  it('reaches the ending that the choices lead to', async () => {
    await renderActivity('g1-story-free-gems', ENDING_PATH);

    expect(screen.getByRole('heading', { name: 'A hat for Toast' })).toBeOnTheScreen();
  });

  it('counts a second ending that is found by trying another path', async () => {
    await renderActivity('g1-story-free-gems', ENDING_PATH);
    await pressControls(['Try another path', 'Tap it now', 'Tell Dad', 'Next']);

    expect(screen.getByText('2 of 2 endings found')).toBeOnTheScreen();
  });

  it('names the sender of each message for screen readers', async () => {
    await renderActivity('g2-story-spaghetti-photo', ['Next', 'Ask Ben first']);

    expect(screen.getByLabelText('Ada: Can I show Mei the spaghetti photo?')).toBeOnTheScreen();
  });
});

describe('narration', () => {
  it('reads the page and its choices automatically for ages 6 and 7', async () => {
    const { speech } = await renderActivity('g1-story-free-gems', ['Next']);

    expect(speech.getQueuedText()).toContain(
      'What can she do?\nNumber 1: Go and ask Dad\nNumber 2: Type them in',
    );
  });

  it('does not start by itself from age 8', async () => {
    const { speech } = await renderActivity('g2-privacy-read');

    expect(speech.getQueuedText()).toBe('');
  });

  it('starts with the Listen button', async () => {
    const { speech } = await renderActivity('g2-privacy-read', ['Listen']);

    expect(speech.getQueuedText()).toContain('The guessing machine');
  });
});

describe('reward', () => {
  async function finishRead(finishLabel = 'Get my star') {
    await openLastPage();
    await pressControl(finishLabel);
  }

  async function finishReadTwice() {
    await renderActivity('g1-privacy-read');
    await finishRead();
    await pressControl('Read again');
    await finishRead();
  }

  it('is a star up to age 10', async () => {
    await renderActivity('g2-privacy-read');
    await finishRead();

    expect(screen.getByRole('heading', { name: 'You got a star!' })).toBeOnTheScreen();
  });

  it('is a badge from age 11', async () => {
    await renderActivity('g3-privacy-read');
    await finishRead('Finish');

    expect(screen.getByRole('heading', { name: 'Badge earned' })).toBeOnTheScreen();
  });

  it('does not promise a second star for a replay', async () => {
    await finishReadTwice();

    expect(screen.getByRole('heading', { name: 'You did it again!' })).toBeOnTheScreen();
  });

  it('keeps one record after a replay', async () => {
    await finishReadTwice();

    expect(await readCompletedActivityIds()).toEqual(['g1-privacy-read']);
  });
});

it('shows the not-found state for an unknown activity', async () => {
  await renderActivity('g1-removed-game');

  expect(screen.getByRole('heading', { name: "We can't find that" })).toBeOnTheScreen();
});
