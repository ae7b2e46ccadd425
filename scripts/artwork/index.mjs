// Regenerates binary assets from the illustration components. Run from the project root:
//   node scripts/artwork/index.mjs icons
//   node scripts/artwork/index.mjs videos [videoId ...]    (needs ffmpeg)
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';

const ENTRY_POINTS = {
  icons: 'scripts/artwork/generateIcons.jsx',
  videos: 'scripts/artwork/generateVideos.jsx',
};

const target = process.argv[2];
if (!Object.hasOwn(ENTRY_POINTS, target)) {
  console.error(`Expected "icons" or "videos" as the first argument, received "${target}".`);
  process.exit(1);
}

const bundlePath = `node_modules/.cache/artwork/${target}.cjs`;
await build({
  entryPoints: [ENTRY_POINTS[target]],
  outfile: bundlePath,
  bundle: true,
  platform: 'node',
  jsx: 'automatic',
  tsconfig: 'jsconfig.json',
  define: { 'process.env.NODE_ENV': '"production"' },
  external: ['@resvg/resvg-js'],
  // The web build of react-native-svg renders DOM elements, which serialise to SVG markup.
  alias: { 'react-native': 'react-native-web' },
  mainFields: ['module', 'main'],
  resolveExtensions: ['.web.js', '.js', '.jsx'],
});
await import(pathToFileURL(bundlePath));
