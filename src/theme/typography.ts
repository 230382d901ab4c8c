/** Each weight is its own family, keyed by PostScript name, so that no platform synthesizes bold. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  heavy: 'Inter-ExtraBold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextStyleToken {
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly letterSpacing: number;
  readonly weight: FontWeight;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 40, letterSpacing: -0.8, weight: 'heavy' },
  headline: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: 'heavy' },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'bold' },
  subheading: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: -0.1, weight: 'regular' },
  small: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium' },
  overline: { fontSize: 11, lineHeight: 14, letterSpacing: 1.2, weight: 'bold' },
  tab: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2, weight: 'bold' },
} satisfies Record<string, TextStyleToken>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
