import ageGroups from '@/content/ageGroups.json';

export const NICKNAME_MAX_LENGTH = 20;

const RECOMMENDED_TOPIC_COUNT = 3;

// Accents, vowel signs and joiners belong to the character before them, or are invisible.
const VISIBLE_CHARACTER_PATTERN = /[^\p{M}\p{Cf}]/gu;

export function getAgeGroup(ageGroupId) {
  return ageGroups.find((ageGroup) => ageGroup.id === ageGroupId);
}

function normalizeNickname(text) {
  return text.replace(/[\s\u200B]+/g, ' ').trim();
}

/** Returns 'empty', 'tooLong' or null. */
export function getNicknameError(text) {
  const characterCount = normalizeNickname(text).match(VISIBLE_CHARACTER_PATTERN)?.length ?? 0;
  if (characterCount === 0) return 'empty';
  return characterCount > NICKNAME_MAX_LENGTH ? 'tooLong' : null;
}

/** A new age group has other topics, so it clears the recommendations and offers the challenge again. */
export function applyProfileChanges(profile, { nickname, ageGroup }) {
  const recommendedTopicIds = ageGroup === profile.ageGroup ? profile.recommendedTopicIds : [];
  return { ...profile, nickname: normalizeNickname(nickname), ageGroup, recommendedTopicIds };
}

/** Returns the three weakest topics. `optionIndexes` holds one answer for each topic. */
export function selectRecommendedTopics(topics, optionIndexes) {
  return topics
    .map((topic, index) => ({ topic, points: topic.question.options[optionIndexes[index]].points }))
    .sort((first, second) => first.points - second.points)
    .slice(0, RECOMMENDED_TOPIC_COUNT)
    .map(({ topic }) => topic);
}

export function isActivityCompleted(progress, profileId, activityId) {
  return progress.some(
    (record) => record.profileId === profileId && record.activityId === activityId,
  );
}

/** Returns the topics of `content` with the profile's progress, recommended topics first. */
export function summarizeTopics({ topics, activities }, profile, progress) {
  const summaries = topics.map((topic) => {
    const topicActivities = activities
      .filter((activity) => activity.topicId === topic.id)
      .map((activity) => ({
        ...activity,
        isCompleted: isActivityCompleted(progress, profile.id, activity.id),
      }));
    return {
      ...topic,
      activities: topicActivities,
      completedCount: topicActivities.filter((activity) => activity.isCompleted).length,
      isRecommended: profile.recommendedTopicIds.includes(topic.id),
    };
  });
  const recommended = profile.recommendedTopicIds.flatMap((topicId) =>
    summaries.filter(({ id }) => id === topicId),
  );
  return [...recommended, ...summaries.filter((topic) => !topic.isRecommended)];
}

export function countActivities(topicSummaries) {
  const activities = topicSummaries.flatMap((topic) => topic.activities);
  return {
    completed: activities.filter((activity) => activity.isCompleted).length,
    total: activities.length,
  };
}
