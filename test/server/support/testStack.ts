import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/server/database';
import { createDevStack, type DevStack, type DevStackOptions } from '../../../dev/server/stack';
import { MARKET_OPEN_INSTANT } from '../../fixtures/market';

type TestStackOptions = Partial<DevStackOptions> & { now?: string };
export type TestStack = DevStack & { logLines: string[] };

/** The real server on a temporary database, with a frozen clock and no background worker. */
export async function startTestStack(options: TestStackOptions = {}): Promise<TestStack> {
  const database = options.databaseUrl ? null : await createTemporaryDatabase();
  const logLines: string[] = [];
  const stack = await createDevStack({
    databaseUrl: database?.url,
    logDestination: { write: (line) => logLines.push(line) },
    ...options,
    environment: { RATE_LIMIT_PER_MINUTE: '1000000', ...options.environment },
  });
  stack.clock.freezeAt(options.now ?? MARKET_OPEN_INSTANT);

  async function close() {
    await stack.close();
    await database?.drop();
  }
  return { ...stack, logLines, close };
}

/** One stack for the enclosing file or `describe`. Its fields are set before the first test. */
export function setUpSharedStack(options?: TestStackOptions) {
  return setUpStack(beforeAll, afterAll, options);
}

/** A new stack for each test. */
export function setUpIsolatedStack(options?: TestStackOptions) {
  return setUpStack(beforeEach, afterEach, options);
}

function setUpStack(registerSetup, registerTeardown, options?: TestStackOptions) {
  const stack = {} as TestStack;
  registerSetup(async () => {
    Object.assign(stack, await startTestStack(options));
  });
  registerTeardown(() => stack.close());
  return stack;
}
