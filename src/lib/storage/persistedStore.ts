import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { recordWriteResult, setHasUnreadableData } from '@/stores/storageStatus';

import { isCacheKey, readValue, removeValue, writeValue, type ValueFormat } from './versionedValue';

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resets the state and deletes every stored copy of it. */
  clear(): Promise<void>;
};

interface PersistedStoreOptions<State> extends ValueFormat<State> {
  readonly initialState: NoInfer<State>;
}

const pendingHydrations: Promise<void>[] = [];
const flushCallbacks: (() => Promise<void>)[] = [];

/** A zustand store that loads from its own AsyncStorage key and saves after each change. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { key, initialState } = options;
  const isUserData = !isCacheKey(key);
  const store = create<State>(() => initialState);
  let savedState = initialState;
  let isWritable = false;

  async function hydrateState(): Promise<void> {
    const result = await readValue(options).catch(() => null);
    isWritable = result !== null;
    if (result?.status === 'found') {
      savedState = result.state;
      store.setState(result.state, true);
    } else if (result?.status !== 'absent' && isUserData) {
      setHasUnreadableData(true);
    }
  }

  async function saveState(): Promise<void> {
    const state = store.getState();
    if (state === savedState) return;
    try {
      if (!isWritable) throw new Error(`Refusing to overwrite the unread value at ${key}`);
      await writeValue(options, state);
      savedState = state;
    } catch (error) {
      console.warn(`Could not save ${key}`, error);
    }
    if (isUserData) recordWriteResult(key, savedState === state);
  }

  async function deleteStoredState(): Promise<void> {
    await removeValue(key).catch((error) => console.warn(`Could not delete ${key}`, error));
  }

  // Operations on the key run in order, and a burst of changes collapses into one write.
  let operationQueue = hydrateState();
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    operationQueue = operationQueue.then(operation);
    return operationQueue;
  }

  pendingHydrations.push(operationQueue);
  flushCallbacks.push(() => enqueueOperation(saveState));
  store.subscribe(() => enqueueOperation(saveState));

  return Object.assign(store, {
    clear(): Promise<void> {
      const deletion = enqueueOperation(deleteStoredState);
      store.setState(initialState, true);
      return deletion;
    },
  });
}

/** Resolves once every store has loaded. Await it before reading or changing one outside React. */
export async function waitForHydration(): Promise<void> {
  await Promise.all(pendingHydrations);
}

/** Resolves once every change is written. Also retries writes that failed. */
export async function flushStores(): Promise<void> {
  await Promise.all(flushCallbacks.map((flush) => flush()));
}
