import type { Citation } from './schemas';

/** A run of text and the citation that follows it, if any. */
interface DigestSegment {
  readonly text: string;
  readonly citation: Citation | null;
}

const CITATION_PATTERN = / ?\[(\d+)\]/g;

// A period after a single capital letter belongs to an abbreviation, as in "U.S. Treasury".
const FIRST_SENTENCE_PATTERN = /^.*?(?:[^A-Z]|[A-Z]{2})[.!?](?= [A-Z]|$)/;

export function splitParagraphs(body: string): string[] {
  return body.split('\n\n');
}

export function removeCitationMarkers(text: string): string {
  return text.replace(CITATION_PATTERN, '');
}

/** Splits `paragraph` at each `[n]`. A marker that matches none of `citations` is dropped. */
export function splitCitationSegments(
  paragraph: string,
  citations: readonly Citation[],
): DigestSegment[] {
  // With a capture group, `split` alternates between text and citation numbers.
  const parts = paragraph.split(CITATION_PATTERN);
  return parts.flatMap((text, index) => {
    if (index % 2 === 1) return [];
    const citation = citations.find(({ n }) => n === Number(parts[index + 1])) ?? null;
    return text || citation ? [{ text, citation }] : [];
  });
}

/** The first sentence of `body`, without citation markers. */
export function getLeadSentence(body: string): string {
  const [paragraph = ''] = splitParagraphs(removeCitationMarkers(body));
  return FIRST_SENTENCE_PATTERN.exec(paragraph)?.[0] ?? paragraph;
}
