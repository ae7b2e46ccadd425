// Writes server/openapi.json from the server's routes, and the app's zod schemas from that file.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createClient } from '@hey-api/openapi-ts';
import typescript from 'typescript';

const projectDirectory = path.resolve(import.meta.dirname, '..');
const serverDirectory = path.join(projectDirectory, 'server');
const openApiPath = path.join(serverDirectory, 'openapi.json');
const schemasPath = path.join(projectDirectory, 'src/lib/api/schemas.gen.js');

function writeOpenApiDocument() {
  const pythonPath = path.join(serverDirectory, '.venv/bin/python');
  const document = execFileSync(pythonPath, ['-m', 'dev.openapi'], { cwd: serverDirectory });
  writeFileSync(openApiPath, document);
}

async function writeZodSchemas() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-api-'));
  await createClient({
    input: openApiPath,
    output: outputDirectory,
    logs: { file: false, level: 'silent' },
    plugins: [
      {
        name: 'zod',
        compatibilityVersion: 3,
        dates: { offset: true },
        requests: false,
        responses: false,
      },
    ],
  });
  // The generator emits only TypeScript.
  const source = readFileSync(path.join(outputDirectory, 'zod.gen.ts'), 'utf8');
  rmSync(outputDirectory, { recursive: true });
  const compilerOptions = { target: 'esnext', module: 'esnext' };
  writeFileSync(schemasPath, typescript.transpileModule(source, { compilerOptions }).outputText);
}

writeOpenApiDocument();
await writeZodSchemas();
