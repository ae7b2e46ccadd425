import { createChildSessionRecords } from './children';

/** Returns the `path` and `records` that open `activityId` in a session of its own age group. */
export function createActivityOptions(activityId) {
  const [ageGroup] = activityId.split('-');
  return { path: `/kids/activity/${activityId}`, records: createChildSessionRecords({ ageGroup }) };
}
