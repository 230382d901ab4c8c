import { create } from 'zustand';

const useSheetsStore = create(() => ({ openCount: 0 }));

export function useIsSheetOpen(): boolean {
  return useSheetsStore((sheets) => sheets.openCount > 0);
}

/** Returns the function to call when the sheet closes. */
export function registerOpenSheet(): () => void {
  useSheetsStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useSheetsStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
