import * as v from 'valibot';

import { EntitlementSchema, StoreSchema } from '../tiers';
import { InstantSchema } from '../time';

const MAX_RECEIPT_LENGTH = 20_000;

export const UserProfileSchema = v.object({
  userId: v.string(),
  /** Null for a guest. */
  email: v.nullable(v.string()),
  entitlement: EntitlementSchema,
  /** When the store is expected to bill again. Null if the plan does not renew. */
  renewsAt: v.nullable(InstantSchema),
});
export type UserProfile = v.InferOutput<typeof UserProfileSchema>;

export const GuestSessionSchema = v.object({ token: v.string(), userId: v.string() });

/** The OAuth 2.0 token response, extended with the signed-in user. */
export const TokenResponseSchema = v.object({
  access_token: v.string(),
  token_type: v.literal('Bearer'),
  profile: UserProfileSchema,
});

export const ReceiptSchema = v.object({
  store: StoreSchema,
  /** Apple's signed transaction or Google's purchase token. */
  token: v.pipe(v.string(), v.maxLength(MAX_RECEIPT_LENGTH), v.regex(/^\w[!-~]*$/)),
});
export type Receipt = v.InferOutput<typeof ReceiptSchema>;
