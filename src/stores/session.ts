import { replaceEqualDeep } from '@tanstack/react-query';
import {
  EntitlementSchema,
  FREE_ENTITLEMENT,
  getEffectiveTier,
  InstantSchema,
  type Tier,
  type UserProfile,
} from '@tickpane/core';
import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';

import { getTimeContext, useCurrentTimeStore } from './currentTime';

const SessionSchema = v.object({
  /** The server's user, guest or account. Null until a session is first needed. */
  userId: v.nullable(v.string()),
  /** Null for a guest. */
  email: v.nullable(v.string()),
  entitlement: EntitlementSchema,
  /** Null if the plan does not renew, or if it expired and the renewal could not be confirmed. */
  renewsAt: v.nullish(InstantSchema, null),
  /** The server ended an account's session, and the user has not been offered Sign in yet. */
  hasExpired: v.optional(v.boolean(), false),
});
type Session = v.InferOutput<typeof SessionSchema>;

const NO_SESSION: Session = {
  userId: null,
  email: null,
  entitlement: FREE_ENTITLEMENT,
  renewsAt: null,
  hasExpired: false,
};

export const useSessionStore = createPersistedStore({
  key: 'tickpane.session',
  version: 1,
  schema: SessionSchema,
  initialState: NO_SESSION,
});

/** A renewing plan stays unlocked past its expiry until `refreshAccount` succeeds or fails. */
function selectTier({ entitlement, renewsAt }: Session, now: number): Tier {
  return renewsAt ? entitlement.tier : getEffectiveTier(entitlement, now);
}

export function isRenewalDue({ entitlement, renewsAt }: Session, now: number): boolean {
  return renewsAt !== null && getEffectiveTier(entitlement, now) === 'free';
}

export function useTier(): Tier {
  const session = useSessionStore();
  return useCurrentTimeStore((time) => selectTier(session, time.now));
}

export function getTier(): Tier {
  return selectTier(useSessionStore.getState(), getTimeContext().now);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((session) => session.email !== null);
}

export function isSignedIn(): boolean {
  return useSessionStore.getState().email !== null;
}

/** Does nothing if `profile` is unchanged, because every change republishes the widgets. */
export function saveProfile(profile: UserProfile): void {
  useSessionStore.setState((session) => replaceEqualDeep(session, { ...session, ...profile }));
}

export function clearSession({ hasExpired }: Pick<Session, 'hasExpired'>): void {
  useSessionStore.setState({ ...NO_SESSION, hasExpired });
}

export function acknowledgeSessionExpiry(): void {
  useSessionStore.setState({ hasExpired: false });
}
