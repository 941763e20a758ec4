export interface SharedFile {
  /** The URI of a file in the cache directory, the only one that Android shares from. */
  uri: string;
  /** The last segment of the file's path, which is the name that the receiving app sees. */
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the system share sheet. Resolves when the user shares or dismisses it. */
  shareFile: (file: SharedFile) => Promise<void>;
}
