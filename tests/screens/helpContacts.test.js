import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { pressControl, renderApp } from '../support/renderApp';

function renderRegion(regionCode, path) {
  return renderApp({ path, records: { settings: { regionCode } } });
}

describe('contact actions', () => {
  test("Help Now dials the region's emergency number", async () => {
    await renderRegion('AU', '/help');

    await pressControl('Call 000');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:000');
  });

  test('Call dials the digits that are shown', async () => {
    await renderRegion('GB', '/help/call');

    await pressControl('Call Report Fraud on 0300 123 2040');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:03001232040');
  });

  test('a device that cannot call says so and gives the number', async () => {
    await renderRegion('GB', '/help');
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for tel:999'));

    await pressControl('Call 999');

    expect(screen.getByText(/cannot make calls, dial 999 on a phone/)).toBeOnTheScreen();
  });

  test('Text opens a message with the keyword', async () => {
    await renderRegion('GB', '/help/call');

    await pressControl('More help and opening hours');
    await pressControl('Text Shout on 85258');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^sms:85258.body=SHOUT$/));
  });

  test('Open shows the website in the in-app browser', async () => {
    await renderRegion('US', '/help/call');

    await pressControl('Open Federal Trade Commission website');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://reportfraud.ftc.gov/');
  });
});

test.each([
  ['/help/account', 'Yes, or it might be', 'National Domestic Abuse Helpline'],
  ['/help/payment', 'It is about an invoice or payment at work', 'Report Fraud for businesses'],
  ['/help/threat', 'Yes, under 18', 'Childline'],
])('in %s, answering "%s" brings up %s', async (path, answer, helplineName) => {
  await renderRegion('GB', path);
  await pressControl('Next');
  expect(screen.queryByText(helplineName)).not.toBeOnTheScreen();

  await pressControl(answer);

  expect(screen.getByText(helplineName)).toBeOnTheScreen();
});

describe('an unsupported region', () => {
  test('gets an emergency note instead of any number', async () => {
    await renderRegion('ZZ', '/help/call');

    expect(screen.getByText(/emergency number for the country you are in/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call / })).not.toBeOnTheScreen();
  });

  test('can be changed without losing the step', async () => {
    await renderRegion('ZZ', '/help/call');
    await pressControl('Next');

    await pressControl('Pick your country');
    await pressControl('New Zealand', 'radio');
    await pressControl('Done');

    expect(screen.getByRole('heading', { name: 'Is the call over?' })).toBeOnTheScreen();
    expect(screen.getByText('Dial 105')).toBeOnTheScreen();
  });
});
