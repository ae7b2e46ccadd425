import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { listQuizControlNames, phishingGuide } from '../support/guides';
import { advanceTime, pressControl, readStoredState, renderApp } from '../support/renderApp';

jest.mock('expo-haptics');

async function pressControls(names) {
  for (const name of names) await pressControl(name);
}

describe('practice', () => {
  const [parcelText, , genuineText] = phishingGuide.practice;

  beforeEach(() => renderApp({ path: '/guides/phishing/practice' }));

  test('a found sign shows its explanation and the count', async () => {
    await pressControl('You have 2 hours.');
    expect(screen.getByText(parcelText.signs[1].explanation)).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 found')).toBeOnTheScreen();
  });

  test('a tap on any word selects its whole phrase', () => {
    fireEvent.press(screen.getByText('hours.', { includeHiddenElements: true }));
    expect(
      screen.getByRole('button', { name: 'Warning sign: You have 2 hours.' }),
    ).toBeOnTheScreen();
  });

  test('feedback is announced to screen readers', async () => {
    await pressControl('You have 2 hours.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Well spotted'),
    );
  });

  test('a harmless phrase gets gentle feedback', async () => {
    await pressControl('We missed you today.');
    expect(screen.getByText('That part is fine')).toBeOnTheScreen();
  });

  test('calling a scam genuine asks for another look', async () => {
    await pressControl('This looks genuine');
    expect(screen.getByText(/there are 3 warning signs to find/)).toBeOnTheScreen();
  });

  test('"Show me the rest" explains the signs that were missed', async () => {
    await pressControls(['You have 2 hours.', 'Show me the rest']);
    expect(screen.getByText(parcelText.signs[0].explanation)).toBeOnTheScreen();
    expect(screen.getByText(parcelText.signs[2].explanation)).toBeOnTheScreen();
  });

  test('calling a genuine message genuine says why it is fine', async () => {
    await pressControls([
      'Show me',
      'Next example',
      'Show me',
      'Next example',
      'This looks genuine',
    ]);
    expect(screen.getByText(genuineText.conclusion)).toBeOnTheScreen();
  });

  test('completing the last item saves the practice as done', async () => {
    await pressControls(['Show me', 'Next example', 'Show me', 'Next example', 'Show me']);
    expect((await readStoredState('guideProgress')).progress).toMatchObject([
      { practiceDone: true },
    ]);
  });
});

describe('quiz', () => {
  const [{ options, correctIndex, explanation }] = phishingGuide.quiz;
  const correctOption = options[correctIndex];
  const incorrectOption = options.at(correctIndex - 1);

  beforeEach(() => renderApp({ path: '/guides/phishing/quiz' }));

  test('a wrong answer shows the right one with its explanation', async () => {
    await pressControl(incorrectOption);
    expect(
      screen.getByRole('button', { name: `Right answer: ${correctOption}` }),
    ).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('an answer cannot be changed', async () => {
    await pressControls([incorrectOption, `Right answer: ${correctOption}`]);
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  test('a right answer plays the success haptic', async () => {
    await pressControl(correctOption);
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('the result lists the questions that were missed', async () => {
    await pressControls(listQuizControlNames(4));
    expect(screen.getByText(phishingGuide.quiz[4].text)).toBeOnTheScreen();
    expect(screen.queryByText(phishingGuide.quiz[0].text)).toBeNull();
  });

  test('a retry with a lower score is saved and keeps the best score', async () => {
    await pressControls([...listQuizControlNames(4), 'Try again', ...listQuizControlNames(2)]);
    expect(await readStoredState('guideProgress')).toMatchObject({
      quizAttempts: [{ score: 4 }, { score: 2 }],
      progress: [{ bestQuizScore: 4 }],
    });
  });

  test('a double tap on the last answer saves one attempt', async () => {
    const controlNames = listQuizControlNames(5);
    await pressControls(controlNames.slice(0, -2));
    const lastAnswer = screen.getByRole('button', { name: controlNames.at(-2) });

    act(() => {
      fireEvent.press(lastAnswer);
      fireEvent.press(lastAnswer);
    });
    await advanceTime();

    expect((await readStoredState('guideProgress')).quizAttempts).toHaveLength(1);
  });
});
