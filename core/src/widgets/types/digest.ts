import {
  getLeadSentence,
  LATEST_DIGEST_ID,
  removeCitationMarkers,
  splitParagraphs,
  type Digest,
} from '../../digests';
import type { LayoutContext, WidgetContent } from '../layout/context';
import { createBox, createColumn, measureHeight, SPACER, type Child } from '../layout/nodes';
import { createParagraph, createText } from '../layout/text';
import { buildLink } from '../links';
import { createChangeText } from '../parts/change';
import { createRuledColumns, getRuledColumnWidth } from '../parts/grid';
import { createNoDataNotice } from '../parts/notice';
import {
  createSectionBlock,
  createSectionFigure,
  getPortfolioSection,
  type PortfolioSection,
} from '../parts/portfolioSection';
import { createDivider } from '../parts/rules';
import type { StackNode, TextNode } from '../tree';

const PARAGRAPH_GAP = 7;
const MIN_TALL_SUMMARY_HEIGHT = 116;

const BODY_BUILDERS = { small: createSmallBody, medium: createMediumBody, large: createLargeBody };

export function layOutDigest(context: LayoutContext): WidgetContent {
  const digest = context.data.marketDigest;
  const title = 'Market Digest';
  if (!digest) {
    return { title, link: buildLink('digest', LATEST_DIGEST_ID), ...createNoDataNotice(context) };
  }

  const section = getPortfolioSection(context, digest);
  return {
    title,
    link: buildLink('digest', digest.id),
    summary: [getLeadSentence(digest.body), section?.label ?? ''],
    asOf: { instant: digest.generatedAt },
    body: BODY_BUILDERS[context.size](context, digest, section),
  };
}

function createSmallBody(
  context: LayoutContext,
  digest: Digest,
  section: PortfolioSection | null,
): Child[] {
  const { style, area } = context;
  const footer = section ? [createDivider(style, 3), createSectionBlock(context, section, [])] : [];
  const height = area.height - measureHeight(...footer);
  const options = { role: 'body', size: 15, minSize: 11 } as const;
  const lines =
    height < MIN_TALL_SUMMARY_HEIGHT
      ? createParagraph(style, getLeadSentence(digest.body), { ...area, height }, options)
      : createSummary(context, digest, height);
  return [SPACER, ...lines, SPACER, ...footer];
}

function createMediumBody(
  context: LayoutContext,
  digest: Digest,
  section: PortfolioSection | null,
): Child[] {
  const footer = [
    createBox({ height: 4 }),
    createMoves(context, digest, section),
    createBox({ height: 2 }),
  ];
  const summary = createSummary(context, digest, context.area.height - measureHeight(...footer));
  return [SPACER, ...summary, SPACER, SPACER, ...footer];
}

/** The headline above the lead sentence, or above the first paragraph where there is room. */
function createSummary(
  { style, size, area }: LayoutContext,
  digest: Digest,
  height: number,
): Child[] {
  const isTall = height >= MIN_TALL_SUMMARY_HEIGHT;
  const headline = createParagraph(
    style,
    digest.title,
    { ...area, height: height / 2 },
    {
      role: 'headline',
      size: isTall ? 19 : 16,
      minSize: 13,
    },
  );
  const [paragraph = ''] = splitParagraphs(removeCitationMarkers(digest.body));
  const text = isTall && size !== 'small' ? paragraph : getLeadSentence(digest.body);
  const margin = createBox({ height: isTall ? 5 : 0 });
  const textArea = { ...area, height: height - measureHeight(...headline, margin) };
  const options = { role: 'body', size: isTall ? 14 : 13, minSize: 11, color: 'muted' } as const;
  return [...headline, margin, ...createParagraph(style, text, textArea, options)];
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
    createColumn([createName(section.title), createSectionFigure(style, section, figureOptions)], {
      link: section.link,
      label: section.label,
    });
  const row = createRuledColumns(style, [...indexColumns, sectionColumn]);
  return createColumn([row], { height: measureHeight(row) });
}
