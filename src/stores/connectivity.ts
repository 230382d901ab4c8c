import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

interface Connectivity {
  readonly isNetworkDown: boolean;
  /** The latest request was slow or failed. */
  readonly isServerFailing: boolean;
  /** The latest quotes were the server's last good ones, because its market data source is down. */
  readonly isMarketDataDown: boolean;
}

export const useConnectivityStore = create<Connectivity>(() => ({
  isNetworkDown: false,
  isServerFailing: false,
  isMarketDataDown: false,
}));

export function selectIsOffline(state: Connectivity): boolean {
  return state.isNetworkDown || state.isServerFailing || state.isMarketDataDown;
}

export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}

export function setIsServerFailing(isServerFailing: boolean): void {
  updateConnectivity({ isServerFailing });
}

export function setIsMarketDataDown(isMarketDataDown: boolean): void {
  updateConnectivity({ isMarketDataDown });
}

/** A reply overrides NetInfo, whose last probe may have failed while the app was suspended. */
export function recordServerReply(): void {
  updateConnectivity({ isNetworkDown: false, isServerFailing: false });
}

/** Runs after every request, so subscribers are notified only of real changes. */
function updateConnectivity(changes: Partial<Connectivity>): void {
  const state = useConnectivityStore.getState();
  if (!shallow(state, { ...state, ...changes })) useConnectivityStore.setState(changes);
}
