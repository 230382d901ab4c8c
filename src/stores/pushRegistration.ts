import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';

/** The push token that the server last accepted from this device. */
export const usePushRegistrationStore = createPersistedStore({
  key: 'tickpane.pushRegistration',
  version: 1,
  schema: v.object({
    token: v.nullable(v.string()),
    /** Epoch milliseconds. */
    renewsAt: v.number(),
  }),
  initialState: { token: null, renewsAt: 0 },
});
