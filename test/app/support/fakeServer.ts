import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildQuote } from '../../fixtures/market';

const NOT_FOUND_ROUTE = { status: 404, reply: { code: 'not_found', message: 'Not found.' } };
const FORBIDDEN_ROUTE = {
  status: 403,
  reply: { code: 'tier_required', message: 'This feature needs a higher plan.' },
};

function getQuotesReply({ query }) {
  return { quotes: query.symbols.split(',').map((symbol) => buildQuote({ symbol })), missing: [] };
}

/** A loopback HTTP server that returns fixed records, with latency, offline and 403 switches. */
export async function startFakeServer() {
  const routes = new Map();
  const requests = [];
  const switches = { latencyMs: 0, isOffline: false, isForbidden: false };

  /** `route` is like `GET /quotes`. `reply` is a JSON body, or a function of the request. */
  function setReply(route: string, reply, status = 200) {
    routes.set(route, { reply, status });
  }
  setReply('GET /quotes', getQuotesReply);

  const server = createServer(async (incoming, response) => {
    if (switches.isOffline) return incoming.socket.destroy();

    const url = new URL(incoming.url, 'http://localhost');
    const rawBody = await readText(incoming).catch(() => '');
    const isJson = rawBody !== '' && incoming.headers['content-type']?.includes('json');
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body: isJson ? JSON.parse(rawBody) : rawBody,
    };
    requests.push(request);
    await sleep(switches.latencyMs);

    const { status, reply } = switches.isForbidden
      ? FORBIDDEN_ROUTE
      : (routes.get(request.route) ?? NOT_FOUND_ROUTE);
    const body = typeof reply === 'function' ? await reply(request) : reply;
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    switches,
    setReply,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
