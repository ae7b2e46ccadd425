import { createProfile } from './children';
import { createFixProgress } from './fixes';
import { createGuideProgressRecords } from './guides';
import { createCheckResults } from './quickCheck';

/** Returns the complete exported state of a user who has used every feature. */
export function createProgressRecords() {
  return {
    settings: {
      regionCode: 'AU',
      ttsEnabled: true,
      ttsRate: 0.75,
      ttsVoiceId: null,
      onboardedAt: '2027-01-01T09:00:00Z',
    },
    quickCheck: { results: createCheckResults(2), draft: null },
    fixes: { progress: [createFixProgress('email-password', 'active')] },
    guideProgress: {
      ...createGuideProgressRecords({ bestQuizScore: 4 }).guideProgress,
      quizAttempts: [],
    },
    children: {
      profiles: [createProfile()],
      progress: [
        {
          profileId: 'profile-1',
          activityId: 'g1-money-read',
          completedAt: '2027-01-02T09:00:00Z',
        },
      ],
    },
  };
}
