import { File } from 'expo-file-system';

/** expo-file-system leaves `[`, `]`, `|` and `^` unescaped, and Android's URI parser rejects them. */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Returns the content of a file that a native module produced, and deletes the file. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    deleteIfExists(file);
  }
}
