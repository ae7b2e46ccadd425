import { createProfile } from '../../support/children';
import { pressControl } from '../support/openApp';

const profiles = [
  createProfile({ recommendedTopicIds: ['g1-privacy', 'g1-money', 'g1-truth'] }),
  createProfile({ id: 'profile-2', nickname: 'Maximiliana-Josefina', ageGroup: 'g4' }),
];
const progress = [
  { profileId: 'profile-1', activityId: 'g1-money-read', completedAt: '2027-01-02T09:00:00Z' },
];
const records = { children: { profiles, progress } };

export const states = [
  { name: 'parents-home', path: '/parents', records },
  { name: 'parents-article', path: '/parents/articles/first-phone' },
  { name: 'parents-lock', path: '/parents/lock' },
  { name: 'parents-children-empty', path: '/parents/children' },
  { name: 'parents-children', path: '/parents/children', records },
  {
    name: 'parents-child-delete',
    path: '/parents/children',
    records,
    preparePage: (page) => pressControl(page, 'Delete'),
  },
  {
    name: 'parents-child-errors',
    path: '/parents/children/new',
    preparePage: (page) => pressControl(page, 'Save'),
  },
  { name: 'parents-child-edit', path: '/parents/children/profile-1', records },
  {
    name: 'parents-child-discard',
    path: '/parents/children/new',
    async preparePage(page) {
      await page.getByLabel('Nickname').fill('Zoë');
      await pressControl(page, 'Go back');
    },
  },
];
