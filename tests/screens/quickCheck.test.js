import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAllDoneProgress, createFixProgress } from '../support/fixes';
import {
  createCheckResult,
  createCheckResults,
  createDraft,
  createPartialCheckResult,
} from '../support/quickCheck';
import { pressControl, readStoredState, renderApp, restartApp } from '../support/renderApp';

describe('questions', () => {
  function renderCheck(draft = null) {
    return renderApp({ path: '/quick-check', records: { quickCheck: { draft } } });
  }

  test('Next is disabled until an option is chosen', async () => {
    await renderCheck();

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('Back shows the previous question with its answer', async () => {
    await renderCheck(createDraft(2));
    await pressControl('In a few places', 'radio');
    await pressControl('Next');

    await pressControl('Back');

    expect(screen.getByRole('radio', { name: 'In a few places' })).toBeChecked();
  });

  test('an interrupted check resumes at the same question', async () => {
    await renderCheck();
    await pressControl('Skip question');

    await restartApp({ path: '/quick-check' });

    expect(screen.getByText('Question 2 of 20')).toBeOnTheScreen();
  });

  test('Start again discards the draft after a confirmation', async () => {
    await renderCheck(createDraft(5, { 'bank-call': 2 }));

    await pressControl('Start again');
    await pressControl('Clear my answers');

    expect((await readStoredState('quickCheck')).draft).toBeNull();
  });

  test('skipping every question saves nothing and offers quick wins', async () => {
    await renderCheck(createDraft(19, { 'access-review': 2 }));

    await pressControl('Skip question');

    expect(await readStoredState('quickCheck')).toEqual({ results: [], draft: null });
    expect(screen.getByRole('button', { name: /Turn on automatic updates/ })).toBeOnTheScreen();
  });

  test('a double tap on See my score saves one result', async () => {
    await renderCheck(createDraft(19, { 'access-review': 2 }));
    const button = screen.getByRole('button', { name: 'See my score' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect((await readStoredState('quickCheck')).results).toHaveLength(1);
  });

  test('Listen reads the question and its options', async () => {
    const { speech } = await renderCheck(createDraft(2));

    await pressControl('Listen');

    expect(speech.getQueuedText()).toMatch(/anywhere else\?\sNo, only for my email/);
  });
});

describe('result', () => {
  function renderResult(result, progress = []) {
    const records = { quickCheck: { results: [result] }, fixes: { progress } };
    return renderApp({ path: '/quick-check/results/result-1', records });
  }

  test('a partial result says how many questions were answered', async () => {
    await renderResult(createPartialCheckResult());

    expect(screen.getByText(/^Based on 16 of 20 questions/)).toBeOnTheScreen();
  });

  test('Start this fix opens the top fix as active', async () => {
    await renderResult(createCheckResult());

    await pressControl('Start this fix');

    expect(screen.getByRole('heading', { name: /email its own password/ })).toBeOnTheScreen();
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  test('Start this fix asks before pausing another fix', async () => {
    await renderResult(createCheckResult(), [createFixProgress('photo-backup', 'active')]);

    await pressControl('Start this fix');

    expect(screen.getByText(/"Back up your photos" will be paused/)).toBeOnTheScreen();
  });

  test('a top fix that has since been done gives way to the next', async () => {
    await renderResult(createCheckResult(), [createFixProgress('email-password', 'done')]);

    expect(screen.getByText('You have done your top fix')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /two-step sign-in/ })).toBeOnTheScreen();
  });

  test('a top fix that was removed is replaced', async () => {
    await renderResult(createCheckResult({ topFixId: 'removed' }));

    expect(screen.getByRole('heading', { name: /email its own password/ })).toBeOnTheScreen();
  });

  test('the all-done state replaces the top fix when none is left', async () => {
    await renderResult(createCheckResult({ topFixId: null }), createAllDoneProgress());

    expect(screen.getByRole('heading', { name: 'Every fix is done' })).toBeOnTheScreen();
  });

  test('Listen reads the scores and the top fix', async () => {
    const { speech } = await renderResult(createPartialCheckResult());

    await pressControl('Listen');

    expect(speech.getQueuedText()).toMatch(/62 out of 100.*Privacy: not rated.*Your top fix/s);
  });

  test('an unknown id shows the not-found state', async () => {
    await renderResult(createCheckResult({ id: 'other' }));

    expect(screen.getByRole('heading', { name: "We can't find that score" })).toBeOnTheScreen();
  });
});

describe('history', () => {
  function renderHistory(resultCount) {
    const records = { quickCheck: { results: createCheckResults(resultCount) } };
    return renderApp({ path: '/quick-check/history', records });
  }

  test('an empty history leads to the check', async () => {
    await renderHistory(0);

    await pressControl('Take the quick check');

    expect(screen.getByText('Question 1 of 20')).toBeOnTheScreen();
  });

  test('a past result opens', async () => {
    await renderHistory(4);

    await pressControl(/^23 Nov/);

    expect(screen.getByRole('heading', { name: 'Room to grow' })).toBeOnTheScreen();
  });

  test('the chart shows the latest six scores, oldest first', async () => {
    await renderHistory(10);

    expect(screen.getByRole('img', { name: /: 28, 41, 41, 54, 50, 62$/ })).toBeOnTheScreen();
  });

  test('only the first rows of 500 results are mounted', async () => {
    await renderHistory(500);

    expect(screen.getAllByLabelText(/out of 100/)).toHaveLength(6);
  });
});

describe('Home cards', () => {
  test('the score card shows the change and opens the latest result', async () => {
    await renderApp({ records: { quickCheck: { results: createCheckResults(2) } } });

    await pressControl(/up 12 on last time/);

    expect(screen.getByText(/^Taken on 14 Dec/)).toBeOnTheScreen();
  });

  test('an unfinished check is offered beside an earlier score', async () => {
    const quickCheck = { results: createCheckResults(1), draft: createDraft(6) };
    await renderApp({ records: { quickCheck } });

    expect(screen.getByRole('button', { name: /Question 7 of 20/ })).toBeOnTheScreen();
  });
});
