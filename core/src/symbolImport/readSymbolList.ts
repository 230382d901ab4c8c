import Papa from 'papaparse';

import { assertImportableText, ImportError } from './importLimits';
import { readSymbolCell, type ImportEntry, type SkippedEntry } from './readSymbolCell';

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

/** TradingView's `###SECTION`, a `# comment`, or a `Label:`. */
const SECTION_PATTERN = /^#[# ]|:$/;
const LABEL_PREFIX_PATTERN = /^.*\b(watchlist|stocks|symbols|tickers):\s+/i;
const TITLE_PATTERN =
  /^sep=|\b(watch ?lists?|lists?|portfolio|stocks|symbols|tickers|holdings|positions|export(ed)?|report|generated)\b/i;
const PROSE_PATTERN = /[a-z]\S{0,20}\s+[A-Z]/;
const SPACED_CLASS_PATTERN = /^[a-z]{2,5} [ab]$/i;
/** `AAPL Apple Inc`. Captures the symbol and the name. */
const SYMBOL_AND_NAME_PATTERN = /^([A-Z][A-Z.-]{0,14}) (.*[A-Z][a-z].*)/s;
const NAME_WORD_PATTERN = /^[A-Z][a-z]{3,}$/;
const MIN_FOOTNOTE_WORD_COUNT = 5;

/**
 * Reads a plain list of symbols, a TradingView list, or any table with a symbol or ticker column.
 * Only titles, headers and footnotes go unreported. Throws `ImportError` if `text` is unreadable.
 */
export function readSymbolList(text: string): SymbolList {
  assertImportableText(text);
  const symbols = new Set<string>();
  const skipped: SkippedEntry[] = [];
  for (const entry of readEntries(normalizeWhitespace(text))) {
    if ('symbol' in entry) symbols.add(entry.symbol);
    else skipped.push(entry);
  }
  return { symbols: [...symbols], skipped };
}

function normalizeWhitespace(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/\u00A0/g, ' ')
    .replace(/[\u200B\uFEFF]/g, '');
}

function readEntries(text: string): ImportEntry[] {
  const header = HEADER_PATTERN.exec(text);
  // The header gives the delimiter, because title lines defeat Papa Parse's own detection.
  const delimiter = header?.[1] ?? header?.[2];
  if (!header || !delimiter) return readListEntries(text);
  const headerLineIndex = text.lastIndexOf('\n', header.index) + 1;
  return readTableEntries(parseRows(text.slice(headerLineIndex), delimiter));
}

/** A file can hold one table per account, each with its own title, header and column order. */
function readTableEntries(rows: readonly string[][]): ImportEntry[] {
  const entries: ImportEntry[] = [];
  const columnName = rows[0]?.find(isColumnName);
  let columnIndex = 0;
  rows.forEach((row, rowIndex) => {
    if (isColumnName(row[columnIndex]) || row.some((cell) => cell === columnName)) {
      columnIndex = row.findIndex(isColumnName);
    } else if (!isTitleOrFootnote(row, rows[rowIndex + 1])) {
      const cell = trimCell(row[columnIndex]);
      entries.push(cell ? readSymbolCell(cell) : { text: describeRow(row), reason: 'unsupported' });
    }
  });
  return entries;
}

function isTitleOrFootnote(row: readonly string[], nextRow: readonly string[] = []): boolean {
  if (row.some((cell, index) => index > 0 && cell.trim())) return false;
  if (nextRow.some(isColumnName)) return true;
  const [text = ''] = row;
  const isProse = TITLE_PATTERN.test(text) || text.split(' ').length >= MIN_FOOTNOTE_WORD_COUNT;
  // A row with a delimiter may be a holding whose other cells are empty.
  return SECTION_PATTERN.test(text) || (isProse && row.length === 1);
}

function describeRow(row: readonly string[]): string {
  return row.map(trimCell).filter(Boolean).slice(0, 3).join(' · ');
}

function readListEntries(text: string): ImportEntry[] {
  const cells = parseRows(text.replace(/[;\t|]/g, ','), ',')
    .flat()
    .map((cell) => trimCell(cell).replace(LABEL_PREFIX_PATTERN, ''))
    .filter((cell) => cell && !SECTION_PATTERN.test(cell));
  const entryCells = removeLeadingTitles(cells)
    .filter((cell) => !isColumnName(cell))
    .flatMap(splitListCell);
  // Beside `TSLA`, `Tesla` is a name, although it has the shape of a symbol.
  const hasUpperCaseSymbols = entryCells.some((cell) => /^[A-Z]{2,5}$/.test(cell));
  return entryCells.map((cell) =>
    hasUpperCaseSymbols && NAME_WORD_PATTERN.test(cell)
      ? { text: cell, reason: 'unsupported' }
      : readSymbolCell(cell),
  );
}

function splitListCell(cell: string): string[] {
  const symbolAndName = SYMBOL_AND_NAME_PATTERN.exec(cell)?.slice(1);
  return symbolAndName?.map(trimCell) ?? (isSpaceSeparatedList(cell) ? cell.split(/\s+/) : [cell]);
}

/** After the first entry, text such as `Acme Holdings` may name a holding, so it is kept. */
function removeLeadingTitles(cells: readonly string[]): string[] {
  const headerIndex = cells.findIndex(isColumnName);
  const firstEntryIndex = cells.findIndex((cell, index) => {
    // `BKNG Booking Holdings` has a title's word, but the next row shows that it is an entry.
    if ([cell, cells[index + 1] ?? ''].every((text) => SYMBOL_AND_NAME_PATTERN.test(text))) {
      return true;
    }
    if (index > headerIndex) return !TITLE_PATTERN.test(cell);
    // The line directly above a header is its title, even if it looks like a symbol.
    return index < headerIndex - 1 && 'symbol' in readSymbolCell(cell);
  });
  return firstEntryIndex === -1 ? [] : cells.slice(firstEntryIndex);
}

/** True for `AAPL MSFT`; false for `Apple Inc.`, `my list`, `BRK B` and `KO MAR 19 $65 CALL`. */
function isSpaceSeparatedList(cell: string): boolean {
  const phrasePatterns = [PROSE_PATTERN, TITLE_PATTERN, SPACED_CLASS_PATTERN];
  if (!cell.includes(' ') || phrasePatterns.some((pattern) => pattern.test(cell))) return false;
  return cell.split(/\s+/).every((word) => {
    const entry = readSymbolCell(word);
    return 'symbol' in entry || entry.reason !== 'unsupported' || word.includes(':');
  });
}

function parseRows(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // An unclosed quote merges the following rows into its cell, up to the next quote or the end.
  const quoteError = errors.find(
    ({ code, row = 0 }) =>
      code === 'MissingQuotes' || data[row]?.some((cell) => cell.includes('\n')),
  );
  if (quoteError) {
    throw new ImportError('unclosedQuote', `Unclosed quote in row ${(quoteError.row ?? 0) + 1}`);
  }
  return data.filter((row) => row.some((cell) => cell.trim()));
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
