import {
  DigestSchema,
  isPortfolioDigestId,
  LATEST_DIGEST_ID,
  PORTFOLIO_DIGEST_ID,
  PortfolioDigestSchema,
  type Digest,
} from '@tickpane/core';
import * as v from 'valibot';

import { requireFeature, SESSION_SECURITY } from '../accounts/authentication';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/validation';
import { findLatestMarketDigest, findMarketDigest, writeMarketDigest } from './marketDigest';
import { getCurrentPortfolioDigest } from './portfolioDigest';
import { findPortfolioDigest } from './portfolioDigestStore';

const ID_PATTERN = /^[a-z\d-]+$/;

export function registerDigestRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  let pendingFirstWrite: Promise<void> | null = null;

  /** A request can arrive before the startup job has written the first digest. */
  async function getLatestDigest(): Promise<Digest | null> {
    const latest = await findLatestMarketDigest(database);
    if (latest) return latest;
    pendingFirstWrite ??= writeMarketDigest(context).finally(() => (pendingFirstWrite = null));
    await pendingFirstWrite;
    return findLatestMarketDigest(database);
  }

  app.get(
    `/digests/${PORTFOLIO_DIGEST_ID}`,
    {
      schema: {
        summary: 'Get the caller’s Portfolio Digest, writing it if it is due',
        security: SESSION_SECURITY,
        response: { 200: PortfolioDigestSchema },
      },
    },
    async (request, reply) => {
      const user = await requireFeature(context, request, 'portfolioDigest');
      reply.header('cache-control', 'no-store');
      return requireDigest(await getCurrentPortfolioDigest(context, user.id));
    },
  );

  app.get(
    '/digests/:id',
    {
      schema: {
        summary: 'Get a digest by id, or `latest`. A Portfolio Digest needs its owner’s session',
        params: v.object({ id: v.string() }),
        response: { 200: DigestSchema },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      if (id === LATEST_DIGEST_ID) return requireDigest(await getLatestDigest());
      if (!isPortfolioDigestId(id)) {
        return requireDigest(ID_PATTERN.test(id) ? await findMarketDigest(database, id) : null);
      }
      const user = await requireFeature(context, request, 'portfolioDigest');
      const digest = await findPortfolioDigest(database, user.id);
      reply.header('cache-control', 'no-store');
      return requireDigest(digest?.id === id ? digest : null);
    },
  );
}

function requireDigest<Found extends Digest>(digest: Found | null): Found {
  if (!digest) throw new HttpError(404, 'not_found', 'This digest isn’t available.');
  return digest;
}
