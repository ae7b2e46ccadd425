import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControls, readCompletedActivityIds, renderActivity } from '../support/renderActivity';
import { advanceTime, pressControl } from '../support/renderApp';

function startGame(activityId, buttonNames = []) {
  return renderActivity(activityId, ['Start', ...buttonNames]);
}

describe('sort game', () => {
  it('shows the next card after the correct button', async () => {
    await startGame('g1-truth-game', ['Made up']);

    expect(screen.getByText('Dogs are very good at sniffing.')).toBeOnTheScreen();
  });

  it('keeps the card for another attempt after the other button', async () => {
    await startGame('g1-truth-game', ['Real']);

    expect(screen.getByText('Pizza grows on trees.')).toBeOnTheScreen();
  });

  it('announces the feedback and the next card', async () => {
    await startGame('g1-truth-game', ['Made up']);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^That's it\n.+\nDogs are very good at sniffing\.$/),
    );
  });

  it('records progress after the last card', async () => {
    await startGame('g1-truth-game', ['Made up', 'Real', 'Real', 'Made up', 'Real', 'Made up']);

    expect(await readCompletedActivityIds()).toEqual(['g1-truth-game']);
  });
});

describe('spot game', () => {
  it('explains a sign that the child taps', async () => {
    await startGame('g1-money-game', ['Tap fast!']);

    expect(screen.getByText('A trick does not want you to stop and think.')).toBeOnTheScreen();
  });

  it('records nothing while the last item is unsolved', async () => {
    await startGame('g1-money-game', ['Show me', 'Next']);

    expect(await readCompletedActivityIds()).toEqual([]);
  });

  it('records progress for a child who asks to be shown the signs', async () => {
    await startGame('g1-money-game', ['Show me', 'Next', 'Show me']);

    expect(await readCompletedActivityIds()).toEqual(['g1-money-game']);
  });
});

describe('chat game', () => {
  const ENTRY_INTERVAL_MS = 1000;
  const MAX_ENTRIES_PER_TURN = 3;

  async function receiveTurn() {
    for (let index = 0; index < MAX_ENTRIES_PER_TURN; index += 1)
      await advanceTime(ENTRY_INTERVAL_MS);
  }

  async function playChat(choiceLabels) {
    await startGame('g1-relationships-game');
    await receiveTurn();
    for (const label of choiceLabels) {
      await pressControl(label);
      await receiveTurn();
    }
  }

  it('delivers messages one at a time', async () => {
    await startGame('g1-relationships-game');
    await advanceTime(ENTRY_INTERVAL_MS);

    expect(screen.getAllByLabelText(/^Fluffy Bunny:/)).toHaveLength(1);
  });

  it('shows the consequence of a choice', async () => {
    await playChat(['Tell Bunny my name']);

    expect(screen.getByText(/Now Bunny knows your name/)).toBeOnTheScreen();
  });

  it('offers the last choices again after a rewind from a risky ending', async () => {
    await playChat([
      'Tell Bunny my name',
      'I do not tell that.',
      'OK. I will not tell.',
      'Keep the secret',
    ]);
    await pressControl('Rewind');

    expect(screen.getByRole('button', { name: 'Tell a grown-up anyway' })).toBeOnTheScreen();
  });

  it('records progress at an ending', async () => {
    await playChat(['I just use my game name.', 'I do not tell that.', 'Go and tell a grown-up']);

    expect(await readCompletedActivityIds()).toEqual(['g1-relationships-game']);
  });
});

describe('profile game', () => {
  async function toggleFields(fieldNames) {
    await startGame('g1-identity-game');
    await pressControls(fieldNames, 'switch');
  }

  it('counts down as private fields are hidden', async () => {
    await toggleFields([/School/]);

    expect(screen.getByText('3 things left to hide')).toBeOnTheScreen();
  });

  it('says when a hidden field was safe to show', async () => {
    await toggleFields([/Best colour/]);

    expect(screen.getByText('That one is fine to show')).toBeOnTheScreen();
  });

  it('records progress once every private field is hidden', async () => {
    await toggleFields([/Real name/, /Home/, /School/, /Photo/]);

    expect(await readCompletedActivityIds()).toEqual(['g1-identity-game']);
  });
});

describe('passphrase game', () => {
  it('explains the weak word that was added last', async () => {
    await startGame('g1-privacy-game', ['Pip', 'Socks']);

    expect(screen.getByText(/^Socks is her cat/)).toBeOnTheScreen();
  });

  it('returns a removed word to the tray', async () => {
    await startGame('g1-privacy-game', ['moon', 'Take out moon']);

    expect(screen.getByRole('button', { name: 'moon' })).toBeEnabled();
  });

  it('records nothing while a weak word fills a slot', async () => {
    await startGame('g1-privacy-game', ['moon', 'Pip', 'cake']);

    expect(await readCompletedActivityIds()).toEqual([]);
  });

  it('records progress once every word is strong', async () => {
    await startGame('g1-privacy-game', ['moon', 'Pip', 'cake', 'robot']);

    expect(await readCompletedActivityIds()).toEqual(['g1-privacy-game']);
  });
});
