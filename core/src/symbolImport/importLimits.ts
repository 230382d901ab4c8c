export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
export const BACKUP_FORMAT = 'tickpane-backup';

export type ImportErrorCode =
  | 'tooLarge'
  | 'notText'
  | 'unclosedQuote'
  | 'unexpectedBackup'
  | 'notBackup'
  | 'damagedBackup'
  | 'newerBackup';

/** A symbol list or backup file was refused as a whole. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertImportableText(text: string): void {
  if (text.length > MAX_IMPORT_BYTES) {
    throw new ImportError('tooLarge', `text has ${text.length} characters; the limit is 2 MB`);
  }
  if (text.includes('\0') || text.startsWith('%PDF-') || text.startsWith('{\\rtf')) {
    throw new ImportError('notText', 'text is not plain text; expected UTF-8 CSV or TXT');
  }
  if (text.includes(`"${BACKUP_FORMAT}"`)) {
    throw new ImportError('unexpectedBackup', 'text is a backup file; expected a symbol list');
  }
}
