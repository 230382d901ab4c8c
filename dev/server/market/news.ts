import { HOUR_MS, MINUTE_MS, shortenCompanyName } from '@tickpane/core';
import { escapeUTF8 } from 'entities';

import { COMPANY_STORIES, INSTRUMENT_STORIES, MARKET_STORIES, PUBLISHERS } from './headlines';
import { getRandom, hashText } from './noise';
import type { Simulation } from './simulation';

/** The topic of market news. Every other topic is a symbol. */
export const MARKET_TOPIC = 'market';

const MARKET_INTERVAL_MS = 25 * MINUTE_MS;
const COMPANY_INTERVAL_MS = 7 * HOUR_MS;
const COMPANY_ARTICLE_COUNT = 6;

export interface Article {
  readonly path: string;
  readonly title: string;
  readonly publisher: string;
  readonly publishedAt: number;
}

/** Each topic publishes one article per time slot. Newest first. */
export function listArticles(simulation: Simulation, topic: string, now: number): Article[] {
  const latestSlot = Math.floor(now / getIntervalMs(topic));
  const length = topic === MARKET_TOPIC ? MARKET_STORIES.length : COMPANY_ARTICLE_COUNT;
  return Array.from({ length }, (_, index) => latestSlot - index).flatMap(
    (slot) => buildArticle(simulation, topic, slot) ?? [],
  );
}

/** Null for an unknown symbol. */
export function buildArticle(simulation: Simulation, topic: string, slot: number): Article | null {
  const seed = hashText(topic);
  const publishedAt = Math.round((slot - 0.8 * getRandom(seed, slot)) * getIntervalMs(topic));
  const isCompany = simulation.getSnapshot(topic)?.listing.quoteType === 'EQUITY';
  const [symbol, riseTitle, fallTitle = riseTitle] =
    topic === MARKET_TOPIC
      ? selectItem(MARKET_STORIES, slot)
      : [topic, ...selectItem(isCompany ? COMPANY_STORIES : INSTRUMENT_STORIES, slot + seed)];

  // Headlines follow the current move, so that they agree with the prices shown beside them.
  const snapshot = simulation.getSnapshot(symbol);
  if (!snapshot) return null;
  const title = snapshot.last >= snapshot.prevClose ? riseTitle : fallTitle;
  return {
    path: `/articles/${encodeURIComponent(topic)}/${slot}`,
    title: title.replace('{name}', shortenCompanyName(snapshot.listing.name).replace(/ USD$/, '')),
    publisher: selectItem(PUBLISHERS, Math.floor(getRandom(seed + 1, slot) * PUBLISHERS.length)),
    publishedAt,
  };
}

export function renderArticlePage({ title, publisher, publishedAt }: Article): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeUTF8(title)}</title>
<main style="max-width: 36rem; margin: 3rem auto; padding: 0 1.25rem; font: 1.1rem/1.6 Georgia, serif">
  <p><strong>${publisher}</strong> · ${new Date(publishedAt).toUTCString()}</p>
  <h1 style="line-height: 1.2">${escapeUTF8(title)}</h1>
  <p>This article comes from Tickpane’s simulated market. Its publisher and headline are invented.</p>
</main>
</html>`;
}

function getIntervalMs(topic: string): number {
  return topic === MARKET_TOPIC ? MARKET_INTERVAL_MS : COMPANY_INTERVAL_MS;
}

function selectItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
