import { z } from 'zod';

import { parseJson } from '@/lib/records/parse-json';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { NewerDataError } from '@/store/newer-data-error';

import { runBestEffort } from './best-effort';
import { SCHEMA_VERSION_KEY } from './locations';

export const SCHEMA_VERSION = 1;

/**
 * Stamps new storage with `SCHEMA_VERSION`, and throws `NewerDataError` for a greater one. A corrupt
 * stamp is left as it is: each record also carries its own version.
 */
export function checkSchemaVersion(storage: KeyValueStorage): void {
  const text = storage.getString(SCHEMA_VERSION_KEY);
  if (text === null) {
    runBestEffort(() => storage.setString(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)));
    return;
  }
  const version = parseJson(text, z.int());
  if (version !== null && version > SCHEMA_VERSION) {
    throw new NewerDataError(`Stored schema version ${version} is greater than ${SCHEMA_VERSION}`);
  }
}
