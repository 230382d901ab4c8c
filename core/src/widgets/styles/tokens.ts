import type { WidgetStyle } from '../../settings';
import type { WidgetFont } from '../fonts';
import type { ChartNode, WidgetColor } from '../tree';

export type TextRole =
  'title' | 'symbol' | 'display' | 'price' | 'change' | 'headline' | 'body' | 'caption';

interface Typeface {
  readonly font: WidgetFont;
  /** Multiplies a layout's nominal size, so that every font looks equally large. */
  readonly scale: number;
  readonly isUpperCase?: boolean;
  /** In ems. Centers a font whose capitals sit high in their line. */
  readonly baselineShift?: number;
}

/** Everything that tells one style from another, apart from its palettes. */
export interface StyleTokens {
  readonly typefaces: Record<TextRole, Typeface>;
  readonly symbolColor: WidgetColor;
  readonly cornerRadius: number;
  readonly header: 'plain' | 'banner' | 'masthead' | 'dot';
  readonly change: 'pill' | 'arrow' | 'sign';
  readonly hasRules: boolean;
  readonly hasColumnRules: boolean;
  /** The radius of filled cards and bars. At 0, rules separate cards and bars are square. */
  readonly cardRadius: number;
  readonly meterHeight: number;
  readonly chart: ChartNode['variant'];
  readonly chartStroke: number;
  /** Replaces the gain or loss color of charts. */
  readonly chartColor?: WidgetColor;
}

const SANS: Typeface = { font: 'Inter-Medium', scale: 1 };
const SANS_BOLD: Typeface = { font: 'Inter-SemiBold', scale: 1 };
const MONO: Typeface = { font: 'JetBrainsMono-Regular', scale: 0.9 };
const MONO_CAPS: Typeface = { ...MONO, isUpperCase: true };
const MONO_BOLD: Typeface = { font: 'JetBrainsMono-Bold', scale: 0.95 };
const MONO_BOLD_CAPS: Typeface = { ...MONO_BOLD, isUpperCase: true };
const SERIF: Typeface = { font: 'Newsreader-Regular', scale: 1.14, baselineShift: 0.1 };
const SERIF_BOLD: Typeface = { ...SERIF, font: 'Newsreader-SemiBold', scale: 1.08 };
const SERIF_ITALIC: Typeface = { ...SERIF, font: 'Newsreader-MediumItalic' };
const DOT_MATRIX: Typeface = { font: 'Doto-Black', scale: 1.14, isUpperCase: true };

export const STYLE_TOKENS: Record<WidgetStyle, StyleTokens> = {
  ios: {
    typefaces: {
      title: SANS_BOLD,
      symbol: SANS_BOLD,
      display: SANS_BOLD,
      price: SANS,
      change: { ...SANS_BOLD, scale: 0.95 },
      headline: SANS_BOLD,
      body: SANS,
      caption: SANS,
    },
    symbolColor: 'ink',
    cornerRadius: 22,
    header: 'plain',
    change: 'pill',
    hasRules: true,
    hasColumnRules: false,
    cardRadius: 11,
    meterHeight: 6,
    chart: 'area',
    chartStroke: 2,
  },
  terminal: {
    typefaces: {
      title: { ...MONO_BOLD_CAPS, scale: 0.8 },
      symbol: MONO_BOLD_CAPS,
      display: { ...MONO_BOLD_CAPS, scale: 0.92 },
      price: { ...MONO, scale: 0.95 },
      change: MONO_BOLD,
      headline: MONO_CAPS,
      body: MONO,
      caption: MONO_CAPS,
    },
    symbolColor: 'accent',
    cornerRadius: 12,
    header: 'banner',
    change: 'arrow',
    hasRules: true,
    hasColumnRules: true,
    cardRadius: 0,
    meterHeight: 8,
    chart: 'line',
    chartStroke: 1.3,
  },
  paper: {
    typefaces: {
      title: { ...SERIF_BOLD, scale: 1.16 },
      symbol: { ...SERIF_BOLD, scale: 1.04 },
      display: { ...SERIF, scale: 1.08 },
      price: SERIF,
      change: SERIF_ITALIC,
      headline: SERIF_BOLD,
      body: SERIF,
      caption: SERIF_ITALIC,
    },
    symbolColor: 'ink',
    cornerRadius: 16,
    header: 'masthead',
    change: 'sign',
    hasRules: true,
    hasColumnRules: false,
    cardRadius: 0,
    meterHeight: 3,
    chart: 'line',
    chartStroke: 1.1,
    chartColor: 'ink',
  },
  nothing: {
    typefaces: {
      title: { ...DOT_MATRIX, scale: 1.05 },
      symbol: MONO_CAPS,
      display: DOT_MATRIX,
      // At a row's size, Doto's strokes are too thin to tell 0, 6 and 8 apart.
      price: { ...MONO_BOLD, scale: 1 },
      change: { ...MONO, scale: 0.95 },
      headline: { ...MONO_BOLD, scale: 0.9 },
      body: MONO,
      caption: MONO_CAPS,
    },
    symbolColor: 'ink',
    cornerRadius: 26,
    header: 'dot',
    change: 'sign',
    hasRules: false,
    hasColumnRules: false,
    cardRadius: 14,
    meterHeight: 7,
    chart: 'dots',
    chartStroke: 3.2,
  },
};
