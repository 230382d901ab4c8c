import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { waitForHydration } from '@/lib/storage/persistedStore';

import version1Values from '../../fixtures/released/stores-v1.json';
import { getStoreStates } from '../support/storeRegistry';

const VERSION_1_ENTRIES = Object.entries(version1Values);

beforeAll(async () => {
  await AsyncStorage.multiSet(
    VERSION_1_ENTRIES.map(([key, value]) => [key, JSON.stringify(value)]),
  );
  // A release build evaluates only the layouts before the first screen renders.
  jest.requireActual('@/app/_layout');
  await waitForHydration();
});

it.each(VERSION_1_ENTRIES)('loads version 1 of %s without losing a field', (_key, { state }) => {
  expect(getStoreStates()).toContainEqual(expect.objectContaining(state));
});

it('leaves no store to be loaded after the first screen renders', () => {
  AsyncStorage.getItem.mockClear();
  for (const fileName of readdirSync('src/stores')) jest.requireActual(`@/stores/${fileName}`);
  expect(AsyncStorage.getItem).not.toHaveBeenCalled();
});
