import type { WidgetFont } from '../fonts';
import type { StackNode, TextNode, WidgetNode } from '../tree';
import { createRow, SPACER } from './nodes';

const DOT_MATRIX_FONT: WidgetFont = 'Doto-Black';

/** None of these glyphs is wider than Doto's, so a measured line still fits. */
const PUNCTUATION_FONTS: ReadonlyMap<string, WidgetFont> = new Map([
  ['.', 'Inter-Medium'],
  [',', 'Inter-Medium'],
  ['%', 'JetBrainsMono-Regular'],
]);
const PUNCTUATION_PATTERN = /([.,%])/;

/** Redraws Doto's punctuation in other fonts: its period is a cross, so 1.25 reads as 1+25. */
export function replaceDotMatrixPunctuation(stack: StackNode): StackNode {
  return { ...stack, children: stack.children.map(replaceInNode) };
}

function replaceInNode(node: WidgetNode): WidgetNode {
  if ('children' in node) return replaceDotMatrixPunctuation(node);
  const isAffected =
    node.kind === 'text' && node.font === DOT_MATRIX_FONT && PUNCTUATION_PATTERN.test(node.text);
  return isAffected ? splitIntoRuns(node) : node;
}

function splitIntoRuns({ width, grow, align, ...line }: TextNode): WidgetNode {
  const runs = line.text
    .split(PUNCTUATION_PATTERN)
    .filter(Boolean)
    .map((text) => ({ ...line, text, font: PUNCTUATION_FONTS.get(text) ?? line.font }));
  return createRow([!!align && SPACER, ...runs, align === 'center' && SPACER], { width, grow });
}
