import type { SymbolList } from '@tickpane/core';
import { create } from 'zustand';

export interface ImportPreview {
  readonly sourceName: string;
  readonly list: SymbolList;
}

/** Passes the parsed list to the preview route, for whose parameters it is too large. */
export const useImportPreviewStore = create<{ readonly preview: ImportPreview | null }>(() => ({
  preview: null,
}));

export function setImportPreview(preview: ImportPreview): void {
  useImportPreviewStore.setState({ preview });
}
