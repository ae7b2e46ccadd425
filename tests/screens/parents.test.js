import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProfile } from '../support/children';
import {
  advanceTime,
  pressControl,
  readStoredState,
  renderApp,
  typeText,
} from '../support/renderApp';

const profiles = [
  createProfile(),
  createProfile({ id: 'profile-2', nickname: 'Sam', ageGroup: 'g5' }),
];
const progress = [
  { profileId: 'profile-1', activityId: 'g1-money-read', completedAt: '2027-01-02T09:00:00Z' },
  { profileId: 'profile-2', activityId: 'g5-money-read', completedAt: '2027-01-02T09:00:00Z' },
];
const records = { children: { profiles, progress } };

async function fillNewProfileForm(nickname) {
  await renderApp({ path: '/parents/children' });
  await pressControl('Add a child');
  await typeText('Nickname', nickname);
  await pressControl(/8 to 10 years/, 'radio');
}

test('a child is added with a trimmed nickname', async () => {
  await fillNewProfileForm('  Zoë ');

  await pressControl('Save');

  expect((await readStoredState('children')).profiles).toMatchObject([
    { nickname: 'Zoë', ageGroup: 'g2' },
  ]);
});

test('a double tap on Save adds one child', async () => {
  await fillNewProfileForm('Zoë');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime();

  expect((await readStoredState('children')).profiles).toHaveLength(1);
});

test('a nickname that is too long is refused and stays in the field', async () => {
  await fillNewProfileForm('a'.repeat(21));

  await pressControl('Save');

  expect(screen.getByText('Use 20 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('a'.repeat(21));
});

test('leaving a changed form asks first', async () => {
  await fillNewProfileForm('Zoë');

  await pressControl('Go back');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

test('an edited nickname shows in Kids Setup', async () => {
  await renderApp({ records, path: '/parents/children' });
  await pressControl('Edit');

  await typeText('Nickname', 'Mimi');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Mimi' })).toBeOnTheScreen();
});

test("deleting a profile removes only that child's progress", async () => {
  await renderApp({ records, path: '/parents/children' });

  await pressControl('Delete');
  await pressControl('Delete profile');

  expect(await readStoredState('children')).toEqual({
    profiles: [profiles[1]],
    progress: [progress[1]],
  });
});

test('the area opens for the selected child', async () => {
  await renderApp({ records, path: '/parents' });

  await pressControl('Sam', 'radio');
  await pressControl("Open children's area");

  expect(screen.getByRole('heading', { name: 'Hi, Sam' })).toBeOnTheScreen();
});

test('an article is read aloud without its markup', async () => {
  const { speech } = await renderApp({ path: '/parents/articles/first-phone' });

  await pressControl('Listen');

  expect(speech.getQueuedText()).toContain('Use Family Sharing on an iPhone');
});
