import {
  getLeadSentence,
  LATEST_DIGEST_ID,
  PORTFOLIO_DIGEST_ID,
  removeCitationMarkers,
  splitParagraphs,
  type Digest,
  type PortfolioDigest,
} from '../../digests';
import { getEffectiveTier, hasFeature } from '../../tiers';
import type { LayoutContext, WidgetContent } from '../layout/context';
import {
  createBox,
  createColumn,
  createRow,
  measureHeight,
  measureWidth,
  SPACER,
  type Child,
} from '../layout/nodes';
import { createParagraph, createText, createWholeText } from '../layout/text';
import { buildLink, LINKS } from '../links';
import { createChangeText } from '../parts/change';
import { createRuledColumns, getRuledColumnWidth } from '../parts/grid';
import { createNoDataNotice, LOCKED_MESSAGE } from '../parts/notice';
import { createDivider } from '../parts/rules';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode, TextNode } from '../tree';

const PARAGRAPH_GAP = 7;
const SECTION_TITLE = 'Portfolio';

/** The AI section. A digest that is still stored after a downgrade shows as locked. */
interface PortfolioSection {
  /** Null while locked. */
  readonly digest: PortfolioDigest | null;
  readonly link: string;
  readonly label: string;
}

const BODY_BUILDERS = { small: createSmallBody, medium: createMediumBody, large: createLargeBody };

export function layOutDigest(context: LayoutContext): WidgetContent {
  const digest = context.data.marketDigest;
  const title = 'Market Digest';
  if (!digest) {
    return { title, link: buildLink('digest', LATEST_DIGEST_ID), ...createNoDataNotice(context) };
  }

  const section = getPortfolioSection(context);
  return {
    title,
    link: buildLink('digest', digest.id),
    summary: [getLeadSentence(digest.body), section?.label ?? ''],
    asOf: { instant: digest.generatedAt },
    body: BODY_BUILDERS[context.size](context, digest, section),
  };
}

function getPortfolioSection({ data, time }: LayoutContext): PortfolioSection | null {
  const digest = data.portfolioDigest;
  if (!digest) return null;
  if (!hasFeature(getEffectiveTier(data.entitlement, time.now), 'portfolioDigest')) {
    return { digest: null, link: LINKS.plans, label: `Portfolio Digest, ${LOCKED_MESSAGE}` };
  }
  return {
    digest,
    link: buildLink('digest', PORTFOLIO_DIGEST_ID),
    label: getLeadSentence(digest.body),
  };
}

function createSmallBody(
  context: LayoutContext,
  digest: Digest,
  section: PortfolioSection | null,
): Child[] {
  const { style, area } = context;
  const footer = section ? [createDivider(style, 3), createSectionBlock(context, section, [])] : [];
  const leadArea = { width: area.width, height: area.height - measureHeight(...footer) };
  const options = { role: 'body', size: 15, minSize: 11 } as const;
  return [
    SPACER,
    ...createParagraph(style, getLeadSentence(digest.body), leadArea, options),
    SPACER,
    ...footer,
  ];
}

function createMediumBody(
  context: LayoutContext,
  digest: Digest,
  section: PortfolioSection | null,
): Child[] {
  const { style, area } = context;
  const moves = createMoves(context, digest, section);
  const headline = createParagraph(style, digest.title, area, {
    role: 'headline',
    size: 16,
    minSize: 13,
    maxLineCount: 1,
  });
  const leadArea = {
    width: area.width,
    height: area.height - measureHeight(...headline, moves) - 4,
  };
  const options = { role: 'body', size: 12.5, minSize: 11, color: 'muted' } as const;
  const lead = createParagraph(style, getLeadSentence(digest.body), leadArea, options);
  return [SPACER, ...headline, ...lead, SPACER, SPACER, moves, createBox({ height: 2 })];
}

function createLargeBody(
  context: LayoutContext,
  digest: Digest,
  section: PortfolioSection | null,
): Child[] {
  const { style, area } = context;
  const gap = createBox({ height: PARAGRAPH_GAP });
  const bodyOptions = { role: 'body', size: 12.5 } as const;
  const sources = [...new Set(digest.citations.map(({ source }) => source))].join(', ');
  const sectionLines = section?.digest
    ? createParagraph(style, section.label, area, { ...bodyOptions, minSize: 11, maxLineCount: 2 })
    : [];
  const footer = [
    gap,
    sources !== '' &&
      createText(style, `Sources: ${sources}`, { role: 'caption', size: 10, maxWidth: area.width }),
    section && createDivider(style, PARAGRAPH_GAP),
    section && createSectionBlock(context, section, sectionLines),
  ];
  const headline = createParagraph(style, digest.title, area, {
    role: 'headline',
    size: 18,
    maxLineCount: 2,
  });
  const blocks = [createColumn(headline), createMoves(context, digest, null)];

  // Only the first paragraph may be cut short. The others appear whole or not at all.
  for (const [index, paragraph] of splitParagraphs(removeCitationMarkers(digest.body)).entries()) {
    const freeHeight =
      area.height - measureHeight(...blocks, ...footer) - blocks.length * PARAGRAPH_GAP;
    const height = index === 0 ? freeHeight : area.height;
    const lines = createParagraph(style, paragraph, { ...area, height }, bodyOptions);
    if (measureHeight(...lines) > freeHeight) break;
    blocks.push(createColumn(lines));
  }
  const freeHeight = area.height - measureHeight(...blocks, ...footer);
  const spacing = Math.min(2 * PARAGRAPH_GAP, freeHeight / blocks.length);
  return [createColumn(blocks, { gap: spacing, padding: [spacing / 2, 0] }), SPACER, ...footer];
}

/** Three changes side by side. With a `section`, the portfolio's is the third. */
function createMoves(
  { style, area }: LayoutContext,
  digest: Digest,
  section: PortfolioSection | null,
): StackNode {
  const maxWidth = getRuledColumnWidth(area.width, 3);
  const figureOptions = { size: 15, maxWidth };
  const createName = (name: string): TextNode =>
    createText(style, name, { role: 'caption', size: 10.5, maxWidth });
  const indexColumns = digest.indexMoves
    .slice(0, section ? 2 : 3)
    .map(({ name, changePct }) =>
      createColumn([
        createName(name),
        createChangeText(style, { changePct, isStale: false }, figureOptions),
      ]),
    );
  const sectionColumn =
    section &&
    createColumn([createName(SECTION_TITLE), createSectionFigure(style, section, figureOptions)], {
      link: section.link,
      label: section.label,
    });
  const row = createRuledColumns(style, [...indexColumns, sectionColumn]);
  return createColumn([row], { height: measureHeight(row) });
}

function createSectionBlock(
  { style, area }: LayoutContext,
  section: PortfolioSection,
  lines: readonly Child[],
): StackNode {
  const figure = createSectionFigure(style, section, { size: 12, maxWidth: area.width * 0.6 });
  const maxWidth = area.width - measureWidth(figure) - 4;
  const title = createText(style, SECTION_TITLE, {
    role: 'symbol',
    size: 12,
    color: 'accent',
    maxWidth,
  });
  const heading = createRow([title, SPACER, figure]);
  return createColumn([heading, ...lines], { link: section.link, label: section.label });
}

function createSectionFigure(
  style: StyleTokens,
  { digest }: PortfolioSection,
  options: { size: number; maxWidth: number },
): TextNode {
  return digest
    ? createChangeText(style, { changePct: digest.dayReturnPct, isStale: false }, options)
    : createWholeText(style, LOCKED_MESSAGE, { ...options, role: 'caption', color: 'accent' });
}
