import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { createPersistedStore, flushStores, waitForHydration } from '@/lib/storage/persistedStore';
import { useStorageStatusStore } from '@/stores/storageStatus';

let keyCount = 0;
let key;

async function openCounterStore() {
  const schema = v.object({ count: v.number() });
  const store = createPersistedStore({ key, version: 1, schema, initialState: { count: 0 } });
  await waitForHydration();
  return store;
}

async function saveCount(store, count) {
  store.setState({ count });
  await flushStores();
}

async function getStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.filter(([storedKey]) => storedKey.includes(key)).map(([, value]) => value);
}

/** Makes writes fail for as long as `isFull` resolves to true. */
function simulateFullStorage(isFull) {
  AsyncStorage.setItem.mockImplementation(async (storedKey, value) => {
    if (await isFull()) throw new Error('database or disk is full');
    await AsyncStorage.multiSet([[storedKey, value]]);
  });
}

beforeEach(() => {
  key = `tickpane.counter${keyCount++}.state`;
  simulateFullStorage(() => false);
  useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

it('loads what an earlier launch saved', async () => {
  await saveCount(await openCounterStore(), 3);
  expect((await openCounterStore()).getState()).toEqual({ count: 3 });
});

describe.each([
  ['truncated JSON', '{"version":1,"state":{"cou'],
  ['a wrong shape', '{"version":1,"state":{"count":"many"}}'],
  ['a newer version', '{"version":2,"state":{"count":3}}'],
])('a stored value with %s', (_label, storedValue) => {
  beforeEach(() => AsyncStorage.setItem(key, storedValue));

  it('is kept when the store saves again', async () => {
    await saveCount(await openCounterStore(), 1);
    expect(await getStoredValues()).toEqual([storedValue, '{"version":1,"state":{"count":1}}']);
  });

  it('is reported to the user', async () => {
    await openCounterStore();
    expect(useStorageStatusStore.getState().hasUnreadableData).toBe(true);
  });
});

it('does not overwrite a value that could not be read', async () => {
  await AsyncStorage.setItem(key, 'unread');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  await saveCount(await openCounterStore(), 1);
  expect(await getStoredValues()).toEqual(['unread']);
});

it('deletes quarantined copies when it is cleared', async () => {
  await AsyncStorage.setItem(key, 'corrupt');
  await (await openCounterStore()).clear();
  expect(await getStoredValues()).toEqual([]);
});

describe('when storage is full', () => {
  it('evicts caches to make room for user data', async () => {
    await AsyncStorage.setItem('tickpane.cache.bars', 'bars');
    simulateFullStorage(() => AsyncStorage.getItem('tickpane.cache.bars'));
    await saveCount(await openCounterStore(), 1);
    expect(await getStoredValues()).toEqual(['{"version":1,"state":{"count":1}}']);
  });

  it('reports the unsaved key', async () => {
    simulateFullStorage(() => true);
    await saveCount(await openCounterStore(), 1);
    expect(useStorageStatusStore.getState().unsavedKeys).toContain(key);
  });

  it('saves the change at the next flush once there is room', async () => {
    simulateFullStorage(() => true);
    await saveCount(await openCounterStore(), 1);
    simulateFullStorage(() => false);
    await flushStores();
    expect(await getStoredValues()).toEqual(['{"version":1,"state":{"count":1}}']);
  });
});
