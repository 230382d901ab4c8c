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
  // Called after every request, so subscribers are notified only of real changes.
  if (useConnectivityStore.getState().isServerFailing === isServerFailing) return;
  useConnectivityStore.setState({ isServerFailing });
}
