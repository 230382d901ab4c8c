import { ReceiptSchema, UserProfileSchema } from '@tickpane/core';
import * as v from 'valibot';

import { requireUser, SESSION_SECURITY } from '../accounts/authentication';
import { getUserProfile } from '../accounts/users';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/validation';
import { claimSubscription } from './holders';
import { InvalidReceiptError } from './storeVerifiers';
import { recordSubscription } from './subscriptions';

const AppleNotificationSchema = v.object({ signedPayload: v.string() });

export function registerBillingRoutes(app: App, context: ServerContext): void {
  const { database, clock, logger, storeVerifiers } = context;

  function handleVerifierError(err: unknown): never {
    if (err instanceof InvalidReceiptError) throw err;
    logger.warn({ err }, 'Store verification is unavailable');
    throw new HttpError(
      503,
      'store_unavailable',
      'The store can’t confirm purchases right now. Your purchase is safe: tap Restore later.',
    );
  }

  app.post(
    '/billing/receipts',
    {
      schema: {
        summary: 'Verify a purchase and grant its tier',
        security: SESSION_SECURITY,
        body: ReceiptSchema,
        response: { 200: UserProfileSchema },
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      const subscription = await requireVerifier(storeVerifiers[request.body.store])
        .verifyReceipt(request.body.token, clock.now())
        .catch(handleVerifierError);
      await recordSubscription(context, subscription);
      await claimSubscription(context, user, subscription);
      return getUserProfile(database, user.id, clock.now());
    },
  );

  app.post(
    '/billing/apple-notifications',
    { schema: { summary: 'App Store Server Notifications V2', body: AppleNotificationSchema } },
    async (request) => {
      const subscription = await requireVerifier(storeVerifiers.apple)
        .verifyNotification(request.body.signedPayload)
        .catch(handleVerifierError);
      if (subscription) await recordSubscription(context, subscription);
      return {};
    },
  );
}

function requireVerifier<Verifier>(verifier: Verifier | null): Verifier {
  if (verifier) return verifier;
  throw new HttpError(422, 'store_unsupported', 'Purchases from this store aren’t available yet.');
}
