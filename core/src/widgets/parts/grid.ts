import { splitIntoChunks } from '../../arrays';
import type { WidgetDimensions } from '../catalog';
import { createColumn, createRow, SPACER, type Child } from '../layout/nodes';
import type { StyleTokens } from '../styles/tokens';
import type { StackNode } from '../tree';
import { createRule, insertBetween, RULE_THICKNESS } from './rules';

const CARD_GAP = 6;
const CARD_PADDING = 8;
const RULED_CELL_PADDING = 6;

/** The space on each side of the rule between two columns. */
const RULE_MARGIN = 8;

interface GridOptions<Item> {
  readonly items: readonly Item[];
  readonly columnCount: number;
  readonly area: WidgetDimensions;
  /** Returns a column whose content fits `cardArea`. */
  readonly createCard: (item: Item, cardArea: WidgetDimensions) => StackNode;
}

export function getRuledColumnWidth(
  width: number,
  columnCount: number,
  margin = RULE_MARGIN,
): number {
  return Math.floor((width - (columnCount - 1) * (2 * margin + RULE_THICKNESS)) / columnCount);
}

/** Equal columns with a rule between each pair. The row takes the rest of its own column. */
export function createRuledColumns(
  style: StyleTokens,
  columns: readonly Child[],
  margin = RULE_MARGIN,
): StackNode {
  const growingColumns = columns.map((column) => column && { ...column, grow: true });
  return createRow(insertBetween(growingColumns, createRule(style, 'width')), {
    gap: margin,
    grow: true,
    stretch: true,
  });
}

/** Fills `area` with equal cards, which are filled or ruled as the style prefers. */
export function createCardGrid<Item>(style: StyleTokens, options: GridOptions<Item>): StackNode {
  const { items, columnCount, area, createCard } = options;
  const rowCount = Math.ceil(items.length / columnCount);
  const isFilled = style.cardRadius > 0;
  const cardArea = isFilled
    ? {
        width: Math.floor((area.width + CARD_GAP) / columnCount - CARD_GAP - 2 * CARD_PADDING),
        height: Math.floor((area.height + CARD_GAP) / rowCount - CARD_GAP - 2 * CARD_PADDING),
      }
    : {
        width: getRuledColumnWidth(area.width, columnCount),
        height: Math.floor(area.height / rowCount - RULE_THICKNESS - 2 * RULED_CELL_PADDING),
      };
  const cardProps: Partial<StackNode> = isFilled
    ? { padding: [CARD_PADDING, CARD_PADDING], fill: 'panel', radius: style.cardRadius }
    : { padding: [RULED_CELL_PADDING, 0] };

  const cells = Array.from({ length: rowCount * columnCount }, (_, index) => {
    const item = items[index];
    return item === undefined
      ? SPACER
      : { ...createCard(item, cardArea), ...cardProps, grow: true };
  });
  const rows = splitIntoChunks(cells, columnCount).map((cards) =>
    isFilled
      ? createRow(cards, { gap: CARD_GAP, grow: true, stretch: true })
      : createRuledColumns(style, cards),
  );
  return isFilled
    ? createColumn(rows, { gap: CARD_GAP, grow: true })
    : createColumn(insertBetween(rows, createRule(style)), { grow: true });
}
