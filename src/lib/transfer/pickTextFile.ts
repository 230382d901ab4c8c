import { ImportError, MAX_IMPORT_BYTES } from '@tickpane/core';

import { getText } from '@/i18n';
import { getServices } from '@/services/registry';

export interface TextFile {
  readonly name: string;
  readonly text: string;
}

/** Resolves to null when the user cancels. */
export async function pickTextFile(): Promise<TextFile | null> {
  const file = await getServices().files.pickFile(MAX_IMPORT_BYTES);
  if (!file) return null;
  if (!file.bytes) {
    throw new ImportError('tooLarge', `${file.name} exceeds ${MAX_IMPORT_BYTES} bytes`);
  }
  return { name: file.name, text: new TextDecoder().decode(file.bytes) };
}

export function getImportErrorText(error: unknown): string {
  return getText(`import.error.${error instanceof ImportError ? error.code : 'unreadable'}`);
}
