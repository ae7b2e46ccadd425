// Fails if a bundle in dist/ holds a module from dev/ or exceeds its size budget.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 5_500_000;

for (const platform of ['android', 'ios']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);

  assert.ok(sources.includes('/src/App.jsx'), `${platform} source map does not list /src/App.jsx`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `${platform} bytecode is ${size} bytes, limit ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${size} bytes of bytecode, no module from dev/`);
}
