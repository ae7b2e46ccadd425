import { screen } from '@testing-library/react-native';
import { listQuizControlNames } from '../support/guides';
import { pressControl, readStoredState, renderApp } from '../support/renderApp';

test('acceptance 2: on a fresh install, a finished quiz is saved and shows its badge', async () => {
  await renderApp({ isOnboarded: false });
  await pressControl('Get started');

  await pressControl('Guides', 'tab');
  await pressControl(/^Phishing emails and texts/);
  await pressControl(/^Quiz/);
  for (const name of listQuizControlNames(4)) await pressControl(name);
  await pressControl('More guides');

  expect(screen.getByRole('button', { name: /^Phishing emails and texts/ })).toHaveTextContent(
    /Done · 4 of 5/,
  );
  expect((await readStoredState('guideProgress')).quizAttempts).toEqual([
    { id: expect.any(String), guideId: 'phishing', at: expect.any(String), score: 4 },
  ]);
});
