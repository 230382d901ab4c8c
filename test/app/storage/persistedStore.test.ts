import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { createPersistedStore, flushStores, waitForHydration } from '@/lib/storage/persistedStore';
import { useStorageStatusStore } from '@/stores/storageStatus';

let keyCount = 0;
let key;

function createCounterStore() {
  const schema = v.object({ count: v.number() });
  return createPersistedStore({ key, version: 1, schema, initialState: { count: 0 } });
}

async function openCounterStore() {
  const store = createCounterStore();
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

function simulateReadFailure(isFailing) {
  AsyncStorage.getItem.mockImplementation(async (storedKey) => {
    if (isFailing) throw new Error('Failed to read storage file.');
    const [[, value]] = await AsyncStorage.multiGet([storedKey]);
    return value;
  });
}

beforeEach(() => {
  simulateReadFailure(false);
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

it('keeps the stored value when the store is changed before it has loaded', async () => {
  await saveCount(await openCounterStore(), 3);
  await saveCount(createCounterStore(), 1);
  expect(await getStoredValues()).toEqual(['{"version":1,"state":{"count":3}}']);
});

describe('a value that could not be read', () => {
  const storedValue = '{"version":1,"state":{"count":3}}';

  beforeEach(async () => {
    await AsyncStorage.setItem(key, storedValue);
    simulateReadFailure(true);
  });

  it('is not overwritten', async () => {
    await saveCount(await openCounterStore(), 1);
    expect(await getStoredValues()).toEqual([storedValue]);
  });

  it('loads at the next flush once storage is readable', async () => {
    const store = await openCounterStore();
    simulateReadFailure(false);
    await flushStores();
    expect(store.getState()).toEqual({ count: 3 });
  });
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

  it('evicts a quarantined cache value', async () => {
    const userStore = await openCounterStore();
    key = 'tickpane.cache.counter';
    await AsyncStorage.setItem(key, 'corrupt');
    await openCounterStore();
    simulateFullStorage(() => true);
    await saveCount(userStore, 1);
    expect(await getStoredValues()).toEqual([]);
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
