import { once } from 'node:events';
import { createServer } from 'node:http';
import { createGorushSender } from '@tickpane/server/alerts/gorushSender';
import { describe, expect, it, onTestFinished } from 'vitest';

const MESSAGE = {
  deliveryId: '7',
  platform: 'ios',
  token: 'device-token',
  title: 'AAPL rose to 100.00',
  body: 'Traded at 101.00',
  data: { eventId: 'a1:2027-01-04', symbol: 'AAPL' },
  expiresAt: 60_000,
} as const;

async function startGateway(respond) {
  const server = createServer((request, response) =>
    request.resume().on('end', () => respond(response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}

async function getOutcome(url: string) {
  const sender = createGorushSender({ PUSH_GATEWAY_URL: url });
  const [result] = await sender.sendMessages([MESSAGE], 0);
  return result.outcome;
}

describe('the gorush adapter', () => {
  it.each([
    ['a disabled platform', 'rejected', (response) => response.end('{"counts":0,"logs":[]}')],
    ['HTTP 503', 'unavailable', (response) => response.writeHead(503).end()],
    ['a proxy timeout', 'unknown', (response) => response.writeHead(504).end()],
    ['a connection dropped after the request', 'unknown', (response) => response.destroy()],
    ['a malformed reply', 'unknown', (response) => response.end('<html>')],
  ])('reports %s as %s', async (_name, expectedOutcome, respond) => {
    const { url } = await startGateway(respond);
    expect(await getOutcome(url)).toBe(expectedOutcome);
  });

  it('reports a stopped gateway as unavailable', async () => {
    const { server, url } = await startGateway(() => {});
    await once(server.close(), 'close');
    expect(await getOutcome(url)).toBe('unavailable');
  });
});
