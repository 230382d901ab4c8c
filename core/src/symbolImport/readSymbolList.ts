import Papa from 'papaparse';

import { assertImportableText, ImportError } from './importLimits';
import { readSymbolCell, type SkipReason } from './readSymbolCell';

export interface SkippedEntry {
  readonly text: string;
  readonly reason: SkipReason;
}

export interface SymbolList {
  /** In the gateway's spelling and the file's order, without repeats. */
  readonly symbols: string[];
  readonly skipped: SkippedEntry[];
}

const COLUMN_NAME = String.raw`(?:stock[ _]?|ticker[ _]?)?(?:symbol|ticker)s?(?: ?/ ?cusip)?`;
const COLUMN_NAME_PATTERN = new RegExp(`^${COLUMN_NAME}$`, 'i');

/** Matches the symbol column's header cell and captures the delimiter on either side of it. */
const HEADER_PATTERN = new RegExp(
  `(?:^|([,;\t|]))[ "']{0,40}${COLUMN_NAME}[ "']{0,40}(?:$|([,;\t|]))`,
  'im',
);

const TITLE_PATTERN =
  /:$|^sep=|\b(watch ?lists?|lists?|portfolio|stocks|symbols|tickers|holdings|positions|export(ed)?|report|generated)\b/i;
const PROSE_PATTERN = /[a-z]\S*\s+[A-Z]/;
const SPACED_CLASS_PATTERN = /^[a-z]{2,5} [ab]$/i;

/**
 * Reads a plain list of symbols, a TradingView list, or any table with a symbol or ticker column.
 * Throws `ImportError` if `text` is too large or is not text.
 */
export function readSymbolList(text: string): SymbolList {
  assertImportableText(text);
  const symbols = new Set<string>();
  const skipped: SkippedEntry[] = [];
  for (const cell of extractCells(normalizeWhitespace(text))) {
    const result = readSymbolCell(cell);
    if ('symbol' in result) symbols.add(result.symbol);
    else skipped.push({ text: cell, reason: result.reason });
  }
  return { symbols: [...symbols], skipped };
}

function normalizeWhitespace(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00A0\u200B\uFEFF]/g, ' ')
    .trimStart();
}

function extractCells(text: string): string[] {
  const header = HEADER_PATTERN.exec(text);
  if (!header) return extractListCells(text);

  // The header gives the delimiter, because title lines defeat Papa Parse's own detection.
  const delimiter = header[1] ?? header[2];
  if (!delimiter) return extractListCells(text.slice(header.index + header[0].length));
  const headerLineIndex = text.lastIndexOf('\n', header.index) + 1;
  return extractTableCells(parseRows(text.slice(headerLineIndex), delimiter));
}

/** A file can hold one table per account, each with its own title and header. */
function extractTableCells(rows: readonly string[][]): string[] {
  const cells: string[] = [];
  const columnIndex = rows[0]?.findIndex(isColumnName) ?? 0;
  rows.forEach((row, rowIndex) => {
    const cell = trimCell(row[columnIndex]);
    if (isColumnName(cell)) return;

    const otherCell = row.find((other, index) => index !== columnIndex && other.trim());
    if (otherCell !== undefined) {
      // A data row with no symbol is reported by its other cells instead of being dropped.
      cells.push(cell || describeRow(row));
    } else if (cell && !isTitle(cell) && !isColumnName(rows[rowIndex + 1]?.[columnIndex])) {
      cells.push(cell);
    }
  });
  return cells.filter(Boolean);
}

/** Empty for a title or footnote, which fills a single cell. */
function describeRow(row: readonly string[]): string {
  const filledCells = row.map(trimCell).filter(Boolean);
  return filledCells.length > 1 ? filledCells.slice(0, 3).join(' · ') : '';
}

function extractListCells(text: string): string[] {
  const cells = parseRows(text.replace(/[;\t|]/g, ','), ',')
    .flat()
    .map(trimCell);
  return cells
    .filter((cell) => cell && !cell.startsWith('#'))
    .map((cell) => cell.replace(/^.*\b(watchlist|stocks|symbols|tickers):\s+/i, ''))
    .filter((cell) => !TITLE_PATTERN.test(cell))
    .flatMap((cell) => (isSpaceSeparatedList(cell) ? cell.split(/\s+/) : cell));
}

/** True for `AAPL MSFT`; false for `Apple Inc.`, `BRK B` and `KO MAR 19 2027 $65 CALL`. */
function isSpaceSeparatedList(cell: string): boolean {
  if (!cell.includes(' ') || PROSE_PATTERN.test(cell) || SPACED_CLASS_PATTERN.test(cell))
    return false;
  return cell.split(/\s+/).every((word) => {
    const result = readSymbolCell(word);
    return 'symbol' in result || result.reason !== 'unsupported' || word.includes(':');
  });
}

function parseRows(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    skipEmptyLines: true,
  });
  // An unclosed quote would swallow every row after it.
  const quoteError = errors.find((error) => error.code === 'MissingQuotes');
  if (quoteError) {
    throw new ImportError('unclosedQuote', `Unclosed quote in row ${(quoteError.row ?? 0) + 1}`);
  }
  return data;
}

function isTitle(cell: string): boolean {
  return TITLE_PATTERN.test(cell) || cell.split(' ').length > 4;
}

function isColumnName(cell: string | undefined): boolean {
  return COLUMN_NAME_PATTERN.test(trimCell(cell));
}

/** Also removes quotes that survive parsing, such as a spreadsheet's `="AAPL"`. */
function trimCell(cell = ''): string {
  return cell
    .trim()
    .replace(/^=?["'“‘]|["'”’]$/g, '')
    .trim();
}
