import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { getProductTier } from '@tickpane/core';

import { InvalidReceiptError, type AppleVerifier, type StoreSubscription } from './storeVerifiers';

interface AppleVerifierOptions {
  readonly rootCertificates: Buffer[];
  readonly bundleId: string;
  readonly appAppleId: number;
  /** Checks certificate revocation through Apple's OCSP responder. */
  readonly hasOnlineChecks: boolean;
}

// App Review and TestFlight buy in Sandbox. The library's other environments accept unsigned data.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

export function createAppleVerifier(options: AppleVerifierOptions): AppleVerifier {
  const { rootCertificates, hasOnlineChecks, bundleId, appAppleId } = options;
  const verifiers = ENVIRONMENTS.map(
    (environment) =>
      new SignedDataVerifier(rootCertificates, hasOnlineChecks, environment, bundleId, appAppleId),
  );

  async function verifyInAnyEnvironment<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    for (const verifier of verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!isPermanentFailure(error)) throw error;
      }
    }
    throw new InvalidReceiptError();
  }

  return {
    async verifyReceipt(token) {
      const subscription = convertTransaction(
        await verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeTransaction(token)),
      );
      if (!subscription) throw new InvalidReceiptError();
      return subscription;
    },
    verifyNotification: (signedPayload) =>
      verifyInAnyEnvironment((verifier) => decodeNotification(verifier, signedPayload)),
  };
}

function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

function convertTransaction(transaction: JWSTransactionDecodedPayload): StoreSubscription | null {
  const { originalTransactionId, purchaseDate, expiresDate, revocationDate } = transaction;
  const tier = getProductTier(transaction.productId);
  if (!tier || !originalTransactionId || !purchaseDate || !expiresDate) return null;
  return {
    store: 'apple',
    externalId: `${transaction.environment}:${originalTransactionId}`,
    tier,
    state: revocationDate ? 'inactive' : 'renewing',
    expiresAt: expiresDate,
    purchasedAt: purchaseDate,
    // Not `signedDate`: a transaction has no renewal status, so it must not override a notification.
    observedAt: revocationDate ?? purchaseDate,
  };
}

async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<StoreSubscription | null> {
  const { data, signedDate } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!signedDate || !data?.signedTransactionInfo || !data.signedRenewalInfo) return null;

  // Verifying the notification does not verify the signatures of its nested payloads.
  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
  const subscription = convertTransaction(transaction);
  if (!subscription) return null;

  const isInGracePeriod = data.status === Status.BILLING_GRACE_PERIOD;
  const isActive =
    !transaction.revocationDate && (data.status === Status.ACTIVE || isInGracePeriod);
  const activeState = renewal.autoRenewStatus === AutoRenewStatus.ON ? 'renewing' : 'ending';
  const gracePeriodEnd = isInGracePeriod ? renewal.gracePeriodExpiresDate : undefined;
  return {
    ...subscription,
    state: isActive ? activeState : 'inactive',
    expiresAt: gracePeriodEnd ?? subscription.expiresAt,
    observedAt: signedDate,
  };
}
