import { fork } from 'node:child_process';
import { once } from 'node:events';
import { applyTicks } from '@tickpane/server/alerts/applyTicks';
import { checkAlerts } from '@tickpane/server/alerts/checkAlerts';
import { collectTicks } from '@tickpane/server/alerts/collectTicks';
import { deliverAlerts } from '@tickpane/server/alerts/deliveries';
import { createContext } from '@tickpane/server/context';
import { runInTransaction } from '@tickpane/server/database/pool';
import { describe, expect, it, onTestFinished } from 'vitest';

import { setUpSharedStack } from '../support/testStack';
import { MONDAY, ONE_MINUTE_LATER, startScenario } from './support/alertScenario';

const stack = setUpSharedStack();

/** Another server's context: its own pool and caches, on the same database. */
async function startSecondServer() {
  const context = await createContext(stack.context.settings, stack.context, stack.context.logger);
  onTestFinished(() => context.database.end());
  return context;
}

async function checkAndDeliver(context) {
  await checkAlerts(context);
  await deliverAlerts(context);
}

function commitTicks(ticks) {
  return runInTransaction(stack.context.database, (transaction) =>
    applyTicks(transaction, ticks, stack.clock.now()),
  );
}

async function countBlockedQueries() {
  const { rowCount } = await stack.context.database.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
  );
  return rowCount;
}

describe('two workers', () => {
  it('push each alert exactly once when they check and deliver at the same time', async () => {
    const scenario = await startScenario(stack, { tier: 'live' });
    const alerts = await scenario.createAlerts(30);
    const servers = [stack.context, await startSecondServer()];
    await scenario.setPrice('101');

    await Promise.all([...servers, ...servers].map(checkAndDeliver));
    const pushedIds = scenario.listPushes().map((push) => push.collapse_id);
    expect(pushedIds.sort()).toEqual(alerts.map(({ id }) => `${id}:2027-01-04`).sort());
  });

  it('ignore the older quote of the slower one', async () => {
    const scenario = await startScenario(stack);
    await scenario.createAlert();
    await scenario.setPrice('101');
    const olderTicks = await collectTicks(stack.context);
    stack.clock.freezeAt(ONE_MINUTE_LATER);
    await scenario.checkPrices('98');

    await commitTicks(olderTicks);
    expect(await scenario.listStates()).toEqual(['active']);
  });
});

describe('a check', () => {
  it('does not apply a quote to an alert that was saved against a newer one', async () => {
    const scenario = await startScenario(stack);
    await scenario.createAlert();
    await scenario.setPrice('101');
    const olderTicks = await collectTicks(stack.context);
    stack.clock.freezeAt(ONE_MINUTE_LATER);
    await scenario.setPrice('99');
    await scenario.createAlert();

    await commitTicks(olderTicks);
    expect(await scenario.listStates()).toEqual(['triggered', 'active']);
  });

  it('does not repeat a firing after a restart', async () => {
    const scenario = await startScenario(stack);
    await scenario.createAlert();
    await scenario.checkPrices('99', '101');
    for (const price of ['99', '102']) {
      await scenario.setPrice(price);
      await checkAndDeliver(await startSecondServer());
    }
    expect(scenario.listPushes()).toHaveLength(1);
  });

  it('that is killed after marking the alerts leaves the crossing for the next check', async () => {
    const scenario = await startScenario(stack);
    await scenario.createAlerts(3);
    await scenario.setPrice('101');

    // The foreign key check on `alert_events` waits for this lock, after the rows are written.
    await runInTransaction(stack.context.database, async (blocker) => {
      await blocker.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [scenario.userId]);
      const worker = fork(new URL('./support/checkProcess.ts', import.meta.url), [MONDAY], {
        execArgv: ['--import', 'tsx'],
        env: { ...process.env, ...stack.environment },
      });
      onTestFinished(() => void worker.kill());
      await expect.poll(countBlockedQueries, { timeout: 90_000 }).toBe(1);
      worker.kill('SIGKILL');
      await once(worker, 'exit');
    });
    expect(await scenario.listEvents()).toEqual([]);

    await scenario.runCheck();
    await scenario.runCheck();
    expect(scenario.listPushes()).toHaveLength(3);
  });
});
