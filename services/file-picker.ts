export interface PickedFile {
  sizeBytes: number;
  /** Returns up to `length` bytes from `offset`, so that a large file is never held whole. */
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
