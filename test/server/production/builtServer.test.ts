import { execSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDefaultUser } from '@tickpane/server/database/pool';
import { enqueueJob } from '@tickpane/server/jobs/queue';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/server/database';
import { spawnServer } from '../support/serverProcess';
import { setUpSharedStack } from '../support/testStack';

const POLL_OPTIONS = { timeout: 60_000, interval: 200 };

// Only the stack's market gateway is used; the processes under test have their own database.
const stack = setUpSharedStack();

beforeAll(() => {
  stack.clock.unfreeze();
  execSync('npm run build', { stdio: 'pipe' });
});

/** Starts `processCount` servers at the same time on one empty database. */
function setUpServers(processCount) {
  const deployment = { servers: [], urls: [], sql: null };
  let database;
  beforeAll(async () => {
    database = await createTemporaryDatabase();
    const { MARKET_DATA_URL } = stack.environment;
    const environment = {
      DATABASE_URL: addDefaultUser(database.url),
      MARKET_DATA_URL,
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '1000000',
      GUEST_SESSIONS_PER_HOUR: '1000000',
    };
    deployment.servers = Array.from({ length: processCount }, () => spawnServer(environment));
    deployment.urls = await Promise.all(deployment.servers.map((server) => server.waitForUrl()));
    deployment.sql = new Client(environment.DATABASE_URL);
    await deployment.sql.connect();
  });
  afterAll(async () => {
    await Promise.all(deployment.servers.map((server) => server.sendSignal('SIGKILL')));
    await deployment.sql?.end();
    await database.drop();
  });
  return deployment;
}

async function getStatus(url) {
  return (await fetch(url)).status;
}

it('bundles nothing from outside the server and core', () => {
  const { sources } = JSON.parse(readFileSync('server/dist/main.js.map', 'utf8'));
  expect(sources.filter((source) => !/^\.\.\/(\.\.\/core\/)?src\//.test(source))).toEqual([]);
});

it('refuses to start without its required settings', async () => {
  expect(await spawnServer({}).exit).toEqual({
    code: 1,
    output: 'DATABASE_URL is required\nMARKET_DATA_URL is required\n',
  });
});

describe('two processes on one database', () => {
  const deployment = setUpServers(2);

  it('both become ready', async () => {
    const statuses = await Promise.all(deployment.urls.map((url) => getStatus(`${url}/health`)));
    expect(statuses).toEqual([200, 200]);
  });

  it('write one first digest between them', async () => {
    const countRows = async (sql) => (await deployment.sql.query(sql)).rowCount;
    const pendingJobsSql =
      "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'write-market-digest' AND (attempts < max_attempts OR locked_at IS NOT NULL)";
    await expect.poll(() => countRows(pendingJobsSql), POLL_OPTIONS).toBe(0);
    expect(await countRows('SELECT FROM market_digests')).toBe(1);
  });

  it('exit cleanly on SIGTERM', async () => {
    const exits = await Promise.all(
      deployment.servers.map((server) => server.sendSignal('SIGTERM')),
    );
    expect(exits.map((exit) => exit.code)).toEqual([0, 0]);
  });
});

describe('after database connections are cut under load', () => {
  const deployment = setUpServers(1);
  const acknowledgedIds = [];
  let failureCount = 0;

  async function createAlertAsNewGuest() {
    const [url] = deployment.urls;
    const { token } = await (await fetch(`${url}/auth/guest`, { method: 'POST' })).json();
    const alert = {
      id: randomUUID(),
      type: 'price',
      symbol: 'AAPL',
      comparator: 'above',
      threshold: '999',
    };
    const response = await fetch(`${url}/alerts`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(alert),
    });
    if (response.ok) acknowledgedIds.push(alert.id);
    else failureCount++;
  }

  async function cutConnections() {
    for (let cutCount = 0; cutCount < 12; cutCount++) {
      for (let jobCount = 0; jobCount < 30; jobCount++)
        await enqueueJob(deployment.sql, 'prune-alerts');
      await deployment.sql.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`,
      );
      await sleep(250);
    }
  }

  beforeAll(async () => {
    let isCutting = true;
    await createAlertAsNewGuest();
    const clients = Array.from({ length: 8 }, async () => {
      while (isCutting) await createAlertAsNewGuest();
    });
    await cutConnections().finally(() => (isCutting = false));
    await Promise.all(clients);
  });

  it('some requests failed', () => {
    expect(failureCount).toBeGreaterThan(0);
  });

  it('every acknowledged alert is stored', async () => {
    const { rowCount } = await deployment.sql.query(
      'SELECT FROM alerts WHERE client_id = ANY($1)',
      [acknowledgedIds],
    );
    expect(rowCount).toBe(acknowledgedIds.length);
  });

  it('the server is ready again', async () => {
    await expect.poll(() => getStatus(`${deployment.urls[0]}/health`), POLL_OPTIONS).toBe(200);
  });

  it('the worker runs new jobs', async () => {
    await enqueueJob(deployment.sql, 'prune-alerts', {}, { jobKey: 'probe' });
    const countProbes = async () =>
      (await deployment.sql.query("SELECT FROM graphile_worker.jobs WHERE key = 'probe'")).rowCount;
    await expect.poll(countProbes, POLL_OPTIONS).toBe(0);
  });
});
