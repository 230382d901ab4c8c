import { SECOND_MS, type Decimal } from '@tickpane/core';
import { Big } from 'big.js';
import { IANAZone } from 'luxon';
import * as v from 'valibot';

const MAX_FLOAT32_DIGITS = 9;
const MAX_SIGNIFICANT_DIGITS = 13;
const MAX_UNIX_SECONDS = 2 ** 33;
const MAX_TEXT_LENGTH = 300;

/** The vendor widens 32-bit floats, so 291.13 arrives as 291.1300048828125. */
function removeFloatNoise(value: number): Decimal {
  for (let digits = 1; digits <= MAX_FLOAT32_DIGITS && !Number.isInteger(value); digits++) {
    const candidate = Number(value.toPrecision(digits));
    if (Math.fround(candidate) === value) return new Big(candidate).toFixed();
  }
  return new Big(value).prec(MAX_SIGNIFICANT_DIGITS).toFixed();
}

/** The gateway spells a missing value as null, `{}`, 0 or an empty string, or omits its key. */
export function defineOptional<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output | null> {
  return v.fallback(v.nullable(schema), null);
}

/** Drops the rows that fail validation, so that one bad row cannot spoil its batch. */
export function defineRows<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
): v.GenericSchema<unknown, Row[]> {
  return v.pipe(
    v.array(defineOptional(rowSchema)),
    v.transform((rows) => rows.filter((row) => row !== null)),
  );
}

export const PositiveNumberField = v.pipe(v.number(), v.minValue(1e-15), v.maxValue(1e18));

export const PriceField = v.pipe(PositiveNumberField, v.transform(removeFloatNoise));

/** Unix seconds on the wire, epoch milliseconds after parsing. */
export const TimeField = v.pipe(
  v.number(),
  v.minValue(1),
  v.maxValue(MAX_UNIX_SECONDS),
  v.transform((seconds) => seconds * SECOND_MS),
);

export const TextField = v.pipe(
  v.string(),
  v.transform((text) => text.slice(0, MAX_TEXT_LENGTH).replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')),
  v.trim(),
  v.nonEmpty(),
);

/** The `meta` of a spark or a chart. */
export const MetaSchema = v.object({
  regularMarketPrice: defineOptional(PriceField),
  regularMarketTime: defineOptional(TimeField),
  previousClose: defineOptional(PriceField),
  chartPreviousClose: defineOptional(PriceField),
  exchangeTimezoneName: defineOptional(
    v.pipe(
      TextField,
      v.check((name) => IANAZone.create(name).isValid),
    ),
  ),
});

/** A row of `/quotes`, and the part of `/quote/{symbol}` that has the same meaning. */
export const QuoteRowSchema = v.object({
  symbol: v.string(),
  shortName: defineOptional(TextField),
  longName: defineOptional(TextField),
  currency: defineOptional(TextField),
  exchange: defineOptional(TextField),
  exchangeName: defineOptional(TextField),
  quoteType: defineOptional(TextField),
  marketState: defineOptional(TextField),
  regularMarketPrice: defineOptional(PriceField),
  regularMarketPreviousClose: defineOptional(PriceField),
  regularMarketDayLow: defineOptional(PriceField),
  regularMarketDayHigh: defineOptional(PriceField),
  regularMarketTime: defineOptional(TimeField),
});
export type QuoteRow = v.InferOutput<typeof QuoteRowSchema>;
