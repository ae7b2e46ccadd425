import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  advanceTime,
  changeAppState,
  pressControl,
  pressHardwareBack,
  renderApp,
} from '../support/renderApp';

const GIFT_CARD_ANSWERS = ['Next', 'Yes, I have paid', 'Gift card or voucher', 'Next', 'Next'];
const TRANSFER_ANSWERS = ['Next', 'Yes, I have paid', 'Bank transfer', 'Next', 'Next'];

async function pressControls(names) {
  for (const name of names) await pressControl(name);
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('navigation', () => {
  test('the first step is two taps away before onboarding', async () => {
    await renderApp({ isOnboarded: false });

    await pressControls(['I need help right now', /Suspicious call/]);

    expect(getHeading('Hang up now')).toBeOnTheScreen();
  });

  test('Back returns to the question that was answered', async () => {
    await renderApp({ path: '/help/payment' });

    await pressControls(['Next', 'Yes, I have paid', 'Back']);

    expect(getHeading('Has any money gone?')).toBeOnTheScreen();
  });

  test('Back on the first step opens Help Now', async () => {
    await renderApp({ path: '/help/call' });

    await pressControl('Back');

    expect(getHeading('What is happening?')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the hardware back button goes back one step', async () => {
      await renderApp({ path: '/help' });
      await pressControls([/Suspicious call/, 'Next']);

      await pressHardwareBack();

      expect(getHeading('Hang up now')).toBeOnTheScreen();
    });
  }

  test.each([
    { isOnboarded: true, entryLabel: /Get help now/ },
    { isOnboarded: false, entryLabel: /I need help right now/ },
  ])('Done leaves help when isOnboarded is $isOnboarded', async ({ isOnboarded, entryLabel }) => {
    await renderApp({ isOnboarded });

    await pressControls([entryLabel, /Asked to pay/, ...GIFT_CARD_ANSWERS, 'Done']);

    expect(screen.getByRole('button', { name: entryLabel })).toBeOnTheScreen();
  });

  test('an unknown situation offers a way to Help Now', async () => {
    await renderApp({ path: '/help/unknown' });

    await pressControl('Go back');

    expect(getHeading('What is happening?')).toBeOnTheScreen();
  });

  test('the step survives a visit to the dialler', async () => {
    await renderApp({ path: '/help/call' });
    await pressControls(['Next', /^Call Your bank/]);

    await changeAppState('background');
    await changeAppState('active');

    expect(getHeading('Is the call over?')).toBeOnTheScreen();
  });
});

describe('endings', () => {
  test("a bank transfer ends with the region's deadline", async () => {
    await renderApp({ path: '/help/payment', records: { settings: { regionCode: 'IN' } } });

    await pressControls(TRANSFER_ANSWERS);

    expect(screen.getByText('Report within 5 days')).toBeOnTheScreen();
  });

  test('a payment kind without a confirmed deadline says to act today', async () => {
    await renderApp({ path: '/help/payment' });

    await pressControls(GIFT_CARD_ANSWERS);

    expect(screen.getByText('Act today')).toBeOnTheScreen();
  });

  test('a loss ends with the recovery scam warning', async () => {
    await renderApp({ path: '/help/payment' });

    await pressControls(GIFT_CARD_ANSWERS);

    expect(screen.getByText('Watch for a second scam')).toBeOnTheScreen();
  });

  test('completing a flow writes nothing to storage', async () => {
    await renderApp({ path: '/help' });
    AsyncStorage.setItem.mockClear();

    await pressControls([/Asked to pay/, ...TRANSFER_ANSWERS]);

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

describe('accessibility', () => {
  test('screen-reader focus moves to the new step', async () => {
    const { accessibility } = await renderApp({ path: '/help/call' });

    await pressControl('Next');
    await advanceTime(1000);

    expect(accessibility.focusedElement.props.children).toBe('Is the call over?');
  });

  test('Listen speaks phone numbers digit by digit', async () => {
    const { speech } = await renderApp({ path: '/help/call' });

    await pressControl('Listen');

    expect(speech.getQueuedText()).toContain('Dial 1 5 9');
  });

  test('Listen continues with the next question and its answers', async () => {
    const { speech } = await renderApp({ path: '/help/call' });

    await pressControls(['Listen', 'Next']);

    expect(speech.getQueuedText()).toMatch(/^Is the call over\?\n.+\nYes, it is over\n/);
  });
});
