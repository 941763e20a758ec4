import { StorageFullError } from '@/services/storage-full-error';

/** Whether a write fails, given its distance from the first faulty write. */
const FAULT_MODES = {
  kill: (distance) => distance >= 0,
  'single failure': (distance) => distance === 0,
  'full disk': (distance, isDeletion) => distance >= 0 && !isDeletion,
};

/**
 * Wraps `services` so that writes and deletions, counted together, start to fail at `faultIndex`.
 * A faulty file write leaves half of its content behind.
 */
export function injectFault(services, mode, faultIndex) {
  let writeCount = 0;
  const isFaulty = (isDeletion) => FAULT_MODES[mode](writeCount++ - faultIndex, isDeletion);
  const createError = () => new StorageFullError(`Injected ${mode} at write ${faultIndex}`);

  const wrapAtomicWrite =
    (write, isDeletion) =>
    (...parameters) => {
      if (isFaulty(isDeletion)) throw createError();
      return write(...parameters);
    };

  const wrapFileWrite = (write) => async (path, content) => {
    const isFirstFault = writeCount === faultIndex;
    if (!isFaulty(false)) return write(path, content);
    if (isFirstFault) await write(path, content.slice(0, content.length / 2));
    throw createError();
  };

  const wrapFiles = (files) => ({
    ...files,
    writeFile: wrapFileWrite(files.writeFile),
    appendFile: wrapFileWrite(files.appendFile),
    copyFile: async (sourcePath, targetPath) =>
      wrapFileWrite(files.writeFile)(targetPath, await files.readBytes(sourcePath)),
    deleteFile: async (path) => wrapAtomicWrite(files.deleteFile, true)(path),
  });

  return {
    keyValueStorage: {
      ...services.keyValueStorage,
      setString: wrapAtomicWrite(services.keyValueStorage.setString, false),
      removeKey: wrapAtomicWrite(services.keyValueStorage.removeKey, true),
    },
    documentFiles: wrapFiles(services.documentFiles),
    cacheFiles: wrapFiles(services.cacheFiles),
    getWriteCount: () => writeCount,
  };
}
