import type { WidgetFont } from '../fonts';
import { GLYPH_WIDTHS, MEASURED_CHARACTERS } from './fontMetrics';

export const ELLIPSIS = '…';

/** Covers hosts that round each glyph's advance to whole pixels. */
const SAFETY_FACTOR = 1.03;

const FIRST_WIDE_CODE_POINT = 0x1100;
const UNMEASURED_WIDTH = 75;
const UNMEASURED_WIDE_WIDTH = 125;

const CHARACTER_INDEXES = new Map(
  [...MEASURED_CHARACTERS].map((character, index) => [character, index]),
);

export interface SizedFont {
  readonly font: WidgetFont;
  readonly size: number;
}

/** An upper estimate of the width of `text`, in points. */
export function measureText(text: string, { font, size }: SizedFont): number {
  let total = 0;
  for (const character of text) total += getGlyphWidth(character, font);
  return (total / 100) * size * SAFETY_FACTOR;
}

export function truncateText(text: string, font: SizedFont, maxWidth: number): string {
  if (measureText(text, font) <= maxWidth) return text;
  const prefix = takeFittingPrefix(text, font, maxWidth - measureText(ELLIPSIS, font));
  // A cut inside a number would show a different number, so the whole number goes.
  const splitsNumber = /^[.,]?[\d%]/.test(text.slice(prefix.length));
  const kept = splitsNumber ? prefix.replace(/ \S*\d[.,]?$/, '') : prefix;
  return kept.replace(/[\s.,;:·]+$/, '') + ELLIPSIS;
}

/** Breaks `text` at spaces, or inside a word wider than a line, and truncates the last line. */
export function wrapText(
  text: string,
  font: SizedFont,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const lines: string[] = [];
  let remainder = text.replace(/\s+/g, ' ').trim();
  while (remainder !== '' && lines.length < maxLineCount - 1) {
    const prefixLength = takeFittingPrefix(remainder, font, maxWidth).length;
    const spaceIndex = `${remainder} `.lastIndexOf(' ', prefixLength);
    const lineLength = spaceIndex > 0 ? spaceIndex : prefixLength;
    lines.push(remainder.slice(0, lineLength));
    remainder = remainder.slice(lineLength).trimStart();
  }
  if (remainder !== '' && maxLineCount > 0) lines.push(truncateText(remainder, font, maxWidth));
  return lines;
}

function takeFittingPrefix(text: string, font: SizedFont, maxWidth: number): string {
  let width = 0;
  let length = 0;
  for (const character of text) {
    width += measureText(character, font);
    if (width > maxWidth) break;
    length += character.length;
  }
  return text.slice(0, length);
}

function getGlyphWidth(character: string, font: WidgetFont): number {
  const index = CHARACTER_INDEXES.get(character);
  if (index !== undefined) return GLYPH_WIDTHS[font][index] ?? UNMEASURED_WIDTH;
  return character.charCodeAt(0) < FIRST_WIDE_CODE_POINT ? UNMEASURED_WIDTH : UNMEASURED_WIDE_WIDTH;
}
