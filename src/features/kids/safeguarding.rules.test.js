import ageGroups from '@/content/ageGroups.json';
import regions from '@/content/regions.json';
import { selectBarHelpline } from './safeguarding.rules';

const supportedRegions = regions.filter(({ regionCode }) => regionCode !== 'ZZ');

test.each(supportedRegions)(
  '$name has a helpline of its own for every age group',
  ({ regionCode }) => {
    for (const ageGroup of ageGroups) {
      expect(selectBarHelpline(regionCode, ageGroup)).toMatchObject({
        regionCode,
        phone: expect.any(String),
      });
    }
  },
);

test('a line that serves only part of the age group is not chosen', () => {
  expect(selectBarHelpline('NZ', { minAge: 11, maxAge: 13 }).id).toBe('nz-whats-up');
});

test('a line that is always open is preferred', () => {
  expect(selectBarHelpline('NZ', { minAge: 14, maxAge: 15 }).id).toBe('nz-youthline');
});

test('an unsupported region has no helpline', () => {
  expect(selectBarHelpline('ZZ', ageGroups[0])).toBeUndefined();
});
