import { NO_VALUE } from '../../format/numbers';
import type { LayoutContext, WidgetContent } from '../layout/context';
import { createBox, createRow, measureHeight, SPACER } from '../layout/nodes';
import { createParagraph, createWholeText } from '../layout/text';
import type { StyleTokens } from '../styles/tokens';
import type { TextNode, WidgetNode } from '../tree';
import { createChart } from './chart';

export const LOCKED_MESSAGE = 'Upgrade to view';

/** A decorative curve that suggests what a locked widget would show. */
const LOCKED_CURVE = Array.from(
  { length: 36 },
  (_, index) => 0.14 + index / 48 + Math.sin(index / 2.3) / 9,
);

type Notice = Pick<WidgetContent, 'summary' | 'body'>;

/** A centered message, with a hint that says what to do next. */
export function createNotice(context: LayoutContext, message: string, hint: string): Notice {
  const { style, size, area } = context;
  const heading = createWholeText(style, message, {
    role: 'headline',
    size: size === 'small' ? 14 : 17,
    align: 'center',
    maxWidth: area.width,
  });
  return { summary: [message, hint], body: createNoticeBody(context, heading, hint) };
}

export function createNoDataNotice(
  context: LayoutContext,
  hint = 'Open the app to update',
): Notice {
  const options = { role: 'body', size: 26, color: 'muted', align: 'center' } as const;
  const heading = createWholeText(context.style, NO_VALUE, options);
  return { summary: [hint], body: createNoticeBody(context, heading, hint) };
}

export function createLockedNotice(context: LayoutContext): Notice {
  const { style, area } = context;
  const { summary, body } = createNotice(context, LOCKED_MESSAGE, 'Included with Live');
  const sparkline = { points: LOCKED_CURVE, baseline: null };
  const chartArea = { width: area.width, height: (area.height - measureHeight(...body)) * 0.55 };
  const chart = createChart(
    { ...style, chartColor: 'rule' },
    { sparkline, changePct: null, isStale: false },
    chartArea,
  );
  return { summary, body: [...body, chart] };
}

/** Takes the place of a chart or of cards that have no data, in the rest of a column. */
export function createEmptyPanel(style: StyleTokens, message: string, height: number): WidgetNode {
  const text = createWholeText(style, message, {
    role: 'caption',
    size: 11,
    align: 'center',
    grow: true,
  });
  if (height < text.height) return SPACER;
  return createRow([text], {
    grow: true,
    fill: 'panel',
    radius: Math.min(style.cardRadius, height / 3),
  });
}

function createNoticeBody(
  { style, area }: LayoutContext,
  heading: TextNode,
  hint: string,
): Notice['body'] {
  const hintLines = createParagraph(style, hint, area, {
    role: 'caption',
    size: 11,
    align: 'center',
    maxLineCount: 3,
  });
  return [SPACER, heading, createBox({ height: 3 }), ...hintLines, SPACER];
}
