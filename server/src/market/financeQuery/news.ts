import { createHash } from 'node:crypto';
import { toInstant, type NewsItem } from '@tickpane/core';
import { decodeHTML } from 'entities';
import { Duration } from 'luxon';
import * as v from 'valibot';

import type { RequestGateway } from './client';
import { defineRows, TextField, TimeField } from './fields';

const MARKET_FEEDS = 'marketwatch,cnbc,bloomberg';
const MAX_MARKET_ITEM_COUNT = 30;
const MAX_COMPANY_ITEM_COUNT = 10;

const HTML_TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;
const RELATIVE_TIME_PATTERN = /^(\d{1,3}) (minute|hour|day|week|month)s? ago$/;

interface Article extends Pick<NewsItem, 'title' | 'source' | 'url'> {
  /** Epoch milliseconds. */
  readonly published: number;
}

const TitleField = v.pipe(
  v.string(),
  v.transform((html) => decodeHTML(html.replace(HTML_TAG_PATTERN, ''))),
  TextField,
);

const UrlField = v.pipe(
  v.string(),
  v.maxLength(2000),
  v.regex(/^https?:\/\//),
  v.url(),
  v.transform((url) => new URL(url).href),
);

const FeedsReplySchema = defineRows(
  v.object({
    title: TitleField,
    source: TextField,
    url: UrlField,
    published: v.pipe(v.string(), v.transform(Date.parse), v.number(), v.minValue(0)),
  }),
);

const SearchReplySchema = v.object({
  news: defineRows(
    v.object({
      title: TitleField,
      publisher: TextField,
      link: UrlField,
      providerPublishTime: TimeField,
      relatedTickers: v.array(v.string()),
    }),
  ),
});

const ScrapedNewsReplySchema = defineRows(
  v.object({
    title: TitleField,
    source: TextField,
    link: UrlField,
    time: v.pipe(v.string(), v.regex(RELATIVE_TIME_PATTERN)),
  }),
);

export async function fetchMarketNews(
  requestGateway: RequestGateway,
  now: number,
): Promise<NewsItem[]> {
  const articles = await requestGateway(FeedsReplySchema, ['feeds'], { sources: MARKET_FEEDS });
  return convertArticles(articles ?? [], null, now).slice(0, MAX_MARKET_ITEM_COUNT);
}

/** Search has exact times but is often empty outside US shares; scraped times are approximate. */
export async function fetchCompanyNews(
  requestGateway: RequestGateway,
  symbol: string,
  now: number,
): Promise<NewsItem[]> {
  const searched = await fetchSearchArticles(requestGateway, symbol);
  const articles =
    searched.length > 0 ? searched : await fetchScrapedArticles(requestGateway, symbol, now);
  return convertArticles(articles, symbol, now).slice(0, MAX_COMPANY_ITEM_COUNT);
}

async function fetchSearchArticles(
  requestGateway: RequestGateway,
  symbol: string,
): Promise<Article[]> {
  const query = { q: symbol, news: String(MAX_COMPANY_ITEM_COUNT) };
  const reply = await requestGateway(SearchReplySchema, ['search'], query);
  return (reply?.news ?? [])
    .filter((row) => row.relatedTickers.includes(symbol))
    .map((row) => ({
      title: row.title,
      source: row.publisher,
      url: row.link,
      published: row.providerPublishTime,
    }));
}

async function fetchScrapedArticles(
  requestGateway: RequestGateway,
  symbol: string,
  now: number,
): Promise<Article[]> {
  const rows = await requestGateway(ScrapedNewsReplySchema, ['news', symbol]);
  return (rows ?? []).map(({ title, source, link, time }) => {
    const [, count, unit = ''] = RELATIVE_TIME_PATTERN.exec(time) ?? [];
    const ageMs = Duration.fromObject({ [unit]: Number(count) }).toMillis();
    return { title, source, url: link, published: now - ageMs };
  });
}

/** Newest first, without syndicated copies of a headline. */
function convertArticles(articles: Article[], symbol: string | null, now: number): NewsItem[] {
  return articles
    .sort((a, b) => b.published - a.published)
    .filter((article, index, all) => all.findIndex((other) => isCopy(article, other)) === index)
    .map(({ title, source, url, published }) => ({
      id: createHash('sha256').update(url).digest('hex').slice(0, 16),
      symbol,
      title,
      source,
      url,
      publishedAt: toInstant(Math.min(published, now)),
    }));
}

function isCopy(article: Article, other: Article): boolean {
  return article.url === other.url || article.title.toLowerCase() === other.title.toLowerCase();
}
