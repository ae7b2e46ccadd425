import { readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_PATH = path.join(__dirname, '../fixtures/exampleMessages.jsonl');

/** Returns invented, model-labelled messages as `{ label, category, text }`. */
export function readExampleMessages() {
  return readFileSync(FIXTURE_PATH, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
