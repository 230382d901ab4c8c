import type { Instant, TimeContext } from '../../time';
import type { WidgetDimensions, WidgetSize } from '../catalog';
import type { WidgetData } from '../data';
import type { WidgetOptions } from '../setup';
import type { StyleTokens } from '../styles/tokens';
import type { Child } from './nodes';

export interface LayoutContext {
  readonly options: WidgetOptions;
  readonly data: WidgetData;
  readonly time: TimeContext;
  readonly style: StyleTokens;
  readonly size: WidgetSize;
  /** The room that the frame leaves for `WidgetContent.body`. */
  readonly area: WidgetDimensions;
}

export interface AsOf {
  readonly instant: Instant;
  readonly isDelayed?: boolean;
  /** Replaces `As of`. */
  readonly prefix?: string;
}

/** What a widget type lays out. The frame adds the padding, header and as-of time. */
export interface WidgetContent {
  readonly title: string;
  /** Follows the title where there is room. */
  readonly subtitle?: string;
  /** A few characters, such as `+4` or `1M`. */
  readonly badge?: string;
  /** A few characters that follow the as-of time in the small size. */
  readonly footnote?: string;
  readonly link: string;
  /** Spoken between the title and the as-of time. */
  readonly summary: readonly string[];
  readonly asOf?: AsOf;
  /** Stacked from top to bottom. */
  readonly body: readonly Child[];
}

export type WidgetLayout = (context: LayoutContext) => WidgetContent;
