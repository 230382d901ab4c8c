import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

function defineProject(name: string, timeoutMs: number) {
  return {
    extends: true as const,
    test: {
      name,
      include: [`test/${name}/**/*.test.{ts,tsx}`],
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
    },
  };
}

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    // Each server test file opens its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      defineProject('core', 60_000),
      defineProject('server', 120_000),
      defineProject('native', 1_200_000),
    ],
  },
});
