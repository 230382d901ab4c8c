import {
  getLeadSentence,
  PORTFOLIO_DIGEST_ID,
  type Digest,
  type PortfolioDigest,
} from '../../digests';
import { formatWeekday } from '../../format/dates';
import { getEffectiveTier, hasFeature } from '../../tiers';
import type { LayoutContext } from '../layout/context';
import { createColumn, createRow, measureWidth, SPACER, type Child } from '../layout/nodes';
import { createText, createWholeText } from '../layout/text';
import { buildLink, LINKS } from '../links';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode, TextNode } from '../tree';
import { createChangeText } from './change';
import { LOCKED_MESSAGE } from './notice';

const SECTION_TITLE = 'Portfolio';

/** The Digest widget's AI section. It shows as locked while a digest outlives its plan. */
export interface PortfolioSection {
  /** Null while locked. */
  readonly digest: PortfolioDigest | null;
  /** Names the digest's day when that is not the Market Digest's. */
  readonly title: string;
  readonly link: string;
  readonly label: string;
}

export function getPortfolioSection(
  { data, time }: LayoutContext,
  marketDigest: Digest,
): PortfolioSection | null {
  const digest = data.portfolioDigest;
  if (!digest) return null;
  if (!hasFeature(getEffectiveTier(data.entitlement, time.now), 'portfolioDigest')) {
    return {
      digest: null,
      title: SECTION_TITLE,
      link: LINKS.plans,
      label: `Portfolio Digest, ${LOCKED_MESSAGE}`,
    };
  }
  const isSameDay = digest.sessionDate === marketDigest.sessionDate;
  return {
    digest,
    title: isSameDay ? SECTION_TITLE : `${formatWeekday(digest.sessionDate)} portfolio`,
    link: buildLink('digest', PORTFOLIO_DIGEST_ID),
    label: getLeadSentence(digest.body),
  };
}

export function createSectionBlock(
  { style, area }: LayoutContext,
  section: PortfolioSection,
  lines: readonly Child[],
): StackNode {
  const figure = createSectionFigure(style, section, { size: 12, maxWidth: area.width * 0.6 });
  const maxWidth = area.width - measureWidth(figure) - 4;
  const title = createText(style, section.title, {
    role: 'symbol',
    size: 12,
    color: 'accent',
    maxWidth,
  });
  const heading = createRow([title, SPACER, figure]);
  return createColumn([heading, ...lines], { link: section.link, label: section.label });
}

export function createSectionFigure(
  style: StyleTokens,
  { digest }: PortfolioSection,
  options: { size: number; maxWidth: number },
): TextNode {
  return digest
    ? createChangeText(style, { changePct: digest.dayReturnPct, isStale: false }, options)
    : createWholeText(style, LOCKED_MESSAGE, { ...options, role: 'caption', color: 'accent' });
}
