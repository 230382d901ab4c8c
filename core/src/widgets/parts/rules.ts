import { createBox, createColumn, type Child } from '../layout/nodes';
import type { StyleTokens } from '../styles/tokens';
import type { BoxNode, StackNode } from '../tree';

export const RULE_THICKNESS = 0.5;

/** In a style without rules this is empty space, so that every style has the same geometry. */
export function createRule(style: StyleTokens, thinSide: 'height' | 'width' = 'height'): BoxNode {
  return createBox({ [thinSide]: RULE_THICKNESS, ...(style.hasRules && { fill: 'rule' }) });
}

/** A horizontal rule with `margin` above and below it. */
export function createDivider(style: StyleTokens, margin: number): StackNode {
  return createColumn([createRule(style)], { padding: [margin, 0] });
}

export function insertBetween(children: readonly Child[], separator: Child): Child[] {
  return children
    .filter(Boolean)
    .flatMap((child, index) => (index === 0 ? [child] : [separator, child]));
}
