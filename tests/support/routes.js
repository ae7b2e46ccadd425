import { readdirSync } from 'node:fs';

/** Returns a URL path for every route file, with each parameter's name as its value. */
export function listRoutePaths() {
  return readdirSync('app', { recursive: true })
    .filter((filePath) => filePath.endsWith('.jsx') && !/(^|\/)[_+]/.test(filePath))
    .map((filePath) => `/${filePath.replace(/\(\w+\)\/|[[\]]|\/?index\.jsx$|\.jsx$/g, '')}`);
}
