import { readdirSync } from 'node:fs';
import path from 'node:path';

const STATES_DIRECTORY = path.join(__dirname, '../states');

/** Every screen state: `{ name, preparePage?(page) }` with the options of `openApp`. */
export const screenStates = readdirSync(STATES_DIRECTORY).flatMap(
  (fileName) => require(path.join(STATES_DIRECTORY, fileName)).states,
);
