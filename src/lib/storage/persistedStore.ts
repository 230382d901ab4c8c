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

/**
 * A zustand store that loads from its own AsyncStorage key and saves after each change. Nothing is
 * written until the stored value has been read, and that value replaces any earlier change.
 */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { key, initialState } = options;
  const isUserData = !isCacheKey(key);
  const store = create<State>(() => initialState);
  let savedState = initialState;
  let isHydrated = false;

  function reportUnreadableValue(): void {
    if (isUserData) setHasUnreadableData(true);
  }

  async function hydrateState(): Promise<void> {
    const result = await readValue(options);
    isHydrated = true;
    if (result.status === 'quarantined') reportUnreadableValue();
    if (result.status !== 'found') return;
    savedState = result.state;
    store.setState(result.state, true);
  }

  async function writeState(state: State): Promise<void> {
    if (!isHydrated) throw new Error(`Refusing to overwrite the unread value at ${key}`);
    await writeValue(options, state);
    savedState = state;
  }

  async function saveState(): Promise<void> {
    // A failed read can be temporary, as on an iPhone that has not been unlocked since it started.
    if (!isHydrated) await hydrateState().catch(reportUnreadableValue);
    const state = store.getState();
    if (state !== savedState) {
      await writeState(state).catch((error) => console.warn(`Could not save ${key}`, error));
    }
    if (isUserData) recordWriteResult(key, state === savedState);
  }

  async function deleteStoredState(): Promise<void> {
    await removeValue(key).catch((error) => console.warn(`Could not delete ${key}`, error));
  }

  // Operations on the key run in order, and a burst of changes collapses into one write.
  let operationQueue = hydrateState().catch(reportUnreadableValue);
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

/** Resolves once every imported store has loaded. Await it before using one outside React. */
export async function waitForHydration(): Promise<void> {
  await Promise.all(pendingHydrations);
}

/** Resolves once every change is written. Also retries reads and writes that failed. */
export async function flushStores(): Promise<void> {
  await Promise.all(flushCallbacks.map((flush) => flush()));
}
