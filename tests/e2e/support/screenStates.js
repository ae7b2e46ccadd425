import { readdirSync } from 'node:fs';
import path from 'node:path';

const STATES_DIRECTORY = path.join(__dirname, '../states');

/** Every screen state: `{ name, prepare?(page) }` with the options of `openApp`. */
export const screenStates = readdirSync(STATES_DIRECTORY).flatMap(
  (fileName) => require(path.join(STATES_DIRECTORY, fileName)).states,
);

export const displays = [
  { name: 'normal', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'large', viewport: { width: 320, height: 568 }, fontScale: 2 },
  { name: 'largest', viewport: { width: 320, height: 568 }, fontScale: 3.571 },
];
