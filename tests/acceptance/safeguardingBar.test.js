import { screen, within } from '@testing-library/react-native';
import { createChildSessionRecords } from '../support/children';
import { renderActivity } from '../support/renderActivity';
import { pressControl, renderApp } from '../support/renderApp';

function getHelplineNumber() {
  return within(screen.getByTestId('safeguarding-bar')).getByText('0800 1111');
}

describe('acceptance 10: the safeguarding bar stays visible', () => {
  it('on every screen from Kids Home through a game to its reward and back', async () => {
    const buttonNames = [
      /Passwords/,
      /Lock the box/,
      'Start',
      'moon',
      'cake',
      'robot',
      'Get my star',
      'Done',
    ];
    await renderApp({ path: '/kids', records: createChildSessionRecords() });

    for (const buttonName of buttonNames) {
      await pressControl(buttonName);
      expect(getHelplineNumber()).toBeVisible();
    }
  });

  it.each([
    ['read', 'g3-privacy-read'],
    ['story', 'g5-story-two-tickets'],
    ['video', 'g1-video-wobbly-feeling'],
  ])('in a %s', async (activityType, activityId) => {
    await renderActivity(activityId);

    expect(screen.queryByText("We can't find that")).toBeNull();
    expect(getHelplineNumber()).toBeVisible();
  });
});
