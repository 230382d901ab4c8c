import { fileURLToPath } from 'node:url';

// Resolves from both src/paths.ts and the bundled dist/main.js, which are at the same depth.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
