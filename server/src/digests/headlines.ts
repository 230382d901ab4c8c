import { getDirection, type Decimal, type NewsItem } from '@tickpane/core';

import { VOCABULARY } from '../alertParsing/vocabulary';
import type { SessionMoment } from './schedule';

interface Company {
  readonly symbol: string;
  readonly name: string;
  readonly changePct: Decimal | null;
}

/** Hands out each story at most once, so one selector serves one digest. */
export interface HeadlineSelector {
  /** The newest usable headline in `news` that names `company`. */
  takeCompanyHeadline(company: Company, news: readonly NewsItem[]): NewsItem | undefined;
  takeMarketHeadlines(news: readonly NewsItem[], benchmarkPct: Decimal): NewsItem[];
}

const ADVICE_PATTERN =
  /\b((buy|sell)(s|ing)?|holds?|should|recommend\w*|(over|under)(weight|valued)|(up|down)grade[sd]?|(price targets?|top picks?|best stocks?|stocks? to \w+|to own)|opinion)\b/i;

const US_STOCKS_PATTERN = /^(u\.?s\.? )?stock|\b(wall street|s&p|nasdaq|dow)\b/i;
const ECONOMY_PATTERN = /\b(stocks|fed|yields?|treasur\w+|inflation|jobs?|economy|earnings|oil)\b/i;

const MAX_MARKET_HEADLINE_COUNT = 2;
const MAX_TITLE_LENGTH = 140;

/** Two titles are one story when this share of the shorter one's words is in both. */
const DUPLICATE_WORD_RATIO = 0.8;

const MIN_NAME_WORD_LENGTH = 3;

export function createHeadlineSelector(moment: SessionMoment): HeadlineSelector {
  const takenItems: NewsItem[] = [];

  function takeHeadlines(news: readonly NewsItem[], maxCount: number): NewsItem[] {
    const startIndex = takenItems.length;
    for (const item of news) {
      if (takenItems.length - startIndex === maxCount) break;
      if (isQuotable(item, moment) && !takenItems.some((taken) => isSameStory(taken, item))) {
        takenItems.push(item);
      }
    }
    return takenItems.slice(startIndex);
  }

  return {
    takeMarketHeadlines(news, benchmarkPct) {
      const stockNews = news.filter(({ title }) => US_STOCKS_PATTERN.test(title));
      const otherNews = news.filter((item) => !stockNews.includes(item));
      // A general feed also carries personal finance and lifestyle stories, which come last.
      const rankedNews = [
        ...stockNews.filter(({ title }) => !contradictsMove(title, benchmarkPct)),
        ...otherNews.filter(({ title }) => ECONOMY_PATTERN.test(title)),
        ...otherNews,
      ];
      return takeHeadlines(rankedNews, MAX_MARKET_HEADLINE_COUNT);
    },
    takeCompanyHeadline(company, news) {
      const companyNews = news.filter(
        ({ title }) =>
          mentionsCompany(title, company) && !contradictsMove(title, company.changePct),
      );
      return takeHeadlines(companyNews, 1)[0];
    },
  };
}

function isQuotable({ title, url, publishedAt }: NewsItem, moment: SessionMoment): boolean {
  return (
    Date.parse(publishedAt) >= Date.parse(moment.previousSession.open) &&
    /^https?:\/\/[^\p{C}]+$/u.test(url) &&
    title.length <= MAX_TITLE_LENGTH &&
    !ADVICE_PATTERN.test(title)
  );
}

function isSameStory(first: NewsItem, second: NewsItem): boolean {
  const firstWords = listWords(first.title);
  const secondWords = listWords(second.title);
  const sharedCount = firstWords.filter((word) => secondWords.includes(word)).length;
  const shorterLength = Math.min(firstWords.length, secondWords.length);
  return first.url === second.url || sharedCount >= shorterLength * DUPLICATE_WORD_RATIO;
}

/** A company's feed also carries stories that mention it only in passing. */
function mentionsCompany(title: string, { symbol, name }: Company): boolean {
  const nameWords = listWords(name).filter((word) => word.length >= MIN_NAME_WORD_LENGTH);
  const hasTicker = symbol.length > 1 && title.split(/[^\w.-]+/).includes(symbol);
  return hasTicker || listWords(title).some((word) => nameWords.includes(word));
}

/** True for "Apple falls 4%" when Apple rose: the story is about an earlier move. */
function contradictsMove(title: string, changePct: Decimal | null): boolean {
  const meanings = listWords(title).map((word) => VOCABULARY.get(word));
  const trend = meanings.find((meaning) => meaning?.role === 'move')?.trend;
  return changePct !== null && Boolean(trend) && trend !== getDirection(changePct);
}

function listWords(text: string): string[] {
  return [...new Set(text.toLowerCase().match(/[\p{L}\d&]+/gu))];
}
