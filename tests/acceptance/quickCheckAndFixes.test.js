import { screen } from '@testing-library/react-native';
import questions from '@/content/checkQuestions.json';
import { createFixProgress, getFix } from '../support/fixes';
import { pressControl, readStoredState, renderApp } from '../support/renderApp';

/** Chooses the option worth `pointsByArea[area]`, and skips the areas that it omits. */
async function takeCheck(pointsByArea) {
  await renderApp({ path: '/quick-check' });
  for (const question of questions) {
    const option = question.options.find(({ points }) => points === pointsByArea[question.area]);
    if (option) {
      await pressControl(option.label, 'radio');
      await pressControl(/^(Next|See my score)$/);
    } else {
      await pressControl('Skip question');
    }
  }
}

test('acceptance 3: no points for passwords scores it 0 and makes a passwords fix the top fix', async () => {
  await takeCheck({ passwords: 0, scams: 3, devices: 3, backups: 3, privacy: 3 });

  const { results } = await readStoredState('quickCheck');
  const topFix = getFix(results[0].topFixId);
  expect(screen.getByLabelText('Passwords: 0 out of 100')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: topFix.title })).toBeOnTheScreen();
  expect(topFix.area).toBe('passwords');
});

test('acceptance 4: skipped privacy is not rated, and the score averages the other four areas', async () => {
  await takeCheck({ passwords: 1, scams: 2, devices: 3, backups: 3 });

  expect(screen.getByLabelText('Privacy: not rated')).toHaveTextContent(/not rated/);
  // (33 + 67 + 100 + 100) / 4
  expect(screen.getByRole('img', { name: '75 out of 100' })).toBeOnTheScreen();
});

test('acceptance 5: starting a second fix pauses the first and makes the second active', async () => {
  const progress = [createFixProgress('email-password', 'active')];
  await renderApp({ path: '/fixes/photo-backup', records: { fixes: { progress } } });

  await pressControl('Start this fix');
  await pressControl('Yes, switch');

  expect((await readStoredState('fixes')).progress).toMatchObject([
    { fixId: 'email-password', state: 'paused' },
    { fixId: 'photo-backup', state: 'active' },
  ]);
});

test('acceptance 6: ticking every step of the active fix completes it and offers the next', async () => {
  await renderApp({ path: '/fixes/email-password' });
  await pressControl('Start this fix');

  for (const step of getFix('email-password').steps) await pressControl(step.text, 'checkbox');

  expect((await readStoredState('fixes')).progress).toMatchObject([
    { fixId: 'email-password', state: 'done' },
  ]);
  expect(screen.getByRole('heading', { name: getFix('email-two-step').title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start this fix' })).toBeOnTheScreen();
});
