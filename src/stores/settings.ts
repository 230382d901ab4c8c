import { DEFAULT_SETTINGS, SettingsSchema, type Settings } from '@tickpane/core';

import { createPersistedStore } from '@/lib/storage/persistedStore';

export const useSettingsStore = createPersistedStore({
  key: 'tickpane.settings',
  version: 1,
  schema: SettingsSchema,
  initialState: DEFAULT_SETTINGS,
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
