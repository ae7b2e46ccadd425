import { createActivityOptions } from './activities';
import { pressControl, readStoredState, renderApp } from './renderApp';

export async function pressControls(names, role) {
  for (const name of names) await pressControl(name, role);
}

/** Opens `activityId` in a child session, then presses each of `buttonNames`. */
export async function renderActivity(activityId, buttonNames = []) {
  const services = await renderApp(createActivityOptions(activityId));
  await pressControls(buttonNames);
  return services;
}

export async function readCompletedActivityIds() {
  const { progress = [] } = await readStoredState('children');
  return progress.map((record) => record.activityId);
}
