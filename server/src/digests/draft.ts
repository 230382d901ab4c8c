import type { Citation, Digest, NewsItem } from '@tickpane/core';

import { joinList, sanitizeText } from './prose';

/** Sentences made only of computed facts, and a headline to quote after them. */
export interface Passage {
  readonly text: string;
  readonly headline?: NewsItem;
}

/** Facts and headlines stay apart until rendering, so that a language model never sees a headline. */
export interface Draft {
  readonly title: string;
  readonly paragraphs: readonly (readonly Passage[])[];
  readonly otherHeadlines: readonly NewsItem[];
}

type DigestText = Pick<Digest, 'title' | 'body' | 'citations'>;

const ATTRIBUTION_VERBS = ['reported', 'wrote', 'ran the headline'];

/** Quotes each headline with its publisher, and numbers the citations in reading order. */
export function renderDraft({ title, paragraphs, otherHeadlines }: Draft): DigestText {
  const citations: Citation[] = [];

  function addCitation(item: NewsItem): Citation {
    const citation = {
      n: citations.length + 1,
      title: sanitizeText(item.title),
      source: sanitizeText(item.source),
      url: item.url,
    };
    citations.push(citation);
    return citation;
  }

  function renderPassage({ text, headline }: Passage): string {
    if (!headline) return text;
    const verb = ATTRIBUTION_VERBS[citations.length % ATTRIBUTION_VERBS.length];
    const citation = addCitation(headline);
    return `${text} ${citation.source} ${verb} ${quoteTitle(citation)} [${citation.n}].`;
  }

  const texts = paragraphs.map((passages) => passages.map(renderPassage).join(' '));
  const quotations = otherHeadlines
    .map(addCitation)
    .map((citation) => `${quoteTitle(citation)} from ${citation.source} [${citation.n}]`);
  if (quotations.length > 0) texts.push(`In the news: ${joinList(quotations)}.`);
  return { title, body: texts.filter(Boolean).join('\n\n'), citations };
}

function quoteTitle({ title }: Citation): string {
  return `“${title.replace(/(?<=\p{Ll})\.$/u, '')}”`;
}
