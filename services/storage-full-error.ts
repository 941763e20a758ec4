/** A file or record could not be written because the device has too little free space. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}
