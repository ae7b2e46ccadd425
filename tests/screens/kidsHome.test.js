import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { getGroupContent } from '@/content/kids';
import { createChildSessionRecords } from '../support/children';
import { pressControl, renderApp } from '../support/renderApp';

const records = createChildSessionRecords();
const teenagerRecords = createChildSessionRecords({ ageGroup: 'g5' });

describe('starting challenge', () => {
  const { topics } = getGroupContent('g1');

  test('the three weakest topics lead Kids Home', async () => {
    const weakTopics = topics.slice(-3);
    await renderApp({ records });
    await pressControl("Let's go");

    for (const topic of topics) {
      const points = weakTopics.includes(topic) ? 0 : 2;
      await pressControl(
        topic.question.options.find((option) => option.points === points).label,
        'radio',
      );
      await pressControl('Next');
    }
    await pressControl('See my topics');

    const tiles = screen.getAllByLabelText(/, 0 of \d stars$/);
    weakTopics.forEach(({ title }, index) =>
      expect(tiles[index]).toHaveAccessibleName(title, { exact: false }),
    );
  });

  test('it is offered again after it is left for later', async () => {
    await renderApp({ records });
    await pressControl("Let's go");

    await pressControl('Later');

    expect(screen.getByRole('button', { name: "Let's go" })).toBeOnTheScreen();
  });

  test('questions are narrated for the youngest group', async () => {
    const { speech } = await renderApp({ records, path: '/kids/challenge' });

    expect(speech.getQueuedText()).toContain(topics[0].question.text);
  });
});

test("offline, the family video's tile says that it needs internet", async () => {
  await renderApp({ records, isOnline: false });

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
});

describe('safeguarding', () => {
  test("the bar's number is dialled only after one confirmation", async () => {
    await renderApp({ records });

    await pressControl('Call Childline on 0800 1111');
    expect(Linking.openURL).not.toHaveBeenCalled();

    await pressControl('Yes, call');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:08001111');
  });

  test('in an unsupported region, the bar says to tell a trusted adult', async () => {
    await renderApp({ records: { ...records, settings: { regionCode: 'ZZ' } } });

    expect(screen.getByTestId('safeguarding-bar')).toHaveTextContent(/Tell an adult you trust/);
  });

  test('under 11, web addresses are text only', async () => {
    await renderApp({ records, path: '/kids/help' });

    expect(screen.getByText('ceop.police.uk')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /website/ })).not.toBeOnTheScreen();
  });

  test('from 11, a reporting site opens in the in-app browser', async () => {
    await renderApp({ records: teenagerRecords, path: '/kids/help' });

    await pressControl('Open CEOP Safety Centre website');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.ceop.police.uk/Safety-Centre/');
  });

  test('from 11, the flow for threats is two taps away', async () => {
    await renderApp({ records: teenagerRecords });

    await pressControl('Help');
    await pressControl(/Someone is threatening me/);

    expect(screen.getByRole('heading', { name: 'Stop replying' })).toBeOnTheScreen();
  });

  test('under 11, the flow for threats is closed', async () => {
    await renderApp({ records, path: '/kids/help/threat' });

    expect(screen.getByRole('heading', { name: 'Hi, Mia!' })).toBeOnTheScreen();
  });
});
