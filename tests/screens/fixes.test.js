import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { createAllDoneProgress, createFixProgress } from '../support/fixes';
import { pressControl, readStoredState, renderApp, restartApp } from '../support/renderApp';

jest.mock('expo-haptics');

const activePhotoBackup = createFixProgress('photo-backup', 'active');

function renderFix(fixId, progress = []) {
  return renderApp({ path: `/fixes/${fixId}`, records: { fixes: { progress } } });
}

async function readFixStates() {
  const { progress } = await readStoredState('fixes');
  return Object.fromEntries(progress.map(({ fixId, state }) => [fixId, state]));
}

describe('steps', () => {
  test('a ticked step survives a restart', async () => {
    await renderFix('photo-backup');
    await pressControl(/^Join your Wi-Fi/, 'checkbox');

    await restartApp({ path: '/fixes/photo-backup' });

    expect(screen.getByRole('checkbox', { name: /^Join your Wi-Fi/ })).toBeChecked();
  });

  test('ticking a step plays a haptic', async () => {
    await renderFix('photo-backup');

    await pressControl(/^Join your Wi-Fi/, 'checkbox');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('unticking a step of a done fix reopens it', async () => {
    await renderFix('photo-backup', [createFixProgress('photo-backup', 'done')]);

    await pressControl(/^Join your Wi-Fi/, 'checkbox');

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(screen.getByText('About 2 minutes left')).toBeOnTheScreen();
  });

  test("menu paths default to the device's platform", async () => {
    await renderFix('automatic-updates');

    expect(
      screen.getByText(Platform.select({ ios: /App Store/, android: /Play Store/ })),
    ).toBeOnTheScreen();
  });

  test("the other platform's menu paths can be chosen", async () => {
    await renderFix('automatic-updates');

    await pressControl(Platform.select({ ios: 'Android', android: 'iPhone' }), 'radio');

    expect(
      screen.getByText(Platform.select({ ios: /Play Store/, android: /App Store/ })),
    ).toBeOnTheScreen();
  });

  test('Listen starts at the first remaining step', async () => {
    const { speech } = await renderFix('photo-backup', [activePhotoBackup]);

    await pressControl('Listen');

    expect(speech.getQueuedText()).toMatch(/^Step 3\.\sTurn on the switch/);
  });

  test('a fix that can alert a partner offers the specialist helpline', async () => {
    await renderFix('email-password');

    await pressControl(/^Afraid of a partner/);

    expect(screen.getByText(/Domestic Abuse Helpline/)).toBeOnTheScreen();
  });

  test('an unfinished prerequisite opens from its dependant', async () => {
    await renderFix('backup-test');

    await pressControl(/^Best to do this one first/);

    expect(screen.getByRole('heading', { name: 'Back up your photos' })).toBeOnTheScreen();
  });

  test('an unknown id shows the not-found state', async () => {
    await renderFix('removed');

    expect(screen.getByRole('heading', { name: "We can't find that fix" })).toBeOnTheScreen();
  });
});

describe('pausing and switching', () => {
  test('Pause returns to Home and keeps the fix active', async () => {
    await renderFix('photo-backup', [activePhotoBackup]);

    await pressControl('Pause');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(await readFixStates()).toEqual({ 'photo-backup': 'active' });
  });

  test('Switch fix opens the list after a confirmation', async () => {
    await renderFix('photo-backup', [activePhotoBackup]);

    await pressControl('Switch fix');
    await pressControl('Choose another fix');

    expect(screen.getByRole('heading', { name: 'One fix at a time' })).toBeOnTheScreen();
  });

  test('declining the switch that a tick would cause changes nothing', async () => {
    await renderFix('bank-number', [activePhotoBackup]);

    await pressControl(/^Find the phone number/, 'checkbox');
    await pressControl('Not now');

    expect(await readFixStates()).toEqual({ 'photo-backup': 'active' });
  });

  test('an active record of a removed fix is paused without a confirmation', async () => {
    await renderFix('bank-number', [{ ...activePhotoBackup, fixId: 'removed' }]);

    await pressControl('Start this fix');

    expect(await readFixStates()).toEqual({ removed: 'paused', 'bank-number': 'active' });
  });
});

describe('completion', () => {
  test('I already do this completes a fix without pausing the active one', async () => {
    await renderFix('bank-number', [activePhotoBackup]);

    await pressControl('I already do this');

    expect(await readFixStates()).toEqual({ 'photo-backup': 'active', 'bank-number': 'done' });
  });

  test('the offered fix opens as active', async () => {
    await renderFix('bank-number');
    await pressControl('I already do this');

    await pressControl('Start this fix');

    expect(screen.getByRole('checkbox', { name: /^Pick three or four words/ })).not.toBeChecked();
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  test('the last fix leads to the all-done state', async () => {
    const [{ fixId }, ...otherRecords] = createAllDoneProgress();
    await renderFix(fixId, otherRecords);

    await pressControl('I already do this');

    expect(screen.getByRole('heading', { name: 'Every fix is done' })).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('a fix opens without a check result', async () => {
    await renderApp({ path: '/fixes' });

    await pressControl(/^Back up your photos/);

    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  });

  test('the Started filter hides fixes that are not started', async () => {
    await renderApp({ path: '/fixes', records: { fixes: { progress: [activePhotoBackup] } } });

    await pressControl('Started', 'radio');

    expect(screen.getByRole('button', { name: /^Back up your photos/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Back up your whole phone/ })).toBeNull();
  });
});

test('Home suggests the next fix once, and not again as a quick win', async () => {
  await renderApp({
    records: { fixes: { progress: [createFixProgress('photo-backup', 'done')] } },
  });

  expect(screen.getByRole('button', { name: /email its own password/ })).toHaveTextContent(
    /Your next fix/,
  );
});
