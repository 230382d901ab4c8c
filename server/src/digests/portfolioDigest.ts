import { toInstant, type NewsItem, type PortfolioDigest } from '@tickpane/core';
import pLimit from 'p-limit';

import type { ServerContext } from '../context';
import { loadPortfolio } from '../portfolio/loadPortfolio';
import { buildAttributionNotes, listContributions } from './attribution';
import { renderDraft } from './draft';
import { loadBenchmarkMove, loadCompanyNews, toIndexMove, type NewsSource } from './marketFacts';
import {
  findPortfolioDigest,
  listUsersWithoutDigest,
  reservePortfolioDigest,
  savePortfolioDigest,
} from './portfolioDigestStore';
import { composePortfolioDraft, selectLeaders } from './portfolioDraft';
import { rewordDraft } from './rewording';
import { getPortfolioDueTime, getSessionMoment, isWrittenSince } from './schedule';

const USER_CONCURRENCY = 4;

/** Writes the user's digest if it is missing or out of date. When that fails, the last one stays. */
export async function getCurrentPortfolioDigest(
  context: ServerContext,
  userId: string,
): Promise<PortfolioDigest | null> {
  const { database, market, clock } = context;
  const stored = await findPortfolioDigest(database, userId);
  const dueTime = getPortfolioDueTime(getSessionMoment(market.calendar, clock.now()));
  if (isWrittenSince(stored, dueTime)) return stored;
  await writePortfolioDigest(context, userId, market);
  return findPortfolioDigest(database, userId);
}

/** After the close, writes the digest of every entitled user who does not have it yet. */
export async function writePortfolioDigests(context: ServerContext): Promise<void> {
  const { database, market, clock, logger } = context;
  const moment = getSessionMoment(market.calendar, clock.now());
  if (moment.phase !== 'close') return;

  const userIds = await listUsersWithoutDigest(database, getPortfolioDueTime(moment), moment.now);
  const newsSource = memoizeNews(market);
  await pLimit(USER_CONCURRENCY).map(userIds, (userId) =>
    writePortfolioDigest(context, userId, newsSource).catch((err: unknown) =>
      logger.error({ err, userId }, 'Could not write a portfolio digest'),
    ),
  );
}

async function writePortfolioDigest(
  context: ServerContext,
  userId: string,
  newsSource: NewsSource,
): Promise<void> {
  const { database, market, clock } = context;
  const moment = getSessionMoment(market.calendar, clock.now());
  const benchmark = await loadBenchmarkMove(market, moment);
  const id = benchmark && (await reservePortfolioDigest(database, userId));
  if (!id) return;

  const portfolio = await loadPortfolio(context, userId);
  if (portfolio.dayGain === null) return;
  const contributions = listContributions(portfolio);
  const notes = buildAttributionNotes(portfolio, contributions, benchmark.changePct);
  const leaders = selectLeaders(contributions, portfolio.dayGain);
  const symbols = leaders.flatMap(({ entry }) => entry.quoteSymbol ?? []);
  const companyNews = await loadCompanyNews(newsSource, symbols);
  const draft = composePortfolioDraft({ portfolio, leaders, notes, companyNews }, moment);

  await savePortfolioDigest(database, {
    id,
    kind: 'portfolio',
    userId,
    generatedAt: toInstant(moment.now),
    sessionDate: moment.session.date,
    ...renderDraft(await rewordDraft(context, draft)),
    indexMoves: [toIndexMove(benchmark)],
    currency: portfolio.currency,
    dayGain: portfolio.dayGain,
    dayReturnPct: portfolio.dayGainPct,
    notes,
  });
}

/** A run can outlast the market service's news cache, and that cache does not keep failures. */
function memoizeNews(source: NewsSource): NewsSource {
  const requests = new Map<string, Promise<NewsItem[]>>();
  return {
    getCompanyNews(symbol) {
      const request = requests.get(symbol) ?? source.getCompanyNews(symbol);
      requests.set(symbol, request);
      return request;
    },
  };
}
