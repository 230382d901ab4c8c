import { Big } from 'big.js';
import * as v from 'valibot';

import type { Decimal } from '../decimal';

const UNIT_PATTERN = /^[$€£¥₹]\s*|\s*[%€]$/g;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DOT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+,\d*$/;

/** A positive decimal, normalized so that equal thresholds are equal strings. */
export const ThresholdSchema = v.pipe(
  v.string(),
  v.regex(
    /^(?=.*[1-9])\d{1,12}(\.\d{1,12})?$/,
    'Expected a positive decimal string with at most 12 digits on each side of the point',
  ),
  v.transform((text): Decimal => new Big(text).toFixed()),
);

/** Parses typed text such as `4,5` or `$1,250.50`. Returns null unless it is a valid threshold. */
export function parseThreshold(text: string): Decimal | null {
  const digits = normalizeSeparators(text.trim().replace(UNIT_PATTERN, ''));
  const result = v.safeParse(ThresholdSchema, digits.replace(/^\./, '0.').replace(/\.$/, ''));
  return result.success ? result.output : null;
}

/** A comma is a decimal point, as on many keypads, unless it separates groups of three digits. */
function normalizeSeparators(text: string): string {
  if (COMMA_GROUPED_PATTERN.test(text)) return text.replace(/,/g, '');
  const ungrouped = DOT_GROUPED_PATTERN.test(text) ? text.replace(/\./g, '') : text;
  return ungrouped.replace(',', '.');
}
