import { create } from 'zustand';

interface Connectivity {
  readonly isNetworkDown: boolean;
  /** The latest request was slow or failed. */
  readonly isServerFailing: boolean;
}

export const useConnectivityStore = create<Connectivity>(() => ({
  isNetworkDown: false,
  isServerFailing: false,
}));

export function selectIsOffline(state: Connectivity): boolean {
  return state.isNetworkDown || state.isServerFailing;
}

export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}

export function setIsServerFailing(isServerFailing: boolean): void {
  // Called after every failed request, so subscribers are notified only of real changes.
  if (useConnectivityStore.getState().isServerFailing === isServerFailing) return;
  useConnectivityStore.setState({ isServerFailing });
}

/** A reply outranks NetInfo, whose last probe may have failed while the app was suspended. */
export function recordServerReply(): void {
  if (!selectIsOffline(useConnectivityStore.getState())) return;
  useConnectivityStore.setState({ isNetworkDown: false, isServerFailing: false });
}
