import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '@/features/messageCheck/messageCheck.rules';
import { messages } from '../support/messageCheck';
import { pressControl, pressHardwareBack, renderApp, typeText } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function openForm(text = '', options = {}) {
  const services = await renderApp({ path: '/message-check', isOnline: false, ...options });
  await typeText('Message', text);
  return services;
}

async function checkMessage(text, options) {
  const services = await openForm(text, options);
  await pressControl('Check for warning signs');
  return services;
}

describe('the form', () => {
  test('says that it reads English', async () => {
    await openForm();

    expect(screen.getByText('It reads English')).toBeOnTheScreen();
  });

  test('does not read the clipboard without a tap on Paste', async () => {
    await checkMessage(messages.familyScam);

    expect(getStringAsync).not.toHaveBeenCalled();
  });

  test('a double tap on Paste adds the clipboard once, after the typed text', async () => {
    getStringAsync.mockResolvedValue('pasted');
    await openForm('typed');

    await pressControl('Paste');
    await pressControl('Paste');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('typed\npasted');
  });

  test('explains an empty clipboard', async () => {
    getStringAsync.mockResolvedValue('');
    await openForm();

    await pressControl('Paste');

    expect(screen.getByText(/nothing to paste/)).toBeOnTheScreen();
  });

  test('Undo restores cleared text', async () => {
    await openForm('typed');

    await pressControl('Clear');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    await pressControl('Undo');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('typed');
  });

  test.each([
    ['blank text', ' ', /words of the message first/],
    ['oversized text', 'a'.repeat(MAX_MESSAGE_LENGTH + 1), /20,000 characters/],
    ['a non-Latin script', 'Ваша карта заблокирована', /does not look like English/],
  ])('rejects %s and keeps it in the field', async (_description, text, expectedError) => {
    await checkMessage(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  });

  test.each([
    ['Stay here', '/message-check'],
    ['Leave', '/'],
  ])('Back with unchecked text, then "%s", ends on %s', async (answer, expectedPathname) => {
    await openForm('typed');

    await pressControl('Go back');
    await pressControl(answer);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('the result, offline', () => {
  test.each([
    ['3 strong warning signs', messages.familyScam],
    ['1 warning sign', messages.shortenedLink],
    ['No clear warning signs', messages.appointment],
  ])('is headed "%s"', async (expectedTitle, text) => {
    await checkMessage(text);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('marks the words of a sign and explains them', async () => {
    await checkMessage(messages.familyScam);

    expect(screen.getByText("can't talk now")).toHaveStyle({ textDecorationLine: 'underline' });
    expect(screen.getByLabelText(/They will not talk\s"can't talk now"/)).toBeOnTheScreen();
  });

  test('with no signs, gives a way to check and does not say "safe"', async () => {
    await checkMessage(messages.appointment);

    expect(screen.getByText(/in a way you already trust/)).toBeOnTheScreen();
    expect(screen.queryByText(/safe/i)).toBeNull();
  });

  test("shows a link's registered domain as plain text", async () => {
    await checkMessage(messages.deliveryScam);

    expect(screen.getByText('parcel-fees.example')).toBeOnTheScreen();
    expect(screen.queryByRole(/link|button/, { name: /parcel-fees/ })).toBeNull();
  });

  test.each([
    ['Read guide', '/guides/family-emergency', messages.familyScam],
    ['Already paid?', '/help/payment', messages.familyScam],
    ['Get help', '/help/threat', messages.blackmail],
  ])('"%s" opens %s with no parameters', async (controlName, expectedPath, text) => {
    await checkMessage(text);

    await pressControl(controlName);

    expect(screen).toHavePathnameWithParams(expectedPath);
  });

  test('does not block a help flow from returning to Home', async () => {
    await checkMessage(messages.familyScam);
    await pressControl('Already paid?');

    act(() => router.dismissTo('/'));

    expect(screen).toHavePathname('/');
  });

  test("shows the region's way to report", async () => {
    await checkMessage(messages.familyScam, { records: { settings: { regionCode: 'AU' } } });

    expect(screen.getByText('Scamwatch')).toBeOnTheScreen();
  });

  test('does not suggest forwarding a threat', async () => {
    await checkMessage(messages.blackmail);

    expect(screen.getByRole('heading', { name: 'People who can help' })).toBeOnTheScreen();
    expect(screen.queryByText(/7726/)).toBeNull();
  });

  test('Listen reads the advice and not the message', async () => {
    const { speech } = await checkMessage(messages.familyScam);

    await pressControl('Listen');

    expect(speech.getQueuedText()).toContain('Ring them on the number you already have');
    expect(speech.getQueuedText()).not.toContain('£480');
  });

  test('Back returns to the form with its text', async () => {
    await checkMessage(messages.familyScam);

    await (Platform.OS === 'android' ? pressHardwareBack() : pressControl('Go back'));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(messages.familyScam);
  });

  test('Check another opens an empty form', async () => {
    await checkMessage(messages.familyScam);

    await pressControl('Check another');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('writes nothing to storage', async () => {
    await openForm();
    AsyncStorage.setItem.mockClear();

    await typeText('Message', messages.familyScam);
    await pressControl('Check for warning signs');

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});
