import * as v from 'valibot';

import { createPersistedStore } from '@/lib/storage/persistedStore';

export const useOnboardingStore = createPersistedStore({
  key: 'tickpane.onboarding',
  version: 1,
  schema: v.object({ isComplete: v.boolean() }),
  initialState: { isComplete: false },
});

export function completeOnboarding(): void {
  useOnboardingStore.setState({ isComplete: true });
}
