import { DecimalSchema, IsoDateSchema, toInstant } from '@tickpane/core';
import { Big } from 'big.js';
import * as v from 'valibot';

// The SDK does not validate responses. These schemas cover the fields that the adapter reads.

const NumericSchema = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.regex(/^-?\d*\.?\d+(e[+-]?\d{1,2})?$/i))]),
  v.transform((value) => new Big(value).toFixed()),
  DecimalSchema,
);
const OptionalNumericSchema = v.nullish(NumericSchema, null);

/** PostgreSQL rejects NUL characters. */
const TextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replaceAll('\0', '').trim()),
);
const OptionalTextSchema = v.nullish(TextSchema, '');
const OptionalCurrencySchema = v.nullish(v.object({ code: OptionalTextSchema }));

export const RegistrationSchema = v.object({ userSecret: v.string() });
export const PortalSchema = v.object({ redirectURI: v.pipe(v.string(), v.url()) });

export const AuthorizationSchema = v.object({
  id: v.string(),
  name: OptionalTextSchema,
  disabled: v.nullish(v.boolean(), false),
  brokerage: v.nullish(v.object({ name: OptionalTextSchema, display_name: OptionalTextSchema })),
});

export const AccountSchema = v.object({
  id: v.string(),
  name: OptionalTextSchema,
  number: OptionalTextSchema,
  institution_name: TextSchema,
  institution_account_id: OptionalTextSchema,
  status: OptionalTextSchema,
  account_category: OptionalTextSchema,
  balance: v.object({
    total: v.nullish(v.object({ amount: OptionalNumericSchema, currency: OptionalTextSchema })),
  }),
  sync_status: v.object({
    holdings: v.nullish(
      v.object({
        initial_sync_completed: v.nullish(v.boolean()),
        holdings_unavailable: v.nullish(v.boolean()),
      }),
    ),
  }),
});

export const BalanceSchema = v.object({
  currency: v.object({ code: TextSchema }),
  cash: OptionalNumericSchema,
});

const INSTRUMENT_ENTRIES = {
  symbol: TextSchema,
  description: OptionalTextSchema,
  currency: OptionalTextSchema,
};

export const PositionSchema = v.object({
  instrument: v.union([
    v.object({
      ...INSTRUMENT_ENTRIES,
      kind: v.literal('option'),
      option_type: v.picklist(['CALL', 'PUT']),
      strike_price: NumericSchema,
      expiration_date: IsoDateSchema,
      multiplier: OptionalNumericSchema,
      underlying: v.object({ symbol: TextSchema }),
    }),
    v.object({ ...INSTRUMENT_ENTRIES, kind: v.pipe(v.string(), v.notValue('option')) }),
  ]),
  units: OptionalNumericSchema,
  price: OptionalNumericSchema,
  cost_basis: OptionalNumericSchema,
  currency: OptionalTextSchema,
  cash_equivalent: v.nullish(v.boolean(), false),
});

export const PositionsSchema = v.object({
  results: v.array(PositionSchema),
  data_freshness: v.object({
    as_of: v.pipe(v.string(), v.transform(Date.parse), v.finite(), v.transform(toInstant)),
  }),
});

export const ActivitySchema = v.object({
  type: OptionalTextSchema,
  amount: OptionalNumericSchema,
  units: OptionalNumericSchema,
  currency: OptionalCurrencySchema,
  trade_date: OptionalTextSchema,
  settlement_date: OptionalTextSchema,
});

export const ActivityPageSchema = v.object({
  data: v.array(ActivitySchema),
  pagination: v.nullish(v.object({ total: v.nullish(v.number()) })),
});
