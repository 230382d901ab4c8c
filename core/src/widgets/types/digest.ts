import {
  getLeadSentence,
  LATEST_DIGEST_ID,
  PORTFOLIO_DIGEST_ID,
  removeCitationMarkers,
  splitParagraphs,
  type Digest,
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
import type { StackNode } from '../tree';

const PARAGRAPH_GAP = 6;

/** The height of two lines of the lead sentence, which take priority over the index moves. */
const MIN_LEAD_HEIGHT = 30;

export function layOutDigest(context: LayoutContext): WidgetContent {
  const { data, size } = context;
  const digest = data.marketDigest;
  const title = 'Market Digest';
  if (!digest) {
    return { title, link: buildLink('digest', LATEST_DIGEST_ID), ...createNoDataNotice(context) };
  }

  const portfolioSection = createPortfolioSection(context);
  const margin = size === 'large' ? 7 : 3;
  const footer = portfolioSection ? [createDivider(context.style, margin), portfolioSection] : [];
  const createBody = size === 'large' ? createArticle : createLead;
  const height = context.area.height - measureHeight(...footer);
  return {
    title,
    link: buildLink('digest', digest.id),
    summary: [getLeadSentence(digest.body), portfolioSection?.label ?? ''],
    asOf: { instant: digest.generatedAt },
    body: [...createBody(context, digest, height), ...footer],
  };
}

function createLead(context: LayoutContext, digest: Digest, height: number): Child[] {
  const { style, size, area } = context;
  const moves = size === 'medium' && createIndexMoves(context, digest);
  const heightBesideMoves = height - measureHeight(moves) - 4;
  const showsMoves = heightBesideMoves >= MIN_LEAD_HEIGHT;
  const leadArea = { width: area.width, height: showsMoves ? heightBesideMoves : height };
  const options = { role: 'body', size: size === 'small' ? 14 : 15, minSize: 11 } as const;
  const lines = createParagraph(style, getLeadSentence(digest.body), leadArea, options);
  return [SPACER, ...lines, SPACER, showsMoves && moves];
}

function createArticle(context: LayoutContext, digest: Digest, height: number): Child[] {
  const { style, area } = context;
  const gap = createBox({ height: PARAGRAPH_GAP });
  const sources = [...new Set(digest.citations.map(({ source }) => source))].join(', ');
  const sourcesLine =
    sources !== '' &&
    createText(style, `Sources: ${sources}`, { role: 'caption', size: 10, maxWidth: area.width });
  const children: Child[] = [
    gap,
    ...createParagraph(style, digest.title, area, { role: 'headline', size: 17, maxLineCount: 2 }),
    gap,
    createIndexMoves(context, digest),
    createBox({ height: 3 }),
  ];

  for (const paragraph of splitParagraphs(removeCitationMarkers(digest.body))) {
    const freeHeight = height - measureHeight(...children, gap, gap, sourcesLine);
    if (freeHeight < MIN_LEAD_HEIGHT + 2) break;
    const paragraphArea = { width: area.width, height: freeHeight };
    children.push(
      gap,
      ...createParagraph(style, paragraph, paragraphArea, { role: 'body', size: 12.5 }),
    );
  }
  return [...children, SPACER, sourcesLine];
}

function createIndexMoves({ style, area }: LayoutContext, digest: Digest): Child {
  const moves = digest.indexMoves.slice(0, 3);
  if (moves.length === 0) return null;
  const maxWidth = getRuledColumnWidth(area.width, moves.length);
  const columns = moves.map(({ name, changePct }) =>
    createColumn([
      createText(style, name, { role: 'caption', size: 10.5, maxWidth }),
      createChangeText(style, { changePct, isStale: false }, { size: 15, maxWidth }),
    ]),
  );
  const row = createRuledColumns(style, columns);
  return createColumn([row], { height: measureHeight(row) });
}

/** The AI section. A digest that is still stored after a downgrade shows as locked. */
function createPortfolioSection({
  data,
  time,
  style,
  size,
  area,
}: LayoutContext): StackNode | null {
  const digest = data.portfolioDigest;
  if (!digest) return null;

  const isLocked = !hasFeature(getEffectiveTier(data.entitlement, time.now), 'portfolioDigest');
  const trailing = isLocked
    ? createWholeText(style, LOCKED_MESSAGE, {
        role: 'caption',
        size: 11,
        color: 'accent',
        maxWidth: area.width,
      })
    : createChangeText(style, { changePct: digest.dayReturnPct, isStale: false }, { size: 12 });
  const title =
    !(isLocked && size === 'small') &&
    createText(style, size === 'small' ? 'Portfolio' : 'Your portfolio', {
      role: 'symbol',
      size: 11.5,
      maxWidth: area.width - measureWidth(trailing) - 6,
    });
  const heading = createRow([title, title && SPACER, trailing]);
  if (isLocked)
    return { ...heading, link: LINKS.plans, label: `Your portfolio, ${LOCKED_MESSAGE}` };

  const lead = getLeadSentence(digest.body);
  const lines =
    size === 'large'
      ? createParagraph(style, lead, area, {
          role: 'body',
          size: 12.5,
          minSize: 11,
          maxLineCount: 2,
        })
      : [];
  return createColumn([heading, ...lines], {
    link: buildLink('digest', PORTFOLIO_DIGEST_ID),
    label: lead,
  });
}
