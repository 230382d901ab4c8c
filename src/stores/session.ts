import { EntitlementSchema, FREE_ENTITLEMENT, getEffectiveTier, type Tier } from '@tickpane/core';
import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';

import { getTimeContext, useCurrentTimeStore } from './currentTime';

export const useSessionStore = createPersistedStore({
  key: 'tickpane.session',
  version: 1,
  schema: v.object({
    /** The server's user, guest or account. Null until a session is first needed. */
    userId: v.nullable(v.string()),
    /** Null for a guest. */
    email: v.nullable(v.string()),
    entitlement: EntitlementSchema,
  }),
  initialState: { userId: null, email: null, entitlement: FREE_ENTITLEMENT },
});

export function useTier(): Tier {
  const entitlement = useSessionStore((session) => session.entitlement);
  return useCurrentTimeStore((time) => getEffectiveTier(entitlement, time.now));
}

export function getTier(): Tier {
  return getEffectiveTier(useSessionStore.getState().entitlement, getTimeContext().now);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((session) => session.email !== null);
}
