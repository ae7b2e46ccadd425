import { act, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { createChildSessionRecords } from '../support/children';
import { getAnswerField, submitCorrectAnswer, submitWrongAnswers } from '../support/grownUpCheck';
import {
  advanceTime,
  pressControl,
  pressHardwareBack,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { listRoutePaths } from '../support/routes';

const records = createChildSessionRecords();
const adultPaths = listRoutePaths().filter((path) => !path.startsWith('/kids'));

async function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  await act(() => listener({ url: `porchlight:/${path}` }));
  await advanceTime();
}

function expectKidsHome() {
  expect(screen.getByRole('heading', { name: 'Hi, Mia!' })).toBeOnTheScreen();
}

describe('ways out', () => {
  test('without a child session, a link opens an adult route', async () => {
    await renderApp();

    await openLink('/settings/reset');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeOnTheScreen();
  });

  test('a link to any adult route, an unknown URL or the sitemap stays in the area', async () => {
    await renderApp({ records });

    for (const path of [...adultPaths, '/unknown', '/_sitemap']) {
      await openLink(path);
      expectKidsHome();
    }
  });

  test.each(['/', '/settings', '/help/call', '/unknown', '/_sitemap'])(
    'a launch at %s opens the area',
    async (path) => {
      await renderApp({ records, path });

      expectKidsHome();
    },
  );

  if (Platform.OS === 'android') {
    test('hardware back stops at Kids Home', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderApp({ records: { children: records.children }, path: '/parents' });
      await pressControl("Open children's area");
      await pressControl('Help');

      await pressHardwareBack();
      await pressHardwareBack();

      expectKidsHome();
      expect(exitApp).not.toHaveBeenCalled();
    });
  }
});

describe('grown-up check', () => {
  beforeEach(() => renderApp({ records, path: '/kids/exit' }));

  test('the correct answer leaves the area', async () => {
    await submitCorrectAnswer();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('an empty answer is not counted as wrong', async () => {
    await submitWrongAnswers(2);

    await pressControl("Leave children's area");

    expect(getAnswerField()).toBeEnabled();
  });

  test('a restart keeps the count of wrong answers', async () => {
    await submitWrongAnswers(2);
    await restartApp({ path: '/kids/exit' });

    await submitWrongAnswers(1);

    expect(getAnswerField()).toBeDisabled();
  });

  test('a restart does not shorten a lockout', async () => {
    await submitWrongAnswers(3);
    await advanceTime(10_000);

    await restartApp({ path: '/kids/exit' });

    expect(screen.getByText('Try again in 20 seconds.')).toBeOnTheScreen();
  });

  test('a clock moved back does not lengthen a lockout beyond 30 more seconds', async () => {
    await submitWrongAnswers(3);

    jest.setSystemTime(Date.now() - 86_400_000);
    await advanceTime(1000);
    await advanceTime(30_000);

    expect(getAnswerField()).toBeEnabled();
  });

  test('help opens during a lockout', async () => {
    await submitWrongAnswers(3);

    await pressControl('Help');

    expect(screen.getByRole('heading', { name: 'It is good to tell' })).toBeOnTheScreen();
  });
});
