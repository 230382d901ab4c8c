import { build } from 'esbuild';

import packageJson from './package.json';

// @tickpane/core ships TypeScript source, so it is bundled. Other dependencies load from node_modules.
const external = Object.keys(packageJson.dependencies).filter((name) => name !== '@tickpane/core');

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external,
  logLevel: 'info',
});
