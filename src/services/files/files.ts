interface PickedFile {
  readonly name: string;
  /** Null if the file exceeds `maxBytes`, in which case it was not read. */
  readonly bytes: Uint8Array | null;
}

/** The system's file picker and share sheet. */
export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile(maxBytes: number): Promise<PickedFile | null>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
