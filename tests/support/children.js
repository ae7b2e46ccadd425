export function createProfile(overrides) {
  return {
    id: 'profile-1',
    nickname: 'Mia',
    ageGroup: 'g1',
    recommendedTopicIds: [],
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

/** Returns the stored records of an open child session. `profileOverrides` may set `ageGroup`. */
export function createChildSessionRecords(profileOverrides) {
  const profile = createProfile(profileOverrides);
  return { children: { profiles: [profile] }, childSession: { profileId: profile.id } };
}
