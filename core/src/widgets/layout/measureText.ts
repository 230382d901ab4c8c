import type { WidgetFont } from '../fonts';
import { GLYPH_WIDTHS, MEASURED_CHARACTERS } from './fontMetrics';

const ELLIPSIS = '…';

/** Covers hosts that round each glyph's advance to whole pixels. */
const SAFETY_FACTOR = 1.03;

const FIRST_WIDE_CODE_POINT = 0x1100;
const UNMEASURED_WIDTH = 75;
const UNMEASURED_WIDE_WIDTH = 125;

const WIDTHS_BY_FONT = new Map(
  Object.entries(GLYPH_WIDTHS).map(([font, widths]) => [
    font,
    new Map(widths.split(' ').map((width, index) => [MEASURED_CHARACTERS[index], Number(width)])),
  ]),
);

interface SizedFont {
  readonly font: WidgetFont;
  readonly size: number;
}

/** An upper estimate of the width of `text`, in points. */
export function measureText(text: string, { font, size }: SizedFont): number {
  const widths = WIDTHS_BY_FONT.get(font);
  let total = 0;
  for (const character of text) total += widths?.get(character) ?? estimateGlyphWidth(character);
  return (total / 100) * size * SAFETY_FACTOR;
}

/** Cuts between words where it can, since a cut inside a number would show a different number. */
export function truncateText(text: string, font: SizedFont, maxWidth: number): string {
  if (measureText(text, font) <= maxWidth) return text;
  const prefix = takeFittingWords(text, font, maxWidth - measureText(ELLIPSIS, font));
  return prefix.replace(/[\s.,;:·]+$/, '') + ELLIPSIS;
}

/** Breaks `text` at spaces, or inside a word wider than a line, and truncates the last line. */
export function wrapText(
  text: string,
  font: SizedFont,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const lines: string[] = [];
  let remainder = collapseWhitespace(text);
  while (remainder !== '' && lines.length < maxLineCount - 1) {
    const line = takeFittingWords(remainder, font, maxWidth);
    lines.push(line);
    remainder = remainder.slice(line.length).trimStart();
  }
  if (remainder !== '' && maxLineCount > 0) lines.push(truncateText(remainder, font, maxWidth));
  return lines;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function takeFittingWords(text: string, font: SizedFont, maxWidth: number): string {
  let width = 0;
  let length = 0;
  for (const character of text) {
    width += measureText(character, font);
    if (width > maxWidth) break;
    length += character.length;
  }
  const spaceIndex = `${text} `.lastIndexOf(' ', length);
  return text.slice(0, spaceIndex > 0 ? spaceIndex : length);
}

function estimateGlyphWidth(character: string): number {
  return character.charCodeAt(0) < FIRST_WIDE_CODE_POINT ? UNMEASURED_WIDTH : UNMEASURED_WIDE_WIDTH;
}
