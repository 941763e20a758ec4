/**
 * The files under one root directory. Paths are relative to it, with `/` separators. Writes create
 * parent directories, encode strings as UTF-8, and reject with `StorageFullError` on a full disk.
 */
export interface FileStore {
  writeFile: (path: string, content: Uint8Array | string) => Promise<void>;
  /** Creates the file if it does not exist. */
  appendFile: (path: string, content: Uint8Array | string) => Promise<void>;
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  readBytes: (path: string) => Promise<Uint8Array>;
  readBase64: (path: string) => Promise<string>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize: (path: string) => number | null;
  /** Returns the paths of all files below `directory`, at any depth. */
  listFiles: (directory: string) => Promise<string[]>;
  /** Returns a URI for displaying or sharing the file. It can change between launches. */
  getUri: (path: string) => string;
}
